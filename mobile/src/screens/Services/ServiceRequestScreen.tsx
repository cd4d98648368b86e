import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useServiceRequest } from '../../api/services';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { JobProgress } from './request/JobProgress';
import { MyOffer } from './request/MyOffer';
import { ReceivedOffers } from './request/ReceivedOffers';
import { RequestPage, type RequestProps } from './request/RequestPage';

const Stage = ({ request }: RequestProps): ReactNode => {
  const role = useMe().id === request.requesterId ? 'requester' : 'driver';
  if (request.job) return <JobProgress request={request} job={request.job} role={role} />;
  if (role === 'driver') return <MyOffer request={request} />;
  if (request.status !== 'open') return <RequestPage request={request} />;
  return (
    <Screen title={t('services.title')} scrolls={false}>
      <ReceivedOffers request={request} />
    </Screen>
  );
};

export const ServiceRequestScreen = ({ route }: ScreenProps<'ServiceRequest'>): ReactNode => (
  <LoadedScreen
    title={t('services.title')}
    query={useServiceRequest({ id: route.params.requestId })}
  >
    {(request) => <Stage request={request} />}
  </LoadedScreen>
);
