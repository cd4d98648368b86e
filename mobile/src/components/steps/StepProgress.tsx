import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useTint } from '../../theme/accent';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

/** Heads a form of several steps, counted from zero. */
export const StepProgress = ({ step, count }: { step: number; count: number }): ReactNode => {
  const { solid } = useTint();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { number: step + 1, total: count })}
      style={styles.bars}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.bar, index <= step && { backgroundColor: solid }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: space.xs },
  bar: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.strongBorder },
});
