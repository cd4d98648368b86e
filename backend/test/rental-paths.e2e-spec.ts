import { DAY, HOUR } from '@intercity/domain/durations';
import { rulingsOn } from '@intercity/domain/rental-rulings';
import { RENTAL_TRANSITIONS } from '@intercity/domain/rentals';
import { ok } from './support/client';
import {
  COMPLAINT,
  inspect,
  openDisputes,
  passUntil,
  requestedRental,
  ruling,
} from './support/rentals';
import { useTestServer } from './support/test-server';

const server = useTestServer();

type Deal = Awaited<ReturnType<typeof requestedRental>>;

const post =
  (role: 'owner' | 'renter', route: string, bodyOf: (deal: Deal) => object = () => ({})) =>
  (deal: Deal) =>
    ok(deal[role].post(`${deal.path}/${route}`, bodyOf(deal)));
const record = ({ rental }: Deal) => ({ inspectionId: (rental.return ?? rental.handover).id });

const STEPS: Record<string, (deal: Deal) => Promise<unknown>> = {
  request: async () => undefined,
  accept: post('owner', 'accept'),
  decline: post('owner', 'decline'),
  cancel: post('renter', 'cancel'),
  ownerCancels: post('owner', 'cancel'),
  meet: ({ rental }) => passUntil(server, rental.pickupAt, HOUR),
  noShow: post('owner', 'no-show', () => COMPLAINT),
  handOver: ({ owner, rental }) => inspect(owner, rental.id, 'handover'),
  takeBack: ({ owner, rental }) => inspect(owner, rental.id, 'return'),
  confirm: post('renter', 'inspection/confirm', record),
  dispute: post('renter', 'inspection/dispute', (deal) => ({ ...record(deal), ...COMPLAINT })),
  extend: post('renter', 'extension', () => ({ endDate: server.clock.date(6) })),
  grant: post('owner', 'extension/accept', ({ rental }) => ({ extensionId: rental.extension.id })),
  claim: post('owner', 'claim', () => ({ fuel: 300 })),
  pay: post('renter', 'claim/accept'),
  contest: post('renter', 'claim/dispute', () => COMPLAINT),
  release: post('owner', 'release-deposit'),
};

const OUT = 'accept meet handOver confirm';
const BACK = `${OUT} takeBack confirm`;

// What the two sides do before falling silent, and the case that their silence leaves, if any.
const PATHS: [steps: string, dispute: string | null][] = [
  ['request', null],
  ['decline', null],
  ['cancel', null],
  ['accept', 'no_handover'],
  ['accept extend', 'no_handover'],
  ['accept extend ownerCancels', null],
  ['accept extend grant meet cancel', null],
  ['accept meet noShow', 'renter_no_show'],
  ['accept meet noShow cancel', null],
  ['accept meet noShow handOver confirm', 'overdue'],
  ['accept meet handOver', 'no_handover'],
  ['accept meet handOver dispute', 'handover_disputed'],
  [OUT, 'overdue'],
  [`${OUT} extend`, 'overdue'],
  [`${OUT} extend grant takeBack`, null],
  [`${OUT} takeBack dispute`, 'return_disputed'],
  [BACK, null],
  [`${BACK} release`, null],
  [`${BACK} claim`, 'claim_unanswered'],
  [`${BACK} claim pay`, null],
  [`${BACK} claim contest`, 'claim_disputed'],
  [`${BACK} claim contest pay`, null],
];

test.each(PATHS)('%s, then silence, leaves nothing held or the case %s', async (steps, dispute) => {
  const deal = await requestedRental(server, { deposit: 2000 });
  const { id } = deal.rental;
  for (const step of steps.split(' ')) await STEPS[step]!({ ...deal, rental: await deal.latest() });
  await server.pass(10 * DAY);
  expect(await openDisputes(server, id)).toEqual(dispute ? [dispute] : []);

  if (dispute) {
    const [first] = rulingsOn(await deal.latest());
    await ok(ruling(await server.operator(), id, { ruling: first, amount: 10_000 }));
  }
  await server.pass(2 * DAY);
  expect(await openDisputes(server, id)).toEqual([]);
  expect((await deal.renter.wallet()).held).toBe(0);
  expect(await server.db.rows('SELECT FROM car_reservations')).toEqual([]);
});

test('those paths take every step of the status table', async () => {
  const taken = await server.db.rows(
    `SELECT DISTINCT lag(status) OVER (PARTITION BY "subjectId" ORDER BY id) || ' ' || status AS step
     FROM status_changes WHERE status = ANY($1)`,
    [Object.keys(RENTAL_TRANSITIONS)],
  );
  const table = Object.entries(RENTAL_TRANSITIONS).flatMap(([from, next]) =>
    next.map((to) => ({ step: `${from} ${to}` })),
  );
  expect(taken).toEqual(expect.arrayContaining(table));
});
