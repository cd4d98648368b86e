import { DAY, HOUR } from '@intercity/domain/durations';
import { CasesService } from '../src/cases/cases.service';
import { ok, refused } from './support/client';
import { acceptedJob, someServiceRequest } from './support/services';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
const newDriver = () => server.person({ verified: 'driver' });

async function requestWithOffers(prices, pounds = 1000) {
  const requester = await server.person({ pounds });
  const { id } = await ok(requester.post('/service-requests', someServiceRequest(server)));
  const path = `/service-requests/${id}`;
  const offers = [];
  for (const price of prices) {
    const driver = await newDriver();
    offers.push({ driver, ...(await ok(driver.post(`${path}/offers`, { price, message: 'Hi' }))) });
  }
  return { requester, id, path, offers };
}

test.each([
  ['destPlaceId', 'cairo', 'SAME_CITY'],
  ['date', '2027-03-01', 'SERVICE_DATE_TOO_SOON'],
  ['budget', '12.5', 'NOT_A_WHOLE_NUMBER'],
  ['description', '  ', 'REQUIRED'],
])('a request with %s %p is refused', async (field, value, code) => {
  const requester = await server.person();
  const asked = { ...someServiceRequest(server), [field]: value };
  const { fields } = await refused(requester.post('/service-requests', asked));
  expect(fields[field].code).toBe(code);
});

test('only verified drivers see open requests, soonest first, and offer once', async () => {
  const [requester, driver, stranger] = [
    await newDriver(),
    await newDriver(),
    await server.person(),
  ];
  const ask = (days) => ok(requester.post('/service-requests', someServiceRequest(server, days)));
  const [last, first] = [await ask(2), await ask(1)];

  const page = await ok(driver.get('/service-requests', { limit: 1 }));
  const next = await ok(driver.get('/service-requests', { cursor: page.nextCursor }));
  expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([first.id, last.id]);

  const offerBy = (person) => person.post(`/service-requests/${first.id}/offers`, { price: 500 });
  expect((await refused(stranger.get('/service-requests'))).code).toBe('DRIVER_NOT_VERIFIED');
  expect((await refused(offerBy(stranger))).code).toBe('DRIVER_NOT_VERIFIED');
  expect((await refused(offerBy(requester))).code).toBe('OWN_SERVICE_REQUEST');
  const offer = await ok(offerBy(driver));
  expect((await refused(offerBy(driver))).code).toBe('OFFER_ALREADY_SENT');

  await ok(driver.post(`/offers/${offer.id}/withdraw`));
  expect((await refused(requester.post(`/offers/${offer.id}/accept`))).code).toBe('WRONG_STATUS');
  await ok(offerBy(driver));
  expect((await ok(driver.get('/me/offers'))).items).toMatchObject([
    { status: 'sent', request: { id: first.id, date: first.date, offerCount: 1 } },
    { status: 'rejected' },
  ]);
});

test('accepting holds the price and rejects the others; done pays less the fee', async () => {
  const { requester, path, offers } = await requestWithOffers([500, 700, 2000]);
  const [chosen, other, dear] = offers;
  const tooDear = await refused(requester.post(`/offers/${dear.id}/accept`));
  expect(tooDear.code).toBe('INSUFFICIENT_BALANCE');

  await ok(requester.post(`/offers/${chosen.id}/accept`));
  expect(await requester.wallet()).toEqual({ balance: 50_000, held: 50_000 });
  expect(await other.driver.notices()).toEqual(['offer_rejected']);
  expect(await ok(other.driver.get(path))).toMatchObject({ job: null, agreedPrice: null });
  expect((await refused(chosen.driver.post(`${path}/complete`))).status).toBe(404);

  expect(await ok(requester.post(`${path}/complete`))).toMatchObject({ status: 'done' });
  await refused(requester.post(`${path}/complete`));
  expect(await chosen.driver.wallet()).toEqual({ balance: 45_000, held: 0 });
  expect((await ok(requester.get('/me/service-requests'))).items[0].agreedPrice).toBe(500);
});

test.each([
  ['requester', 2, 100_000, 0],
  ['requester', 1, 75_000, 22_500],
  ['driver', 1, 100_000, 0],
])('the %s cancels a job %d days ahead', async (party, daysAhead, kept, earned) => {
  const job = await acceptedJob(server, daysAhead);
  const unseen = await refused(job[party].post(`${job.path}/cancel`, { expectedRefund: 100 }));
  expect(unseen.details).toEqual({ refund: kept - 50_000 });

  await ok(job[party].post(`${job.path}/cancel`));
  expect(await job.requester.wallet()).toEqual({ balance: kept, held: 0 });
  expect(await job.driver.wallet()).toEqual({ balance: earned, held: 0 });
});

test('a delivered job is paid after 48 hours, unless a report is open', async () => {
  const [quiet, reported] = [await acceptedJob(server, 1), await acceptedJob(server, 1)];
  await server.pass(DAY);
  for (const { driver, path } of [quiet, reported]) await ok(driver.post(`${path}/deliver`));
  const cancelling = await refused(quiet.requester.post(`${quiet.path}/cancel`));
  expect(cancelling.code).toBe('JOB_ALREADY_DELIVERED');
  const cases = server.app.get(CasesService);
  const subject = { kind: 'service_request', id: reported.id } as const;
  const report = await cases.open({ reason: 'other', subject, reporterId: reported.requester.id });

  await server.pass(48 * HOUR);
  expect(await quiet.driver.wallet()).toEqual({ balance: 45_000, held: 0 });
  expect(await reported.requester.wallet()).toEqual({ balance: 50_000, held: 50_000 });

  await cases.resolve(report);
  await server.pass();
  expect(await reported.driver.wallet()).toEqual({ balance: 45_000, held: 0 });
});

test('silence expires a request, and refunds a job 72 hours after its date', async () => {
  const { requester, path, offers } = await requestWithOffers([500]);
  const job = await acceptedJob(server, 3);

  server.clock.advance(4 * DAY);
  const accepting = await refused(requester.post(`/offers/${offers[0].id}/accept`));
  expect(accepting.code).toBe('SERVICE_REQUEST_CLOSED');
  await server.pass(2 * DAY);
  expect(await ok(requester.get(path))).toMatchObject({ status: 'cancelled' });
  expect((await job.requester.wallet()).held).toBe(50_000);

  server.clock.advance(DAY);
  await refused(job.driver.post(`${job.path}/deliver`));
  await server.pass();
  expect(await job.requester.wallet()).toEqual({ balance: 100_000, held: 0 });
});

describeOnPostgres('at the same moment', () => {
  test('accepting several offers holds one price', async () => {
    const { requester, offers } = await requestWithOffers([100, 100, 100, 100]);
    const answers = await Promise.all(
      offers.map(({ id }) => requester.post(`/offers/${id}/accept`)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await requester.wallet()).toEqual({ balance: 90_000, held: 10_000 });
  });
});
