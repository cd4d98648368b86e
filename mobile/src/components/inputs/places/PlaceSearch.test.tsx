import { fireEvent, render, screen } from '@testing-library/react-native';
import { t } from '../../../i18n';
import { PlaceSearch } from './PlaceSearch';

jest.mock('../../Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

const type = (text: string) =>
  fireEvent.changeText(screen.getByLabelText(t('search.picker.city')), text);

test('only the places that match can be reached, with their names as typed', () => {
  const onChoose = jest.fn();
  render(<PlaceSearch onChoose={onChoose} />);

  type('giza');
  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText(/Giza/)).toBeTruthy();
  expect(onChoose.mock.calls).toEqual([['giza']]);
});

test('someone who cannot spell a city can browse to it', () => {
  render(<PlaceSearch onChoose={jest.fn()} />);
  expect(screen.queryByLabelText('أسيوط')).toBeNull();

  fireEvent.press(screen.getByLabelText(t('search.more')));

  expect(screen.getByLabelText('أسيوط')).toBeTruthy();
});
