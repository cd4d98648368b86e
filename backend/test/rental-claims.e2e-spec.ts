import { DAY, HOUR } from '@intercity/domain/durations';
import { ok, refused } from './support/client';
import {
  activeRental,
  COMPLAINT,
  daysAhead,
  inspect,
  openDisputes,
  returnedRental,
  ruling,
  uploadEvidence,
} from './support/rentals';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const TERMS = { deposit: 2000, dailyKm: 100, extraKmRate: 5 };
const DENT = { damage: 1500, note: 'A dent in the rear door.' };

test('a refund after payment is listed for both sides, and lowers what the car earned', async () => {
  const { owner, renter, rental } = await returnedRental(server);
  const report = {
    subject: { kind: 'rental', id: rental.id },
    reason: 'other',
    note: COMPLAINT.note,
  };
  const { id } = await ok(renter.post('/reports', report));
  const operator = await server.operator();
  await ok(operator.post(`/admin/cases/${id}/refund`, { payerId: renter.id, amount: 20_000 }));

  for (const side of [renter, owner]) {
    const { items } = await ok(side.get('/wallet/transactions', { purpose: 'operator_refund' }));
    expect(items).toMatchObject([{ refId: rental.id, amount: 20_000 }]);
  }
  expect((await ok(owner.get('/me/car-earnings'))).items[0].earned).toBe(250_000);
});

describe('claims', () => {
  test('late days and kilometres are worked out, and an accepted claim goes beyond the deposit', async () => {
    const { owner, renter, path } = await returnedRental(server, TERMS, {
      lateBy: 3 * HOUR,
      km: 500,
    });
    const choices = { forLateDays: true, forExtraKm: true, fuel: 200, ...DENT };
    expect((await ok(owner.post(`${path}/claim`, choices))).claim).toMatchObject({
      lateDays: 1,
      extraKm: 100,
      amount: 320_000,
    });
    await refused(owner.post(`${path}/claim`, choices));

    await ok(renter.post(`${path}/claim/accept`));
    await refused(renter.post(`${path}/claim/accept`));
    expect(await renter.wallet()).toEqual({ balance: 380_000, held: 0 });
    expect((await owner.wallet()).balance).toBe(590_000);
    expect((await ok(owner.get('/me/car-earnings'))).items[0].earned).toBe(590_000);
  });

  test('an empty, unexplained or late claim is refused', async () => {
    const { owner, path } = await returnedRental(server, TERMS, { lateBy: 2 * HOUR, km: 300 });
    const codeOf = async (claim: object) =>
      (await refused(owner.post(`${path}/claim`, claim))).code;
    expect(await codeOf({ forLateDays: true, forExtraKm: true })).toBe('CLAIM_IS_EMPTY');
    expect(await codeOf({ damage: 500 })).toBe('DAMAGE_NOT_DESCRIBED');
    server.clock.advance(48 * HOUR);
    expect(await codeOf(DENT)).toBe('WRONG_STATUS');
  });

  test('a disputed claim keeps the deposit held, and damage is awarded from it alone', async () => {
    const { owner, renter, rental, path } = await returnedRental(server, TERMS);
    await ok(owner.post(`${path}/claim`, { ...DENT, damage: 9000 }));
    expect((await refused(renter.post(`${path}/claim/accept`))).code).toBe('INSUFFICIENT_BALANCE');
    await ok(renter.post(`${path}/claim/dispute`, COMPLAINT));
    await server.pass(5 * DAY);
    expect(await openDisputes(server, rental.id)).toEqual(['claim_disputed']);
    expect((await renter.wallet()).held).toBe(200_000);

    const operator = await server.operator();
    const award = (amount: number) => ruling(operator, rental.id, { ruling: 'award', amount });
    expect((await refused(award(200_001))).code).toBe('AMOUNT_OUT_OF_RANGE');
    expect((await ok(award(80_000))).claim).toMatchObject({ status: 'ruled', paid: 80_000 });
    expect(await renter.wallet()).toEqual({ balance: 620_000, held: 0 });
  });

  test('silence goes to an operator, who can charge kilometres as far as the balance goes', async () => {
    const { owner, renter, rental, path } = await returnedRental(server, TERMS, { km: 2300 });
    await ok(owner.post(`${path}/claim`, { forExtraKm: true }));
    await server.pass(48 * HOUR);
    expect(await openDisputes(server, rental.id)).toEqual(['claim_unanswered']);

    const decision = { ruling: 'award', amount: 1_000_000 };
    expect((await ok(ruling(await server.operator(), rental.id, decision))).claim.paid).toBe(
      700_000,
    );
    expect(await renter.wallet()).toEqual({ balance: 0, held: 0 });
  });

  test('an owner who withdraws a disputed claim releases the deposit and closes the case', async () => {
    const { owner, renter, rental, path } = await returnedRental(server, TERMS);
    await ok(owner.post(`${path}/claim`, DENT));
    await ok(renter.post(`${path}/claim/dispute`, COMPLAINT));
    await refused(renter.post(`${path}/release-deposit`));
    await ok(owner.post(`${path}/release-deposit`));
    expect(await renter.wallet()).toEqual({ balance: 700_000, held: 0 });
    expect(await openDisputes(server, rental.id)).toEqual([]);
  });
});

describe('accounts', () => {
  test('a suspension refunds what is upcoming, and lets a car that is out come back', async () => {
    const { owner, renter, car, rental, path } = await activeRental(server);
    const next = await server.person({ pounds: 1000 });
    const { id } = await ok(next.post('/rentals', { carId: car.id, ...daysAhead(server, 5, 5) }));
    await ok(owner.post(`/rentals/${id}/accept`));

    const operator = await server.operator();
    await ok(operator.post(`/admin/users/${owner.id}/suspend`, { reason: 'Expired papers' }));
    expect(await next.wallet()).toEqual({ balance: 100_000, held: 0 });
    expect((await next.notices()).at(-1)).toBe('rental_called_off');
    const record = await inspect(owner, rental.id, 'return');
    expect((await ok(renter.post(`${path}/inspection/confirm`, record))).status).toBe('returned');
  });

  test('deletion waits for the claim, then leaves the other side a history with nothing personal', async () => {
    const personal = { plate: 'س ط ر 1234', handoverAddress: '9 Road 233, Maadi' };
    const { owner, renter, rental, path, latest } = await returnedRental(server, personal);
    for (const party of [owner, renter]) {
      expect((await refused(party.delete('/me'))).code).toBe('RENTAL_STILL_OPEN');
    }
    await ok(
      owner.post(`${path}/claim`, { ...DENT, photoUrls: [await uploadEvidence(owner, rental.id)] }),
    );
    const photoUrls = [await uploadEvidence(renter, rental.id)];
    await ok(renter.post(`${path}/claim/dispute`, { ...COMPLAINT, photoUrls }));
    await ok(renter.post(`${path}/claim/accept`));

    await ok(owner.delete(`/me?giveUp=${(await owner.wallet()).balance}`));
    expect(await latest()).toMatchObject({
      car: { plate: null, handoverAddress: null },
      handover: { photoUrls: [], odometer: 50_000 },
      return: { photoUrls: rental.return.photoUrls },
      claim: { photoUrls: [], note: '', paid: 150_000 },
      complaints: [{ by: 'renter', note: '', photoUrls }],
      owner: { isDeleted: true },
    });
  });
});
