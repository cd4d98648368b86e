import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../device/useBackButton';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { Header, type HeaderProps } from './Header';
import { Divider, Stack } from './Layout';
import { ScrollArea } from './ScrollArea';

/** A tab's screen has no title, since the tabs share a header. */
interface ScreenProps extends Partial<HeaderProps>, PropsWithChildren {
  /** The main action, kept in view above the keyboard. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Which step of a flow is showing. A new one starts at the top. */
  stage?: string;
  /** False when the child scrolls by itself, as a `PagedList` does. */
  scrolls?: boolean;
  /** Shown before the navigator, so nothing else keeps it clear of the phone's bars. */
  standalone?: boolean;
}

const BackHeader = ({ onBack, ...header }: HeaderProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <>
      <Header {...header} onBack={onBack ?? navigation.goBack} />
      <Divider />
    </>
  );
};

export const Screen = ({
  title,
  footer,
  onRefresh,
  stage,
  scrolls = true,
  standalone,
  children,
  ...header
}: ScreenProps): ReactNode => {
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(header.onBack);
  const isTab = title === undefined && !standalone;
  return (
    <Stack
      grow
      gap="none"
      style={[
        styles.screen,
        { paddingTop: standalone ? top : 0, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      {title !== undefined && <BackHeader title={title} {...header} />}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {scrolls ? (
          <ScrollArea onRefresh={onRefresh} stage={stage}>
            {children}
          </ScrollArea>
        ) : (
          children
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </Stack>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
