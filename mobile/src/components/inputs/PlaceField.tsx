import { type ReactNode, useState } from 'react';
import type { Binding } from '../../hooks/useForm';
import { t } from '../../i18n';
import { formatPlace } from '../../i18n/format';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { PlacePickerModal } from './PlacePickerModal';

/** The value is a place's id, or empty. */
interface PlaceFieldProps extends FieldProps, Binding<string> {
  /** Offers whole governorates too, as a search does. */
  governorates?: boolean;
  placeholder?: string;
}

export const PlaceField = ({
  value,
  onChange,
  governorates,
  placeholder = t('search.picker.choose'),
  ...field
}: PlaceFieldProps): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="location-outline"
        text={value && formatPlace(value)}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PlacePickerModal
          title={field.label}
          governorates={governorates}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
