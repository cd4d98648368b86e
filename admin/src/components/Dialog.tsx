import {
  type PropsWithChildren,
  type ReactNode,
  type SyntheticEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { appText } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { Toast } from './Toast';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  wide?: boolean;
}

/** Open for as long as it is rendered. Its first field gets the focus. */
export const Dialog = ({ title, onClose, wide, children }: DialogProps): ReactNode => {
  const element = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('input, textarea')?.focus();
    return () => dialog?.close();
  }, []);

  const dismiss = (event: SyntheticEvent): void => {
    event.preventDefault();
    event.stopPropagation();
    const hasWriting = Boolean(element.current?.querySelector('textarea')?.value);
    if (!hasWriting || window.confirm(appText('common.discard.title'))) onClose();
  };

  return (
    <dialog
      ref={element}
      className={wide ? 'card wide' : 'card'}
      aria-label={title}
      onCancel={dismiss}
      onClose={({ target }) => target === element.current && onClose()}
    >
      <div className="stack">
        <h2>{title}</h2>
        {children}
      </div>
      <button
        type="button"
        className="button close"
        aria-label={appText('common.close')}
        onClick={dismiss}
      >
        ×
      </button>
      {/* The page's own toast is hidden behind the backdrop. */}
      <Toast />
    </dialog>
  );
};

/** Opens a dialog that has the button's label as its title. */
export const DialogButton = ({
  children,
  ...button
}: ButtonProps & { children(close: () => void): ReactNode }): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button {...button} onClick={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={button.label} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </>
  );
};
