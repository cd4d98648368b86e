import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { type DateTimeFieldProps, faceOf } from './dateTime';
import { boxStyles, Field } from './Field';
import { PickerFace } from './PickerField';

// The browser's own input lies unseen over our text, which is in the app's language.
const OVERLAY: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};
// Without a maximum, a browser accepts six-digit years.
const LAST_DATE = '2099-12-31';

export const DateTimeField = ({
  mode,
  value,
  onChange,
  min,
  max = LAST_DATE,
  ...field
}: DateTimeFieldProps): ReactNode => (
  <Field {...field}>
    <View style={[boxStyles.box, field.error !== undefined && boxStyles.invalid]}>
      <PickerFace {...faceOf(mode, value)} />
      <input
        aria-label={field.label}
        type={mode}
        value={value}
        min={min}
        max={max}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => onChange(target.value)}
        style={OVERLAY}
      />
    </View>
  </Field>
);
