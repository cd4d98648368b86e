import { inLanguage } from '.';
import { transactionText } from './records';

test.each([
  ['hold', 'Held for a rental deposit'],
  ['payment', 'Paid for a rental claim'],
  ['earning', 'Compensation for a rental claim'],
])('a deposit’s %s reads “%s”', (type, text) => {
  expect(inLanguage('en', () => transactionText({ type, purpose: 'deposit' }))).toBe(text);
});
