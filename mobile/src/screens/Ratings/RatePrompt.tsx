import type { PublicProfile, Review } from '@intercity/api-client';
import { optional, readText } from '@intercity/domain/input';
import { COMMENT_HIDDEN_DAYS, COMMENT_LENGTH } from '@intercity/domain/ratings';
import type { ReactNode } from 'react';
import { createRating, useGivenRating } from '../../api/ratings';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { TextField } from '../../components/inputs/TextField';
import { Row } from '../../components/Layout';
import { LoadedPart } from '../../components/LoadedPart';
import { Text } from '../../components/Text';
import { UserText } from '../../components/UserText';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { formatFirstName } from '../../i18n/firstName';
import { Stars, StarsInput } from './Stars';

interface RatePromptProps {
  deal: { bookingId: string } | { rentalId: string };
  /** The other party. */
  person: PublicProfile;
}

const RatingForm = ({ deal, person }: RatePromptProps): ReactNode => {
  const form = useForm(
    { stars: 0, comment: '' },
    { comment: optional((comment) => readText(comment, COMMENT_LENGTH)) },
  );
  return (
    <Card tone="accent" title={t('ratings.prompt', { name: formatFirstName(person) })}>
      <StarsInput {...form.bind('stars')} />
      {form.values.stars > 0 && (
        <>
          <TextField
            {...form.bind('comment')}
            label={t('common.optional', { label: t('ratings.comment') })}
            hint={t('ratings.commentHint', { days: COMMENT_HIDDEN_DAYS })}
            multiline
          />
          <ActionButton
            label={t('ratings.send')}
            onPress={() =>
              form.submit((verdict) => createRating({ body: { ...deal, ...verdict } }))
            }
          />
        </>
      )}
    </Card>
  );
};

const GivenRating = ({
  person,
  stars,
  comment,
}: Pick<RatePromptProps, 'person'> & Pick<Review, 'stars' | 'comment'>): ReactNode => (
  <Card>
    <Row>
      <Text variant="strong" grow>
        {t('ratings.given', { name: formatFirstName(person) })}
      </Text>
      <Stars count={stars} />
    </Row>
    {comment !== null && <UserText tone="muted">{comment}</UserText>}
  </Card>
);

/** For a completed booking or rental: asks for the person's rating, then shows it. */
export const RatePrompt = ({ deal, person }: RatePromptProps): ReactNode => (
  <LoadedPart query={useGivenRating({ query: deal })}>
    {({ rating }) =>
      rating ? (
        <GivenRating person={person} {...rating} />
      ) : (
        !person.isDeleted && <RatingForm deal={deal} person={person} />
      )
    }
  </LoadedPart>
);
