import type { ServiceRequestDetails } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { refreshEverything } from '../../../api/queryClient';
import { useServiceRequest } from '../../../api/services';
import { Loaded } from '../../../components/Loaded';
import { PersonLink } from '../../../components/PersonLink';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { RequestCard } from '../RequestCard';

export interface RequestProps {
  request: ServiceRequestDetails;
}

/** The request and who is on its other side, above whatever this stage adds. */
export const RequestPage = ({
  request,
  footer,
  children,
}: PropsWithChildren<RequestProps & { footer?: ReactNode }>): ReactNode => {
  const query = useServiceRequest({ id: request.id }, { enabled: false });
  const other = useMe().id === request.requesterId ? request.job?.driver : request.requester;
  return (
    <Screen title={t('services.title')} onRefresh={refreshEverything} footer={footer}>
      <Loaded query={query}>
        {() => (
          <RequestCard request={request}>{other && <PersonLink person={other} />}</RequestCard>
        )}
      </Loaded>
      {children}
    </Screen>
  );
};
