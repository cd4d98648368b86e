import type { ReactNode } from 'react';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface RatingSummaryProps {
  of: { ratingAvg: number; ratingCount: number };
}

export const RatingSummary = ({
  of: { ratingAvg, ratingCount },
}: RatingSummaryProps): ReactNode => {
  if (ratingCount === 0) return <Text variant="caption">{t('common.person.unrated')}</Text>;
  const average = ratingAvg.toFixed(1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('common.person.rating', { average, total: ratingCount })}
    >
      <Icon name="star" size={14} tone="warning" />
      <Text variant="label">{average}</Text>
      <Text variant="caption">({ratingCount})</Text>
    </Row>
  );
};
