import type { TripStatus } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import type { Tone } from '../../theme/accent';
import { Pill } from '../Pill';

const TONES: Record<TripStatus, Tone> = {
  open: 'accent',
  full: 'success',
  started: 'warning',
  completed: 'neutral',
  cancelled: 'danger',
};

export const TripStatusPill = ({ status }: { status: TripStatus }): ReactNode => (
  <Pill tone={TONES[status]} label={t(`trips.status.${status}`)} />
);
