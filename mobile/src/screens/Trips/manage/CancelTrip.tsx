import type { TripCancellationCost, TripView } from '@intercity/api-client';
import { STRIKES_BEFORE_PAUSE } from '@intercity/domain/strikes';
import { type ReactNode, useState } from 'react';
import { cancelTrip, useTripCancellationCost } from '../../../api/trips';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Fact } from '../../../components/Fact';
import { Toggle } from '../../../components/inputs/Toggle';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';

function strikeWarning({
  countingStrikes: count,
  pausedUntil: until,
}: TripCancellationCost): string {
  if (count === 0) return t('trips.cancel.harmless');
  const strikes = t('trips.cancel.strikes', { count });
  return until
    ? t('trips.cancel.pauses', { strikes, until })
    : t('trips.cancel.counts', { strikes, limit: STRIKES_BEFORE_PAUSE });
}

/** Shows the refunds and the strike before anything is cancelled. */
export const CancelTrip = ({ trip: { id, seriesId } }: { trip: TripView }): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  const [restOfSeries, setRestOfSeries] = useState(false);
  const costQuery = useTripCancellationCost({ id, query: { restOfSeries } }, { enabled: isOpen });
  const cancel = async (): Promise<void> => {
    await cancelTrip({ id, body: { restOfSeries } });
    showToast(t('trips.cancel.done'));
  };

  return (
    <>
      <Button variant="danger" label={t('trips.cancel.title')} onPress={() => setOpen(true)} />
      <Sheet isOpen={isOpen} title={t('trips.cancel.title')} onClose={() => setOpen(false)}>
        {seriesId !== null && (
          <Toggle
            label={t('trips.cancel.restOfSeries')}
            value={restOfSeries}
            onChange={setRestOfSeries}
          />
        )}
        <Loaded query={costQuery} skeletonCards={2}>
          {(cost) => (
            <>
              {restOfSeries && <Fact label={t('trips.cancel.trips')} value={String(cost.trips)} />}
              {cost.bookings > 0 && (
                <>
                  <Fact label={t('trips.cancel.bookings')} value={String(cost.bookings)} />
                  <Fact label={t('trips.cancel.refund')} value={formatMoney(cost.refund)} />
                </>
              )}
              <Callout
                tone={cost.countingStrikes > 0 ? 'warning' : 'neutral'}
                icon="warning"
                message={strikeWarning(cost)}
              />
              <ActionButton variant="danger" label={t('trips.cancel.confirm')} onPress={cancel} />
            </>
          )}
        </Loaded>
      </Sheet>
    </>
  );
};
