import type { DeletionCheck } from '@intercity/api-client';
import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { t } from '../../../i18n';
import { problemText } from '../../../i18n/problems';

type Problem = DeletionCheck['blockers'][number];
type Tab = 'Rentals' | 'Services' | 'Wallet';

interface Way {
  label: `common.tabs.${Tab}` | 'trips.mine.title';
  go: NavigationAction;
}

const toTab = (screen: Tab): Way => ({
  label: `common.tabs.${screen}`,
  go: StackActions.popTo('Home', { screen }),
});
const toMyTrips = (role: 'driving' | 'riding'): Way => ({
  label: 'trips.mine.title',
  go: StackActions.push('MyTrips', { role }),
});

const WHERE_TO_SETTLE: Partial<Record<Problem['code'], Way>> = {
  STILL_DRIVING: toMyTrips('driving'),
  HAS_ACTIVE_BOOKING: toMyTrips('riding'),
  RENTAL_STILL_OPEN: toTab('Rentals'),
  HAS_ACTIVE_JOB: toTab('Services'),
  TRANSFER_STILL_OPEN: toTab('Wallet'),
  WITHDRAWAL_STILL_OPEN: toTab('Wallet'),
};

/** Something that must end before the account can go, and the way to it. */
export const Blocker = ({ problem }: { problem: Problem }): ReactNode => {
  const { dispatch } = useNavigation();
  const way = WHERE_TO_SETTLE[problem.code];
  return (
    <Callout tone="warning" icon="time" message={problemText(problem)}>
      {way && (
        <Button compact variant="secondary" label={t(way.label)} onPress={() => dispatch(way.go)} />
      )}
    </Callout>
  );
};
