import type { RouteDemandView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useRouteDemand } from '../../api/search';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatRoute } from '../../i18n/format';
import { dateAndSeats } from './days';
import { PostTripButton } from './PostTripButton';

const DemandCard = ({ demand }: { demand: RouteDemandView }): ReactNode => (
  <Card>
    <Stack gap="xs">
      <Text variant="heading">{formatRoute(demand.originPlaceId, demand.destPlaceId)}</Text>
      <Row wrap spread>
        <Text variant="caption">{dateAndSeats(demand)}</Text>
        <Pill
          tone="success"
          icon="people"
          label={t('search.demand.people', { count: demand.people })}
        />
      </Row>
    </Stack>
    <PostTripButton compact wanted={demand} />
  </Card>
);

export const WaitingRidersScreen = (): ReactNode => (
  <Screen scrolls={false} title={t('search.demand.title')} subtitle={t('search.demand.about')}>
    <PagedList
      query={useRouteDemand()}
      renderItem={(demand) => <DemandCard demand={demand} />}
      empty={
        <EmptyState title={t('search.demand.none')} message={t('search.demand.noneHint')}>
          <PostTripButton />
        </EmptyState>
      }
    />
  </Screen>
);
