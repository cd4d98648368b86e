import type { ComponentProps, ReactNode } from 'react';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  variant?: 'plain' | 'primary' | 'success' | 'danger';
  /** The key that does the same. */
  shortcut?: string;
}

export const Button = ({
  label,
  variant = 'plain',
  shortcut,
  ...button
}: ButtonProps): ReactNode => (
  <button
    type="button"
    className={`button button-${variant}`}
    aria-keyshortcuts={shortcut}
    {...button}
  >
    {label}
    {shortcut && <kbd aria-hidden>{shortcut}</kbd>}
  </button>
);
