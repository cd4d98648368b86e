import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTint } from '../../theme/accent';
import { radius } from '../../theme/metrics';

const MARK = 11;

/** A ring for the origin and a dot for the destination, each centred on a row of this height. */
export const RouteRail = ({ rowHeight }: { rowHeight: number }): ReactNode => {
  const { solid, border } = useTint();
  return (
    <View style={[styles.rail, { paddingVertical: (rowHeight - MARK) / 2 }]}>
      <View style={[styles.mark, { borderColor: solid }]} />
      <View style={[styles.line, { backgroundColor: border }]} />
      <View style={[styles.mark, { borderColor: solid, backgroundColor: solid }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { alignItems: 'center', alignSelf: 'stretch' },
  mark: { width: MARK, height: MARK, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2 },
});
