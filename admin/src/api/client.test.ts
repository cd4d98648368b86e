import { ApiError } from '@intercity/api-client';
import { api, send } from './client';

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
