import { act, render, screen } from '@testing-library/react-native';
import { showToast, Toasts } from './Toasts';

jest.mock('./Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

test('a toast that comes just as the last one leaves is shown', () => {
  render(<Toasts />);
  for (let wait = 3000; wait <= 3500; wait += 10) {
    act(() => showToast('Copied'));
    act(() => jest.advanceTimersByTime(wait));

    act(() => showToast('Revoked'));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('Revoked')).toBeVisible();
  }
});
