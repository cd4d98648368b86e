import type { PersonView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { usePerson, usePersonReviews } from '../../api/ratings';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { ReviewRow } from './ReviewRow';

const PersonCard = ({ person }: { person: PersonView }): ReactNode => {
  const checked = [
    person.verification === 'verified' && t('ratings.checked.identity'),
    person.licenceVerified && t('ratings.checked.drivingLicence'),
    person.driverVerified && t('ratings.checked.vehicleLicence'),
  ].filter((label) => label !== false);
  return (
    <Card>
      <PersonRow person={person} />
      {checked.length > 0 && (
        <Row wrap>
          {checked.map((label) => (
            <Pill key={label} tone="success" icon="checkmark" label={label} />
          ))}
        </Row>
      )}
      <Text variant="caption">{t('ratings.joined', { month: formatMonth(person.joinedOn) })}</Text>
    </Card>
  );
};

export const PersonScreen = ({ route }: ScreenProps<'Person'>): ReactNode => {
  const person = usePerson({ id: route.params.userId });
  const reviews = usePersonReviews({ id: route.params.userId });
  return (
    <Screen title={t('ratings.profile')} scrolls={!person.data}>
      <Loaded query={person}>
        {(profile) => (
          <PagedList
            query={reviews}
            header={<PersonCard person={profile} />}
            renderItem={(review) => (
              <Card>
                <ReviewRow review={review} />
              </Card>
            )}
            empty={
              <EmptyState title={t('ratings.none.title')} message={t('ratings.none.message')} />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
};
