import { ApiError } from '@intercity/api-client';
import { api, send } from './client';
import { queryClient } from './queryClient';

test('a refund keeps its key until it succeeds, and the next one gets another', async () => {
  const call = jest
    .spyOn(api, 'call')
    .mockRejectedValueOnce(new ApiError(undefined))
    .mockResolvedValue({});
  const refund = () => send('refundCase', { id: 'case', body: { payerId: 'payer', amount: 100 } });
  await expect(refund()).rejects.toBeInstanceOf(ApiError);
  await refund();
  await refund();
  const [lost, retried, next] = call.mock.calls.map(([, , { idempotencyKey }]) => idempotencyKey);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});

test('a suspension whose answer was lost can be lifted and made again', async () => {
  const call = jest
    .spyOn(api, 'call')
    .mockClear()
    .mockRejectedValueOnce(new ApiError(undefined))
    .mockResolvedValue({});
  const suspend = () => send('suspendUser', { id: 'user', body: { reason: 'Fraud' } });
  await expect(suspend()).rejects.toBeInstanceOf(ApiError);
  await send('restoreUser', { id: 'user' });
  await suspend();
  const [lost, , again] = call.mock.calls.map(([, , { idempotencyKey }]) => idempotencyKey);
  expect(again).not.toBe(lost);
});

test('a lost answer reloads the page, since the command may have worked', async () => {
  jest.spyOn(api, 'call').mockRejectedValueOnce(new ApiError(undefined));
  const reload = jest.spyOn(queryClient, 'invalidateQueries');
  await expect(send('restoreUser', { id: 'user' })).rejects.toBeInstanceOf(ApiError);
  expect(reload).toHaveBeenCalledTimes(1);
});
