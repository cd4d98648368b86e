import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useContext, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideKeyboard } from '../device/keyboard';
import { useBackButton } from '../device/useBackButton';
import { useIsScreenShown } from '../hooks/useIsScreenShown';
import { t } from '../i18n';
import { Accent } from '../theme/accent';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { IconButton } from './IconButton';
import { InputComponent } from './inputs/TextField';
import { SheetTextInput } from './inputs/SheetTextInput';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Its content is turned by dragging, so only the handle moves the sheet. */
  hasWheel?: boolean;
}

// The library's own versions announce themselves in English.
const Background = ({ style }: ViewProps): ReactNode => <View style={[style, styles.background]} />;
const Handle = (): ReactNode => <View style={styles.handle} />;

const Backdrop = (): ReactNode => {
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => close()}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
};

const OpenSheet = ({ title, onClose, hasWheel, children }: SheetProps): ReactNode => {
  const sheet = useRef<BottomSheetModal>(null);
  const accent = useContext(Accent);
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    // A keyboard left open by the screen would cover the sheet.
    hideKeyboard();
    sheet.current?.present();
  }, []);
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      // The ref is gone when the owner closed the sheet, or another screen covered it.
      onDismiss={() => sheet.current && onClose()}
      topInset={top + space.xl}
      stackBehavior="push"
      enableContentPanningGesture={!hasWheel}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <Row>
            <Text role="heading" variant="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <Accent value={accent}>
            <InputComponent value={SheetTextInput}>{children}</InputComponent>
          </Accent>
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/**
 * It steps aside while another screen covers its own, and comes back afterwards. Its children
 * unmount meanwhile, so keep what was typed in the component that renders the sheet.
 */
export const Sheet = ({ isOpen, ...sheet }: SheetProps & { isOpen: boolean }): ReactNode =>
  useIsScreenShown() && isOpen && <OpenSheet {...sheet} />;

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.dialog,
    pointerEvents: 'none',
  },
  handle: {
    width: 42,
    height: 4,
    margin: space.md,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.strongBorder,
  },
  content: { paddingHorizontal: space.gutter },
});
