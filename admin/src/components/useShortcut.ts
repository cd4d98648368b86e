import { useHotkeys } from 'react-hotkeys-hook';

/** Goes by the key's position, so it works on an Arabic keyboard. A held key acts once. */
export function useShortcut(
  keys: string | string[],
  act: (keyIndex: number) => void,
  { inDialog = false } = {},
): void {
  const names = [keys].flat().map((key) => key.toLowerCase());
  useHotkeys(names, (_event, { hotkey }) => act(names.indexOf(hotkey)), {
    enabled: names.length > 0,
    preventDefault: true,
    enableOnFormTags: ['input'],
    ignoreEventWhen: ({ repeat }) =>
      repeat || (!inDialog && document.querySelector('dialog[open]') !== null),
  });
}
