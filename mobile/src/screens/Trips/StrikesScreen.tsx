import type { StrikeView } from '@intercity/api-client';
import {
  hasStrikeExpired,
  PAUSE_DAYS,
  STRIKE_WINDOW_DAYS,
  STRIKES_BEFORE_PAUSE,
} from '@intercity/domain/strikes';
import type { ReactNode } from 'react';
import { useStrikes } from '../../api/trips';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOpenSubject } from '../../hooks/useOpenSubject';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { PauseNotice } from './PauseNotice';

const TONES = {
  counts: 'danger',
  harmless: 'neutral',
  expired: 'neutral',
  waived: 'success',
} as const;

function weightOf({ waivedAt, stranded, createdAt }: StrikeView): keyof typeof TONES {
  if (waivedAt) return 'waived';
  if (!stranded) return 'harmless';
  return hasStrikeExpired(new Date(createdAt), new Date()) ? 'expired' : 'counts';
}

const StrikeRow = ({ strike }: { strike: StrikeView }): ReactNode => {
  const open = useOpenSubject();
  const weight = weightOf(strike);
  return (
    <Card>
      <MenuRow
        icon="close-circle-outline"
        label={t(strike.subject.kind === 'trip' ? 'trips.strikes.trip' : 'trips.strikes.rental')}
        detail={formatDate(strike.createdAt)}
        onPress={() => open(strike.subject, { role: 'driver' })}
      >
        <Pill tone={TONES[weight]} label={t(`trips.strikes.weights.${weight}`)} />
      </MenuRow>
    </Card>
  );
};

export const StrikesScreen = (): ReactNode => (
  <Screen title={t('trips.strikes.title')} scrolls={false}>
    <PagedList
      query={useStrikes()}
      header={
        <>
          <PauseNotice />
          <Text tone="muted">
            {t('trips.strikes.rule', {
              limit: STRIKES_BEFORE_PAUSE,
              window: STRIKE_WINDOW_DAYS,
              pause: PAUSE_DAYS,
            })}
          </Text>
        </>
      }
      renderItem={(strike) => <StrikeRow strike={strike} />}
      empty={
        <EmptyState title={t('trips.strikes.emptyTitle')} message={t('trips.strikes.empty')} />
      }
    />
  </Screen>
);
