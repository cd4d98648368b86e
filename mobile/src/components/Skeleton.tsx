import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { t } from '../i18n';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Card } from './Card';

const LINE_WIDTHS = ['70%', '45%', '85%'] as const;

export const Skeleton = ({ cards = 3 }: { cards?: number }): ReactNode => {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: { height: 14, borderRadius: radius.round, backgroundColor: colors.border },
});
