import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skyline } from '../../../components/Skyline';
import { t } from '../../../i18n';
import { space } from '../../../theme/metrics';
import { NextTripBanner } from './NextTripBanner';
import { useNextTrip } from './useNextTrip';

/** On a shorter screen a coming trip takes the picture's place, so that My trips stays in view. */
const HEIGHT_FOR_BOTH = 760;

export const Hero = ({ children }: PropsWithChildren): ReactNode => {
  const nextTrip = useNextTrip();
  const { height } = useWindowDimensions();
  return (
    <>
      {nextTrip && <NextTripBanner {...nextTrip} />}
      <Card style={styles.card}>
        {(!nextTrip || height >= HEIGHT_FOR_BOTH) && (
          <Skyline headline={t('search.home.headline')} />
        )}
        <View style={styles.content}>{children}</View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { padding: space.md },
});
