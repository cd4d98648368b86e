import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { Modal, TextInput } from 'react-native';
import { hideKeyboard } from '../device/keyboard';
import { AppFrame } from './AppFrame';
import { InputComponent } from './inputs/TextField';
import { Reveal } from './reveal';

interface OverlayProps extends ComponentProps<typeof AppFrame> {
  label: string;
  onClose(): void;
  onShow?(): void;
}

/** Covers the whole app. Its fields move neither the screen nor the sheet that opened it. */
export const Overlay = ({ label, onClose, onShow, ...frame }: OverlayProps): ReactNode => {
  useEffect(() => hideKeyboard(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <Reveal value={undefined}>
        <InputComponent value={TextInput}>
          <AppFrame {...frame} />
        </InputComponent>
      </Reveal>
    </Modal>
  );
};
