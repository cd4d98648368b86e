import {
  DOCUMENT_TYPES,
  type DocumentStatus,
  IDENTITY_DOCUMENTS,
  standingFrom,
  stillToSend,
} from './documents';

const STATUSES: Record<string, DocumentStatus> = { A: 'approved', P: 'pending', R: 'rejected' };

/** One letter for each of ID front, ID back, selfie, driving licence and vehicle licence. */
const sent = (letters: string) =>
  DOCUMENT_TYPES.flatMap((type, index) => {
    const status = STATUSES[letters.charAt(index)];
    return status ? [{ type, status }] : [];
  });

it.each([
  ['-----', 'none', false, false],
  ['P----', 'pending', false, false],
  ['AA---', 'none', false, false],
  ['ARP--', 'rejected', false, false],
  ['AAPAA', 'pending', false, false],
  ['AAA--', 'verified', false, false],
  ['AAARA', 'verified', false, false],
  ['AAAA-', 'verified', true, false],
  ['AAAAA', 'verified', true, true],
])('reads %s as %s', (letters, verification, licenceVerified, driverVerified) => {
  expect(standingFrom(sent(letters))).toEqual({ verification, licenceVerified, driverVerified });
});

it('asks again only for what is missing or rejected', () => {
  expect(stillToSend(IDENTITY_DOCUMENTS, sent('PR-R-'))).toEqual(['national_id_back', 'selfie']);
});
