import { ApiError } from '@intercity/api-client';
import { clearAccountStores } from '../storage/accountStore';
import { api } from './client';
import { command } from './commands';
import { noteSeen } from './unanswered';

const book = () => command('bookSeats')({ body: { tripId: 'trip', seats: 1 } });
const DAYS = { id: 'car', body: { startDate: '2027-03-01', endDate: '2027-03-02' } };

let performed: string[];
let losesAnswer: boolean;

beforeEach(() => {
  clearAccountStores();
  performed = [];
  const answers = new Map();
  jest.spyOn(api, 'call').mockImplementation(async (name, { id }, { idempotencyKey }) => {
    if (!answers.has(idempotencyKey)) {
      performed.push(name);
      answers.set(idempotencyKey, { id: id ?? `record ${performed.length}` });
    }
    if (losesAnswer) throw new ApiError(undefined);
    return answers.get(idempotencyKey);
  });
});

async function loseAnswerTo(send: () => Promise<unknown>) {
  losesAnswer = true;
  await expect(send()).rejects.toBeInstanceOf(ApiError);
  losesAnswer = false;
}

test('trying again after a lost answer pays once, whatever else was opened meanwhile', async () => {
  await loseAnswerTo(book);
  noteSeen({ id: 'trip' });
  await loseAnswerTo(book);

  expect(await book()).toEqual({ id: 'record 1' });
  expect(performed).toEqual(['bookSeats']);
});

test('a booking whose answer was lost can be cancelled and made again', async () => {
  await loseAnswerTo(book);
  await command('cancelBooking')({ id: 'record 1' });

  expect(await book()).toEqual({ id: 'record 3' });
});

test('a change whose answer was lost can be undone and made again', async () => {
  await loseAnswerTo(() => command('blockCarDays')(DAYS));
  await command('unblockCarDays')(DAYS);
  await command('blockCarDays')(DAYS);

  expect(performed).toEqual(['blockCarDays', 'unblockCarDays', 'blockCarDays']);
});
