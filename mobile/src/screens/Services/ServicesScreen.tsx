import type { ServiceRequestView } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useMyOffers, useMyServiceRequests, useOpenServiceRequests } from '../../api/services';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDriverGate } from '../../hooks/useDriverGate';
import { t } from '../../i18n';
import { createAccountStore } from '../../storage/accountStore';
import { RequestCard } from './RequestCard';

type ListName = 'mine' | 'open' | 'offered';

interface ListProps {
  header: ReactNode;
  empty: ReactNode;
}

const RequestLink = (props: PropsWithChildren<{ request: ServiceRequestView }>): ReactNode => {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('ServiceRequest', { requestId: props.request.id });
  return <RequestCard {...props} onPress={open} />;
};

const MyRequests = (list: ListProps): ReactNode => (
  <PagedList
    {...list}
    query={useMyServiceRequests()}
    renderItem={(request) => <RequestLink request={request} />}
  />
);

const OpenRequests = (list: ListProps): ReactNode => (
  <PagedList
    {...list}
    query={useOpenServiceRequests()}
    renderItem={(request) => (
      <RequestLink request={request}>
        <PersonRow person={request.requester} />
      </RequestLink>
    )}
  />
);

const MyOffers = (list: ListProps): ReactNode => (
  <PagedList
    {...list}
    query={useMyOffers()}
    renderItem={({ request, status, price }) => (
      <RequestLink request={request}>
        <Text variant="label">{t(`services.myOffer.${status}`, { price })}</Text>
      </RequestLink>
    )}
  />
);

const LISTS: Record<ListName, typeof MyRequests> = {
  mine: MyRequests,
  open: OpenRequests,
  offered: MyOffers,
};

// Kept across restarts, since a driver comes back for jobs and not for requests of their own.
const useLastList = createAccountStore<{ list: ListName }>('servicesList', { list: 'mine' });
const show = (list: ListName): void => void useLastList.setState({ list });

export const ServicesScreen = (): ReactNode => {
  const navigation = useNavigation();
  const asDriver = useDriverGate();
  const last = useLastList().list;
  const shown = useMe().driverVerified ? last : 'mine';
  const List = LISTS[shown];
  return (
    <Screen
      scrolls={false}
      footer={
        shown === 'mine' && (
          <Button
            icon="add"
            label={t('services.form.title')}
            onPress={() => navigation.navigate('NewServiceRequest')}
          />
        )
      }
    >
      <List
        header={
          <Segments
            options={Object.keys(LISTS) as ListName[]}
            labelOf={(list) => t(`services.lists.${list}.name`)}
            value={shown}
            onChange={(list) => (list === 'mine' ? show(list) : asDriver(() => show(list)))}
          />
        }
        empty={
          <EmptyState
            title={t(`services.lists.${shown}.emptyTitle`)}
            message={t(`services.lists.${shown}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};
