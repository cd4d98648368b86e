import { somePhoto } from '../../support/photos';
import { Rental } from '../model/rental';
import { HOUR } from '../model/time';
import { type Move, on, SOME_WORDS } from './command';

const isReturnFinal = (rental: Rental): boolean =>
  rental.stage === 'return' && rental.inspection !== undefined && rental.isDue;

/** The other side's answer to the latest record, which may have been settled since. */
function answerTo(rental: Rental, answer: string, words: object): Omit<Move, 'apply'> | undefined {
  const latest = rental.inspections.return ?? rental.inspections.handover;
  if (!latest) return undefined;
  return {
    by: rental.sides.find((side) => side !== latest.by)!,
    evenIfSuspended: true,
    path: `/rentals/${rental.id}/inspection/${answer}`,
    body: { inspectionId: latest.id, ...words },
    isAllowed: latest === rental.inspection,
  };
}

const record = (stage: Rental['stage']) =>
  on(Rental, 16, (rental, dice) => {
    const plannedAt = stage === 'handover' ? rental.pickupAt : rental.returnAt;
    if (plannedAt - rental.world.now > 4 * HOUR && dice.percent(80)) return undefined;
    if (rental.inspection && dice.percent(80)) return undefined;
    const by = dice.pick(rental.sides);
    const before = stage === 'return' ? (rental.inspections.handover?.odometer ?? 0) : 0;
    const odometer = Math.max(before, 50_000) + dice.between(-20, 700);
    const body = { stage, odometer, fuelPercent: 75, licenceSeen: true };
    return {
      by,
      evenIfSuspended: true,
      path: `/rentals/${rental.id}/inspection`,
      body,
      async prepare(client) {
        const photo = await client.upload(`/rentals/${rental.id}/photos`, await somePhoto());
        return { body: { ...body, photoUrls: photo.ok ? [photo.body.fileUrl] : [] } };
      },
      isAllowed:
        rental.isUnderWay &&
        rental.stage === stage &&
        rental.world.now >= rental.handoverOpensAt &&
        (rental.inspection?.by ?? by) === by &&
        !isReturnFinal(rental) &&
        odometer >= before,
      apply: (answer) => rental.inspect(answer[stage].id, by, odometer),
    };
  });

export const HANDOVER_COMMANDS = {
  'record a handover': record('handover'),
  'record a return': record('return'),

  'confirm a record': on(Rental, 9, (rental) => {
    const answer = answerTo(rental, 'confirm', { licenceSeen: true });
    return answer && { ...answer, apply: () => rental.changeHands() };
  }),

  'dispute a record': on(Rental, 5, (rental) => {
    const { inspection, stage } = rental;
    const answer = answerTo(rental, 'dispute', { note: SOME_WORDS });
    if (!answer) return undefined;
    return {
      ...answer,
      isAllowed: answer.isAllowed && !inspection?.isDisputed && !isReturnFinal(rental),
      apply() {
        inspection!.isDisputed = true;
        rental.disputes.add(stage);
      },
    };
  }),

  'report a no-show': on(Rental, 14, (rental, dice) => {
    const by = dice.pick(rental.sides);
    const dispute = `no-show reported by ${by.label}`;
    return {
      by,
      evenIfSuspended: true,
      path: `/rentals/${rental.id}/no-show`,
      body: { note: SOME_WORDS },
      isAllowed:
        rental.awaitsHandover &&
        rental.world.now >= rental.noShowFrom &&
        !rental.disputes.has(dispute),
      apply: () => rental.disputes.add(dispute),
    };
  }),
};
