import { dateOf } from '@intercity/domain/cairo-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatClock, formatDate, formatRoute } from '../../../i18n/format';
import type { Tone } from '../../../theme/accent';
import { space } from '../../../theme/metrics';
import { nearDayName } from '../days';
import type { NextTrip } from './useNextTrip';

const LOOKS = {
  riding: { icon: 'ticket', tone: 'accent' },
  driving: { icon: 'car', tone: 'accent' },
  pending: { icon: 'hourglass', tone: 'warning' },
  asked: { icon: 'person-add', tone: 'warning' },
  started: { icon: 'navigate', tone: 'success' },
} satisfies Record<NextTrip['stage'], { icon: IconName; tone: Tone }>;

export const NextTripBanner = ({ stage, placeIds, departAt, open }: NextTrip): ReactNode => {
  const { icon, tone } = LOOKS[stage];
  const day = nearDayName(dateOf(departAt), useToday()) ?? formatDate(departAt);
  return (
    <Card tone={tone} onPress={open} style={styles.banner}>
      <Row gap="md">
        <Icon name={icon} size={24} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="label" tone={tone}>
            {[t(`search.home.next.${stage}`), `${day} ${formatClock(departAt)}`].join(' · ')}
          </Text>
          <Text variant="strong">{formatRoute(...placeIds)}</Text>
        </Stack>
        <Icon name="chevron-forward" tone="muted" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ banner: { paddingVertical: space.sm } });
