import { cairoDate } from '@intercity/domain/cairo-time';
import DateTimePicker from '@react-native-community/datetimepicker';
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
  const [shown, setShown] = useState<Date>();
  const close = (): void => setShown(undefined);
  const open = (): void => {
    const firstDay = min ?? cairoDate(new Date());
    setShown(mode === 'date' ? asUtc(value || firstDay) : asUtc(firstDay, value || undefined));
  };
  const choose = (chosen: Date): void => {
    close();
    onChange(
      mode === 'date' ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16),
    );
  };

  // Android shows a dialog of its own; on iOS the wheel needs a sheet and a button.
  const isWheel = Platform.OS === 'ios';
  const picker = shown && (
    <DateTimePicker
      mode={mode}
      value={shown}
      timeZoneName="UTC"
      minimumDate={min ? asUtc(min) : undefined}
      maximumDate={max ? asUtc(max) : undefined}
      display={isWheel ? 'spinner' : 'default'}
      locale={currentLanguage()}
      themeVariant="dark"
      onValueChange={(_event, chosen) => (isWheel ? setShown(chosen) : choose(chosen))}
      onDismiss={close}
    />
  );

  return (
    <>
      <PickerField {...field} {...faceOf(mode, value)} onPress={open} />
      {isWheel && shown ? (
        <Sheet isOpen title={field.label} onClose={close}>
          {picker}
          <Button label={t('common.done')} onPress={() => choose(shown)} />
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
};
