// A browser looks after its own keyboard, and taking the focus away would lose a reader's place.
export function hideKeyboard(): void {}

export const onKeyboardShown = (): undefined => undefined;
