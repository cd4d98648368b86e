import { ok } from '../../support/client';
import { Deal } from '../model/deal';
import type { Person } from '../model/person';
import { openReportsOn, Report } from '../model/report';
import { Strike } from '../model/strike';
import { DAY } from '../model/time';
import { on, SOME_WORDS } from './command';

interface ListedStrike {
  id: string;
  subject: { id: string };
}

/** Rate limits are not modelled, so nobody goes beyond the one on reports. */
function mayHaveUsedUpReports(person: Person): boolean {
  const { world } = person;
  const filed = world.all(Report).filter(({ reporter }) => reporter === person);
  return filed.filter(({ filedAt }) => world.now - filedAt <= DAY).length >= 10;
}

export const REPORT_COMMANDS = {
  'file a report': on(Deal, 4, (deal, dice) => {
    const { provider, world } = deal;
    const reporter = provider && dice.percent(25) ? provider : dice.pick(deal.payers);
    if (mayHaveUsedUpReports(reporter)) return undefined;
    const about = dice.percent(85) ? 'money' : 'conduct';
    return {
      by: reporter,
      evenIfSuspended: true,
      path: '/reports',
      body: {
        subject: { kind: deal.kind, id: deal.id },
        reason: about === 'money' ? 'payment' : 'harassment',
        note: SOME_WORDS,
      },
      isAllowed:
        provider !== undefined &&
        world.now < deal.reportableUntil(about) &&
        !openReportsOn(deal).some((report) => report.reporter === reporter),
      apply: ({ id }) => world.add(new Report(deal, reporter), id),
    };
  }),

  'refund after a report': on(Report, 3, ({ id, deal }, dice) => {
    const payer = dice.pick(deal.payers);
    const amount = dice.upTo(deal.refundableTo(payer));
    return {
      by: 'operator',
      path: `/admin/cases/${id}/refund`,
      body: { payerId: payer.id, amount },
      isAllowed: amount > 0 && amount <= deal.refundableTo(payer),
      apply: () => deal.refund(payer, amount),
    };
  }),

  'resolve a report': on(Report, 5, (report) => ({
    by: 'operator',
    path: `/admin/cases/${report.id}/resolve`,
    body: { resolution: SOME_WORDS },
    isAllowed: report.isOpen,
    apply: () => (report.isOpen = false),
  })),

  'waive a strike': on(Strike, 2, (strike) => ({
    by: 'operator',
    path: '/admin/strikes/:id/waive',
    body: { reason: SOME_WORDS },
    async prepare(client) {
      const { items }: { items: ListedStrike[] } = await ok(
        client.get(`/admin/users/${strike.person.id}/strikes`, { limit: 100 }),
      );
      const listed = items.find(({ subject }) => subject.id === strike.subject.id);
      return { path: `/admin/strikes/${listed?.id}/waive` };
    },
    isAllowed: !strike.isWaived,
    apply: () => (strike.isWaived = true),
  })),
};
