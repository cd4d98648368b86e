import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/metrics';
import { Callout } from './Callout';

const SHORTEST_MS = 3000;
const READING_MS_PER_LETTER = 60;

export function showToast(message: string, type: 'success' | 'danger' | 'info' = 'success'): void {
  const duration = Math.max(SHORTEST_MS, message.length * READING_MS_PER_LETTER);
  showMessage({ message, type, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

const Toast = ({ message: { message, type } }: MessageComponentProps): ReactNode => (
  <View style={[styles.toast, { marginTop: useSafeAreaInsets().top }]}>
    {type === 'success' && <Callout tone="success" icon="checkmark-circle" message={message} />}
    {type === 'danger' && <Callout tone="danger" icon="alert-circle" message={message} />}
    {type === 'info' && <Callout tone="neutral" icon="notifications" message={message} />}
  </View>
);

/** Taps pass through, so a toast never blocks the header under it. */
export const Toasts = (): ReactNode => (
  <View pointerEvents="none" style={StyleSheet.absoluteFill}>
    {/* The library drops a message that arrives while the last one is sliding away. */}
    <FlashMessage position="top" animated={false} MessageComponent={Toast} />
  </View>
);

const styles = StyleSheet.create({ toast: { padding: space.md, pointerEvents: 'none' } });
