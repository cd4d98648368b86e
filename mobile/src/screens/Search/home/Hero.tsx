import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skyline } from '../../../components/Skyline';
import { t } from '../../../i18n';
import { space } from '../../../theme/metrics';
import { NextTripBanner } from './NextTripBanner';
import { useNextTrip } from './useNextTrip';

/** A coming trip takes the picture's place, so that nothing below it leaves a small screen. */
export const Hero = ({ children }: PropsWithChildren): ReactNode => {
  const nextTrip = useNextTrip();
  return (
    <>
      {nextTrip && <NextTripBanner {...nextTrip} />}
      <Card style={styles.card}>
        {!nextTrip && <Skyline headline={t('search.home.headline')} />}
        <View style={styles.content}>{children}</View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { padding: space.md },
});
