import { SECOND } from '@intercity/domain/durations';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { errorText } from '../i18n';
import { Callout } from './Callout';

const SHOWN_FOR = 5 * SECOND;

const useToast = create<{ toast?: ComponentProps<typeof Callout> }>(() => ({}));

export const showSuccess = (message: string): void =>
  useToast.setState({ toast: { message, tone: 'success' } });

export const showFailure = (error: unknown): void =>
  useToast.setState({ toast: { message: errorText(error), tone: 'danger' } });

export const Toast = (): ReactNode => {
  const { toast } = useToast();
  useEffect(() => {
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <div className="toast" role="status">
      {toast && <Callout {...toast} />}
    </div>
  );
};
