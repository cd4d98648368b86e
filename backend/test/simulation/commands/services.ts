import { Job, Offer } from '../model/job';
import { peopleIn, Person } from '../model/person';
import { dateText } from '../model/time';
import { on, shown, SOME_WORDS } from './command';

const A_JOB = {
  originPlaceId: 'cairo',
  destPlaceId: 'tanta',
  description: SOME_WORDS,
  budget: 600,
};

export const SERVICE_COMMANDS = {
  'request a service': on(Person, 5, (requester, dice) => {
    const { world } = requester;
    const day = world.today + dice.pick([0, 1, 1, 1, 2, 3]);
    return {
      by: requester,
      path: '/service-requests',
      body: { ...A_JOB, date: dateText(day) },
      isAllowed: day > world.today,
      apply: ({ id }) => world.add(new Job(requester, day), id),
    };
  }),

  'send an offer': on(Job, 20, (job, dice) => {
    const driver = dice.pick(peopleIn(job.world));
    const price = dice.between(20, 1500);
    const hasOffered = job.offers.some((one) => one.driver === driver && one.status === 'sent');
    return {
      by: driver,
      path: `/service-requests/${job.id}/offers`,
      body: { price, message: SOME_WORDS },
      isAllowed: job.takesOffers && driver.isDriver && driver !== job.customer && !hasOffered,
      apply: ({ id }) => job.world.add(new Offer(job, driver, price), id),
    };
  }),

  'withdraw an offer': on(Offer, 2, (offer) => ({
    by: offer.driver,
    path: `/offers/${offer.id}/withdraw`,
    isAllowed: offer.status === 'sent',
    apply: () => offer.reject(),
  })),

  'accept an offer': on(Offer, 14, (offer) => {
    const { job, status, price } = offer;
    return {
      by: job.customer,
      path: `/offers/${offer.id}/accept`,
      isAllowed: status === 'sent' && job.takesOffers && price * 100 <= job.customer.balance,
      apply: () => job.accept(offer),
    };
  }),

  'mark a job delivered': on(Job, 6, (job) => {
    const { provider, world } = job;
    if (!provider) return undefined;
    return {
      by: provider,
      path: `/service-requests/${job.id}/deliver`,
      isAllowed: job.isActive && !job.deliveredAt && world.now >= job.startsAt,
      apply: () => (job.deliveredAt = world.now),
    };
  }),

  'mark a job done': on(Job, 1, (job) => ({
    by: job.customer,
    evenIfSuspended: true,
    path: `/service-requests/${job.id}/complete`,
    isAllowed: job.isActive,
    apply: () => job.end('done', job.amount),
  })),

  'cancel a service': on(Job, 2, (job, dice) => {
    if (job.status === 'open' && dice.percent(70)) return undefined;
    const by = dice.percent(70) ? job.customer : (job.provider ?? job.customer);
    const charge = job.chargeForCancellingBy(by);
    const refund = shown(job.amount - charge, dice);
    return {
      by,
      path: `/service-requests/${job.id}/cancel`,
      body: { expectedRefund: refund.figure },
      isAllowed: job.status === 'open' || (job.isActive && !job.deliveredAt && refund.isRight),
      apply: () => job.end('cancelled', charge),
    };
  }),
};
