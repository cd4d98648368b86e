import { cairoDate } from '@intercity/domain/cairo-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { currentLanguage, t } from '../../i18n';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { type DateTimeFieldProps, faceOf } from './dateTime';
import { PickerField } from './PickerField';

// The picker works in UTC, so what it shows is the value itself, whatever the phone's zone.
const asUtc = (date: string, time = '12:00'): Date => new Date(`${date}T${time}:00Z`);

export const DateTimeField = ({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: DateTimeFieldProps): ReactNode => {
  const [onWheel, setOnWheel] = useState<Date>();
  const close = (): void => setOnWheel(undefined);
  const choose = (chosen: Date): void => {
    close();
    onChange(
      mode === 'date' ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16),
    );
  };
  const picker = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: min ? asUtc(min) : undefined,
    maximumDate: max ? asUtc(max) : undefined,
  };

  const open = (): void => {
    const firstDay = min || cairoDate(new Date());
    const start = mode === 'date' ? asUtc(value || firstDay) : asUtc(firstDay, value || undefined);
    if (Platform.OS === 'ios') return setOnWheel(start);
    // As a component, Android's dialog would jump back to its first value at every render.
    DateTimePickerAndroid.open({
      ...picker,
      value: start,
      onValueChange: (_event, chosen) => choose(chosen),
    });
  };

  return (
    <>
      <PickerField {...field} {...faceOf(mode, value)} onPress={open} />
      {onWheel && (
        <Sheet isOpen hasWheel title={field.label} onClose={close}>
          <DateTimePicker
            {...picker}
            value={onWheel}
            display="spinner"
            locale={currentLanguage()}
            themeVariant="dark"
            onValueChange={(_event, chosen) => setOnWheel(chosen)}
          />
          <Button label={t('common.done')} onPress={() => choose(onWheel)} />
        </Sheet>
      )}
    </>
  );
};
