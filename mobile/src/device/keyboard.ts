import { Keyboard } from 'react-native';

export const hideKeyboard = (): void => Keyboard.dismiss();

/** Returns the function that stops listening. */
export function onKeyboardShown(listener: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidShow', listener);
  return () => subscription.remove();
}
