import type { RentalView } from '@intercity/api-client';
import { afterFee, type Piastres, piastres } from '@intercity/domain/money';
import { mayDo } from '@intercity/domain/rental-actions';
import { costOf, earningOf } from '@intercity/domain/rental-money';
import { otherRole } from '@intercity/domain/rentals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLaterRefund } from '../../api/wallet';
import { CarCover } from '../../components/CarCover';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PersonRow } from '../../components/PersonRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { formatDateRange, formatMoney, formatTimeLeft } from '../../i18n/format';
import { space } from '../../theme/metrics';
import { RequestAnswer } from './AnswerButtons';
import { LicencePill } from './LicencePill';
import { phaseOf, type RentalSituation, useSituation } from './situation';

/** What it costs the renter, or earns the owner. */
function useAmount({ rental, role }: RentalSituation): Piastres {
  const laterRefund = useLaterRefund(rental.paid > 0 ? [rental.id] : []);
  if (!rental.endedAt) return role === 'renter' ? rental.amount : afterFee(rental.amount);
  return piastres((role === 'renter' ? costOf(rental) : earningOf(rental)) - laterRefund);
}

export const RentalCard = ({ rental }: { rental: RentalView }): ReactNode => {
  const navigation = useNavigation();
  const situation = useSituation(rental);
  const { role, now } = situation;
  const phase = phaseOf(situation);
  const amount = useAmount(situation);

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
        style={styles.summary}
      >
        <Row gap="md">
          <CarCover photoUrl={rental.car.photoUrl} style={styles.cover} />
          <Stack gap="none" grow>
            <Text variant="strong" numberOfLines={2}>
              {carName(rental.car)}
            </Text>
            <Row spread wrap>
              <Text variant="caption">{formatDateRange(rental)}</Text>
              {amount > 0 && (
                <Text variant="heading" tone="accent">
                  {formatMoney(amount)}
                </Text>
              )}
            </Row>
          </Stack>
        </Row>
        <PersonRow person={rental[otherRole(role)]} />
        <Row wrap>
          <Pill tone={phase.tone} label={t(`rentals.phases.${phase.name}.title`)} />
          {rental.status === 'requested' && (
            <Pill
              icon="time-outline"
              label={t('rentals.timeLeft', { time: formatTimeLeft(rental.answerBy, now) })}
            />
          )}
          {rental.extension && <Pill tone="warning" label={t('rentals.extension.waiting')} />}
          {role === 'owner' && !rental.endedAt && !rental.handover && (
            <LicencePill rental={rental} />
          )}
        </Row>
      </Touchable>
      {mayDo('answer_request', situation) && <RequestAnswer id={rental.id} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.md },
  cover: { width: 76, height: 57 },
});
