import fc from 'fast-check';
import { accessTable } from '../world/access/table';
import { type Operation, operationsOf } from '../world/operations';
import { mismatches } from '../world/schema';
import { type Answer, send } from '../world/send';
import { changed, changesTo, weightOf } from './requests';
import type { Target } from './target';
import { MARKUP } from './values';

const UNREAD = ['VALIDATION_FAILED', 'MALFORMED_REQUEST', 'NOT_AN_OBJECT', 'UNKNOWN_FIELD'];

function fateOf({ outcome }: Answer) {
  if (outcome === 'ok') return 'accepted';
  return UNREAD.includes(outcome) ? 'invalid' : 'refused';
}

function faultsIn({ status, outcome, body, text, headers }: Answer, { output }: Operation) {
  if (status >= 500) return [`answered ${status}`];
  if (headers['x-typed'] || Object.values(headers).join().includes(MARKUP)) {
    return ['put typed text in a header'];
  }
  if (headers['content-type']?.includes('html') && text.includes(MARKUP)) {
    return ['put typed markup in a page'];
  }
  return outcome === 'ok' && output ? mismatches(body, output) : [];
}

/** Changes each valid request of the access table in many ways, always starting from the same data. */
export async function sendGeneratedRequests(
  { server, world, clients, rewind }: Target,
  { atLeast, seed }: { atLeast: number; seed: number },
) {
  const table = accessTable(world);
  const operations = operationsOf(server.app);
  const totalWeight = operations.reduce((sum, operation) => sum + weightOf(operation), 0);
  const counts = { sent: 0, accepted: 0, refused: 0, invalid: 0 };
  const faults: string[] = [];

  for (const [index, operation] of operations.entries()) {
    const entry = table[operation.name];
    const numRuns = Math.ceil((atLeast * weightOf(operation)) / totalWeight);
    const options = { numRuns, seed: seed * operations.length + index, unbiased: true };
    for (const changes of fc.sample(changesTo(operation, world), options)) {
      const answer = await send(clients[entry.by[0]], operation, changed(entry, changes));
      counts.sent++;
      counts[fateOf(answer)]++;
      for (const fault of faultsIn(answer, operation)) {
        faults.push(`${operation.name} ${fault}: ${JSON.stringify(changes).slice(0, 400)}`);
      }
      if (operation.method !== 'get') await rewind();
    }
  }
  return { counts, faults };
}
