import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../Icon', () => ({ Icon: () => null }));

const wheel = () => screen.UNSAFE_queryByType('DateTimePicker');
const picker = () =>
  Platform.OS === 'ios' ? wheel().props : DateTimePickerAndroid.open.mock.lastCall[0];

function openPicker(props: object) {
  const onChange = jest.fn();
  render(<DateTimeField label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  return onChange;
}

/** Android's dialog confirms by itself; the wheel on iOS waits for Done. */
function pick(shown: string) {
  act(() => picker().onValueChange({}, new Date(shown)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText(t('common.done')));
}

test("a date is picked within its limits, whatever the phone's zone", () => {
  const onChange = openPicker({ mode: 'date', value: '2027-03-02', min: '2027-03-01' });
  expect(picker()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-02T12:00Z'),
    minimumDate: new Date('2027-03-01T12:00Z'),
  });

  pick('2027-07-10T12:00Z');

  expect(onChange.mock.calls).toEqual([['2027-07-10']]);
  expect(wheel()).toBeNull();
});

test('a time just after midnight stays as it was shown', () => {
  const onChange = openPicker({ mode: 'time', value: '09:00' });
  pick('2027-07-10T00:30Z');
  expect(onChange.mock.calls).toEqual([['00:30']]);
});

test('dismissing the picker changes nothing', () => {
  const onChange = openPicker({ mode: 'date', value: '' });
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText(t('common.close')));
  expect([wheel(), onChange.mock.calls]).toEqual([null, []]);
});
