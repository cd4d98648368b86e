import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/socket';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { Reveal } from './reveal';

type Refresh = () => Promise<unknown>;

// When several fields fail together, the first one is the one to show.
const SAME_SUBMIT_MS = 200;

/** What scrolling screens and lists share: gutters, keyboard handling and pull to refresh. */
export function useScrollProps(onRefresh?: Refresh): ScrollViewProps {
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return {
    // Lets a keyboard scroll a page that has no control in it.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={colors.secondaryText}
      />
    ),
  };
}

export const ScrollArea = ({
  onRefresh,
  stage,
  children,
}: PropsWithChildren<{ onRefresh?: Refresh; stage?: string }>): ReactNode => {
  const { contentContainerStyle, ...scrolling } = useScrollProps(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedAt = useRef(0);

  // Ahead of the fields' own effects, which may scroll on to an error.
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [stage]);

  const reveal = useCallback((view: View) => {
    if (!content.current || Date.now() - revealedAt.current < SAME_SUBMIT_MS) return;
    revealedAt.current = Date.now();
    view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - space.xl }));
  }, []);

  return (
    <ScrollView ref={scroller} {...scrolling}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
});
