import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useServiceRequest } from '../../api/services';
import { Loaded } from '../../components/Loaded';
import { PersonLink } from '../../components/PersonLink';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { RequestCard } from './RequestCard';
import { JobProgress } from './request/JobProgress';
import { MyOffer } from './request/MyOffer';
import { ReceivedOffers } from './request/ReceivedOffers';

export const ServiceRequestScreen = ({ route }: ScreenProps<'ServiceRequest'>): ReactNode => {
  const query = useServiceRequest({ id: route.params.requestId });
  const isMine = useMe().id === query.data?.requesterId;
  const isChoosing = isMine && query.data?.status === 'open';
  return (
    <Screen title={t('services.title')} scrolls={!isChoosing} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(request) =>
          isChoosing ? (
            <ReceivedOffers request={request} />
          ) : (
            <>
              <RequestCard request={request}>
                {!isMine && <PersonLink person={request.requester} />}
              </RequestCard>
              {request.job ? (
                <JobProgress
                  request={request}
                  job={request.job}
                  role={isMine ? 'requester' : 'driver'}
                />
              ) : (
                !isMine && <MyOffer request={request} />
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
};
