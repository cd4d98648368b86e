import type { Review } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { UserText } from '../../components/UserText';
import { formatMonth, formatName } from '../../i18n/format';
import { Stars } from './Stars';

export const ReviewRow = ({ review }: { review: Review }): ReactNode => (
  <Stack gap="xs">
    <Row>
      <Avatar person={review.author} size={34} />
      <Stack gap="none" grow>
        <UserText variant="label" numberOfLines={1}>
          {formatName(review.author)}
        </UserText>
        <Text variant="caption">{formatMonth(review.createdAt)}</Text>
      </Stack>
      <Stars count={review.stars} />
    </Row>
    {review.comment !== null && <UserText>{review.comment}</UserText>}
  </Stack>
);
