import type { TripView } from '@intercity/api-client';
import { type Seat, splitWhenFull } from '@intercity/domain/cost-split';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Icon, type IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatPounds } from '../../i18n/format';
import { type Tone, useTint } from '../../theme/accent';
import { size, space } from '../../theme/metrics';

interface CostSplitProps {
  trip: TripView;
  seat: Seat;
  ownSeats: number;
}

const Slice = ({ share, icon, tone }: { share: number; icon: IconName; tone: Tone }): ReactNode => {
  const { fill, border } = useTint(tone);
  return (
    <View style={[styles.slice, { flex: share, backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} tone={tone} size={18} />
    </View>
  );
};

/** The cost as one bar, cut into a slice for each seat and one for the driver. */
export const CostSplit = ({ trip, seat, ownSeats }: CostSplitProps): ReactNode => {
  const { cost, seatShare, driverShare, saving } = splitWhenFull(trip, seat);
  return (
    <Card title={t('bookings.split.title')}>
      <Fact
        label={t(trip.sharedCost ? 'bookings.split.statedCost' : 'bookings.split.cost')}
        value={formatPounds(cost)}
      />
      <Stack gap="xs">
        <Row gap="xs" aria-hidden>
          {Array.from({ length: trip.seatsTotal }, (_, index) => (
            <Slice
              key={index}
              share={seatShare}
              icon="person"
              tone={index < ownSeats ? 'accent' : 'neutral'}
            />
          ))}
          {driverShare > 0 && <Slice share={driverShare} icon="car" tone="warning" />}
        </Row>
        <Text variant="caption">{t('bookings.split.whenFull')}</Text>
        <Fact tone="accent" label={t('bookings.split.seat')} value={formatPounds(seatShare)} />
        <Fact tone="warning" label={t('bookings.split.driver')} value={formatPounds(driverShare)} />
      </Stack>
      {saving > 0 && (
        <Callout tone="success" icon="leaf" message={t('bookings.split.saving', { saving })} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  slice: {
    height: size.touch,
    minWidth: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderWidth: 1,
  },
});
