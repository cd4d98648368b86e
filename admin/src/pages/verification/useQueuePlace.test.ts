import { act, renderHook } from '@testing-library/react';
import { useQueuePlace } from './useQueuePlace';

function placeIn(ids: string) {
  const { result, rerender } = renderHook(
    (queue) => useQueuePlace([...queue].map((id) => ({ id }))),
    { initialProps: ids },
  );
  return { place: () => result.current, becomes: rerender };
}

test('a decision moves on to whoever took that place, past those who were skipped', () => {
  const { place, becomes } = placeIn('abc');
  act(() => place().step(1));
  act(() => place().moveOnWhenCleared());
  becomes('ac');
  expect(place().current).toEqual({ id: 'c' });
});

test("a colleague's decision shows nobody until the operator moves on", () => {
  const { place, becomes } = placeIn('abc');
  becomes('bc');
  expect(place().current).toBeUndefined();
  act(() => place().step(1));
  expect(place().current).toEqual({ id: 'b' });
});

test('the first person to join an empty queue is shown', () => {
  const { place, becomes } = placeIn('a');
  becomes('');
  becomes('d');
  expect(place().current).toEqual({ id: 'd' });
});
