import { newestCopy } from './newestCopy';

const own = (dataUpdatedAt, status?) => ({ dataUpdatedAt, data: status && { id: 'a', status } });
const list = (dataUpdatedAt, ...items) => ({ dataUpdatedAt, data: { pages: [{ items }] } });

test('a record that was never opened comes from its list', () => {
  const listed = { id: 'a', status: 'pending' };
  expect(newestCopy('a', own(0), [list(1, { id: 'b' }, listed)])).toBe(listed);
});

test('the last answer that holds the record wins', () => {
  const upcoming = list(2, { id: 'a', status: 'accepted' });
  const past = list(3, { id: 'a', status: 'completed' });
  expect(newestCopy('a', own(1, 'pending'), [upcoming, past, list(4)]).status).toBe('completed');
  expect(newestCopy('a', own(3, 'cancelled'), [upcoming]).status).toBe('cancelled');
});
