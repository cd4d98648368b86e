import { DEFAULT_TERMS } from '@intercity/domain/rental-terms';
import { printAsync } from 'expo-print';
import { printPage } from '../../../device/printPage';
import { currentLanguage } from '../../../i18n';
import { summaryPage } from './summaryPage';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const rental = {
  id: 'r1',
  status: 'confirmed',
  renter: { name: 'Mona <3' },
  owner: { name: 'Hassan & Sons' },
  car: { model: 'Kia Cerato', year: 2021, cityPlaceId: 'cairo' },
  terms: { ...DEFAULT_TERMS, dailyRate: 1000 },
  startDate: '2027-10-27',
  endDate: '2027-10-29',
  pickupAt: '2027-10-27T09:00:00.000+03:00',
  returnAt: '2027-10-29T21:00:00.000+02:00',
  days: 3,
  amount: 300_000,
};

test('the summary is in both languages, and leaves the app in its own', () => {
  const page = summaryPage({ rental }, []);
  for (const text of ['Cairo<', 'القاهرة', '3 days × EGP\u00A01,000', '3,000\u00A0ج.م']) {
    expect(page).toContain(text);
  }
  expect(currentLanguage()).toBe('ar');
});

test('what people typed is printed as text', () => {
  expect(summaryPage({ rental }, [])).toMatch(/Mona &#60;3.*Hassan &#38; Sons/s);
});

test.each([
  ['renter', 50_000, 'Total paid</dt><dd>EGP\u00A02,500'],
  ['owner', 50_000, 'You earned</dt><dd>EGP\u00A02,200'],
  ['owner', 300_000, 'Net cost to you</dt><dd>EGP\u00A0300'],
])('the %s’s receipt counts a later refund of %d', (role, laterRefund, total) => {
  const returned = { ...rental, status: 'returned', endedAt: rental.returnAt, paid: rental.amount };
  const page = summaryPage({ rental: returned, role, laterRefund }, []);
  expect(page).toContain('Refund decided by our team');
  expect(page).toContain(total);
});

test('closing the print dialog is no failure, but a printer fault is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printPage('<p>');
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage('<p>')).rejects.toThrow('No printer');
});
