import type { StrikeView } from '@intercity/api-client';
import { PAGE_SIZE } from '@intercity/domain/limits';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { useAnswer } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { DialogButton } from '../../components/Dialog';
import { Loaded } from '../../components/Loaded';
import { ReasonForm } from '../../components/ReasonForm';
import { formatDateTime, t } from '../../i18n';

interface StrikesProps {
  userId: string;
  /** The trip or rental of the case in view. */
  currentId?: string;
}

const Waiver = ({ id, waivedAt }: StrikeView): ReactNode =>
  waivedAt ? (
    <Badge label={t('people.waived')} />
  ) : (
    <DialogButton label={t('people.waive')}>
      {() => (
        <ReasonForm
          label={t('people.waive')}
          question={t('common.reason')}
          hint={t('common.operatorsRead')}
          onSubmit={(reason) => send('waiveStrike', { id, body: { reason } })}
        />
      )}
    </DialogButton>
  );

export const Strikes = ({ userId, currentId }: StrikesProps): ReactNode => (
  <Loaded query={useAnswer('listUserStrikes', { id: userId, query: { limit: PAGE_SIZE.max } })}>
    {({ items, pausedUntil }) => (
      <>
        {pausedUntil && (
          <Callout tone="warning" message={t('people.paused', { until: pausedUntil })} />
        )}
        {items.length === 0 && <small>{t('people.noStrikes')}</small>}
        {items.map((strike) => (
          <div key={strike.id} className="row spread">
            <span className="lines">
              {t(strike.stranded ? 'people.strandingStrike' : 'people.harmlessStrike')}
              <small>{formatDateTime(strike.createdAt)}</small>
              {strike.subject.id === currentId && (
                <Badge tone="info" label={t('people.thisCase')} />
              )}
            </span>
            <Waiver {...strike} />
          </div>
        ))}
      </>
    )}
  </Loaded>
);
