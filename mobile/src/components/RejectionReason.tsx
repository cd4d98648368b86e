import type { ReactNode } from 'react';
import { reasonText } from '../i18n/records';
import { Callout } from './Callout';

export const RejectionReason = ({ reason }: { reason: string | null | undefined }): ReactNode =>
  reason ? <Callout tone="danger" icon="close-circle" message={reasonText(reason)} /> : null;
