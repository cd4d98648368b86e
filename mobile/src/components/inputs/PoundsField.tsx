import type { ComponentProps, ReactNode } from 'react';
import { t } from '../../i18n';
import { TextField } from './TextField';

export const PoundsField = (field: ComponentProps<typeof TextField>): ReactNode => (
  <TextField inputMode="numeric" unit={t('common.units.currency')} {...field} />
);
