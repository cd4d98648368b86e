import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { DateTimeField } from './DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('../Icon', () => ({ Icon: () => null }));

const picker = () => screen.UNSAFE_queryByType('DateTimePicker');

function openPicker(props: object) {
  const onChange = jest.fn();
  render(<DateTimeField label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  return onChange;
}

/** Android's dialog confirms by itself; the wheel on iOS waits for Done. */
function pick(shown: string) {
  fireEvent(picker(), 'valueChange', {}, new Date(shown));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText(t('common.done')));
}

test("a date is picked within its limits, whatever the phone's zone", () => {
  const onChange = openPicker({ mode: 'date', value: '2027-03-02', min: '2027-03-01' });
  expect(picker().props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-02T12:00Z'),
    minimumDate: new Date('2027-03-01T12:00Z'),
  });

  pick('2027-07-10T12:00Z');

  expect(onChange.mock.calls).toEqual([['2027-07-10']]);
  expect(picker()).toBeNull();
});

test('a time just after midnight stays as it was shown', () => {
  const onChange = openPicker({ mode: 'time', value: '09:00' });
  pick('2027-07-10T00:30Z');
  expect(onChange.mock.calls).toEqual([['00:30']]);
});

test('dismissing the picker changes nothing', () => {
  const onChange = openPicker({ mode: 'date', value: '' });
  fireEvent(picker(), 'dismiss');
  expect([picker(), onChange.mock.calls]).toEqual([null, []]);
});
