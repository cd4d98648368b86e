import { SECOND } from '@intercity/domain/durations';
import type { ReactNode } from 'react';
import { requestCode } from '../../api/account';
import { ActionButton } from '../../components/ActionButton';
import { showToast } from '../../components/Toasts';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import type { AwaitedCode } from '../../storage/awaitedCode';

/** A number gets few codes an hour, and impatient taps would spend them before the first arrives. */
const DELIVERY_TIME = 30 * SECOND;

export const ResendButton = ({ phone, sentAt }: AwaitedCode): ReactNode => {
  const seconds = Math.ceil((sentAt + DELIVERY_TIME - useNow(SECOND).getTime()) / SECOND);
  const resend = async (): Promise<void> => {
    await requestCode(phone);
    showToast(t('common.signIn.resent'));
  };
  return (
    <ActionButton
      variant="link"
      label={t('common.signIn.resend')}
      disabledReason={seconds > 0 ? t('common.signIn.resendIn', { count: seconds }) : undefined}
      onPress={resend}
    />
  );
};
