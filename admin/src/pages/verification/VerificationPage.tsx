import type { Applicant } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useList } from '../../api/queries';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { MoreButton } from '../../components/Table';
import { useShortcut } from '../../components/useShortcut';
import { formatDateTime, t } from '../../i18n';
import { ApplicantReview } from './ApplicantReview';
import { useQueuePlace } from './useQueuePlace';

const keepInView = (element: Element | null): void =>
  void element?.scrollIntoView({ block: 'nearest' });

const Waiting = ({ user, waitingSince }: Applicant): ReactNode => (
  <span className="lines">
    <bdi>{user.name || user.phone}</bdi>
    <small>{formatDateTime(waitingSince)}</small>
  </span>
);

export const VerificationPage = (): ReactNode => {
  const queue = useList('listVerificationQueue', {});
  const { current, goTo, step, moveOnWhenCleared } = useQueuePlace(queue.data ?? []);
  useShortcut('K', () => step(-1));
  useShortcut('J', () => step(1));
  return (
    <Page
      title={t('common.pages.verification')}
      tools={
        queue.data?.some((applicant) => applicant !== current) && (
          <>
            <Button label={t('verification.previous')} shortcut="K" onClick={() => step(-1)} />
            <Button label={t('verification.next')} shortcut="J" onClick={() => step(1)} />
          </>
        )
      }
    >
      <Loaded query={queue}>
        {(applicants) =>
          applicants.length === 0 ? (
            <p className="empty">{t('verification.empty')}</p>
          ) : (
            <div className="review">
              <nav aria-label={t('verification.queue')}>
                {applicants.map((applicant, index) => (
                  <button
                    key={applicant.id}
                    ref={applicant === current ? keepInView : undefined}
                    className="menu-item"
                    aria-current={applicant === current}
                    onClick={() => goTo(index)}
                  >
                    <Waiting {...applicant} />
                  </button>
                ))}
                <MoreButton list={queue} />
              </nav>
              {current ? (
                <ApplicantReview
                  key={current.id}
                  applicant={current}
                  onDeciding={moveOnWhenCleared}
                />
              ) : (
                <Callout message={t('verification.clearedByOther')} />
              )}
            </div>
          )
        }
      </Loaded>
    </Page>
  );
};
