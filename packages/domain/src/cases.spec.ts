import { caseKindOf, REPORT_REASONS, reportableReasons } from './cases';
import { DAY, HOUR, later } from './durations';

const endedAt = new Date('2027-03-01T10:00:00Z');
const reasonsAfter = (wait: number, withheldUntil: Date | null = null) =>
  reportableReasons({ endedAt, withheldUntil }, later(endedAt, wait));

test('the reason decides the kind of case', () => {
  expect(caseKindOf('emergency')).toBe('sos');
  expect(caseKindOf('owner_no_show')).toBe('dispute');
  expect(caseKindOf('no_show')).toBe('report');
});

test('money can be reported for 48 hours, and conduct for 30 days', () => {
  expect(reasonsAfter(48 * HOUR - 1)).toEqual(REPORT_REASONS);
  expect(reasonsAfter(48 * HOUR)).toEqual(['unsafe_driving', 'harassment', 'other']);
  expect(reasonsAfter(30 * DAY)).toEqual([]);
});

test('completing a trip early or late does not change the time to report it', () => {
  expect(reasonsAfter(60 * HOUR, later(endedAt, 70 * HOUR))).toContain('no_show');
  expect(reasonsAfter(36 * HOUR, later(endedAt, 36 * HOUR))).not.toContain('no_show');
});
