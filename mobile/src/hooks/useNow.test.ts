import { SECOND } from '@intercity/domain/durations';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './useNow';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T08:59:58Z') }));
afterEach(() => jest.useRealTimers());

test('it notices the turn of the minute at once', () => {
  const { result } = renderHook(() => useNow());
  act(() => jest.advanceTimersByTime(3 * SECOND));
  expect(result.current.getUTCHours()).toBe(9);
});

test('it is right as soon as the phone is unlocked', () => {
  const { result } = renderHook(() => useNow());
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-03-01T15:00:00Z'));
  act(() => focusManager.setFocused(true));
  expect(result.current.getUTCHours()).toBe(15);
});
