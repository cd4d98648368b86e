import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { boxStyles, Field, type FieldProps } from './Field';

interface PickerFaceProps {
  icon: IconName;
  /** The chosen value in words, or empty. */
  text: string;
  placeholder?: string;
}

export const PickerFace = ({
  icon,
  text,
  placeholder = t('common.choose'),
}: PickerFaceProps): ReactNode => (
  <>
    <Icon name={icon} tone="accent" />
    <Text variant={text ? 'strong' : 'body'} tone={text ? 'plain' : 'muted'} grow>
      {text || placeholder}
    </Text>
  </>
);

/** Looks like a field, and opens something to choose from. */
export const PickerField = ({
  label,
  hint,
  error,
  onPress,
  ...face
}: FieldProps & PickerFaceProps & { onPress(): void }): ReactNode => (
  <Field label={label} hint={hint} error={error}>
    <Touchable
      aria-label={face.text ? `${label}: ${face.text}` : label}
      onPress={onPress}
      style={[boxStyles.box, error !== undefined && boxStyles.invalid]}
    >
      <PickerFace {...face} />
    </Touchable>
  </Field>
);
