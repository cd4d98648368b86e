import type { Review } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatMonth, formatName } from '../../i18n/format';
import { Stars } from './Stars';

export const ReviewRow = ({ review }: { review: Review }): ReactNode => (
  <Stack gap="xs">
    <Row>
      <Avatar person={review.author} size={34} />
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={1}>
          {formatName(review.author)}
        </Text>
        <Text variant="caption">{formatMonth(review.createdAt)}</Text>
      </Stack>
      <Stars count={review.stars} />
    </Row>
    {review.comment !== null && <Text>{review.comment}</Text>}
  </Stack>
);
