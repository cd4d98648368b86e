import { afterFee, toPiastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { Fact } from '../../../components/Fact';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import type { TripDraft } from './draft';
import { seatChargeWith } from './pricing';

/** What reaches the driver with one seat sold, and with all of them. */
export const ExpectedEarnings = ({ draft }: { draft: TripDraft }): ReactNode =>
  [...new Set([1, draft.seatsTotal])].map((seatsSold) => {
    const charge = seatChargeWith(seatsSold, draft);
    return (
      charge !== undefined && (
        <Fact
          key={seatsSold}
          tone="success"
          label={t(seatsSold === 1 ? 'trips.price.oneSold' : 'trips.price.allSold')}
          value={formatMoney(afterFee(toPiastres(charge, seatsSold)))}
        />
      )
    );
  });
