import { roadKm } from '@intercity/domain/distance';
import { placeOf } from '@intercity/domain/places';
import { ifValid } from '@intercity/domain/refusal';
import { MAIN_ROUTES, type Route } from '@intercity/domain/trip-search';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePopularRoutes } from '../../../api/search';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatPlace } from '../../../i18n/format';
import { space } from '../../../theme/metrics';
import { largestScale, typography } from '../../../theme/typography';
import { useOpenResults } from '../results/useResults';
import { RouteEnd } from '../RouteEnd';

const ENDS = ['originPlaceId', 'destPlaceId'] as const;

const RouteTile = memo(function RouteTile({ originPlaceId, destPlaceId }: Route): ReactNode {
  const openResults = useOpenResults();
  const route = { originPlaceId, destPlaceId };
  // A newer server can know a town that this version of the app does not.
  const km = ifValid(() => Math.round(roadKm(placeOf(originPlaceId), placeOf(destPlaceId))));
  return (
    <Card onPress={() => openResults(route)} style={styles.tile}>
      <Stack gap="none">
        {ENDS.map((end) => (
          <RouteEnd key={end} end={end} lineHeight={typography.strong.lineHeight}>
            <Text variant="strong" maxFontSizeMultiplier={largestScale.tight}>
              {formatPlace(route[end])}
            </Text>
          </RouteEnd>
        ))}
      </Stack>
      {km !== undefined && <Text variant="caption">{t('search.home.aboutKm', { km })}</Text>}
    </Card>
  );
});

export const PopularRoutes = (): ReactNode => {
  const routes = usePopularRoutes().data?.items ?? MAIN_ROUTES;
  return (
    <Stack gap="sm" style={styles.section}>
      <Heading>{t('search.home.popular')}</Heading>
      <Row wrap gap="md" align="stretch">
        {routes.map((route) => (
          <RouteTile key={`${route.originPlaceId} ${route.destPlaceId}`} {...route} />
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.md,
  },
});
