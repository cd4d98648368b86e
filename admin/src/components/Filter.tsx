import type { ComponentProps, ReactNode } from 'react';
import { t } from '../i18n';
import { ChoiceField } from './ChoiceField';

/** Chooses what a page shows. */
export const Filter = <Value extends string | number>(
  choice: Omit<ComponentProps<typeof ChoiceField<Value>>, 'label'>,
): ReactNode => <ChoiceField {...choice} hideLabel label={t('common.show')} />;
