import type { CallOptions, UploadedFile } from '@intercity/api-client';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { usePhotoUploads } from './usePhotoUploads';

jest.mock('../../../storage/randomId', () => {
  let made = 0;
  return { randomId: () => String(++made) };
});

interface Request extends CallOptions {
  resolve(file: UploadedFile): void;
  reject(error: Error): void;
}

async function startUploading(uris: string[]) {
  const requests: Request[] = [];
  const arrived: string[] = [];
  const { result } = renderHook(() =>
    usePhotoUploads(
      (_body, options) =>
        new Promise((resolve, reject) => requests.push({ ...options, resolve, reject })),
      (fileUrl) => arrived.push(fileUrl),
    ),
  );
  await act(async () => result.current.add(uris));
  const answer = (fileUrl: string) => act(async () => requests.at(-1)!.resolve({ fileUrl }));
  return { result, requests, arrived, answer };
}

it('sends one photo at a time, in order, and reports progress', async () => {
  const { result, requests, arrived, answer } = await startUploading(['front', 'back']);
  expect(requests).toHaveLength(1);
  act(() => requests[0]!.onUploadProgress!(0.4));
  expect(result.current.uploads).toMatchObject([{ progress: 0.4 }, { progress: 0 }]);

  await answer('/files/front');
  await answer('/files/back');
  expect([arrived, result.current.uploads]).toEqual([['/files/front', '/files/back'], []]);
});

it('goes on past a failure, and tries it again when the signal is back', async () => {
  const { result, requests, arrived, answer } = await startUploading(['front', 'back']);
  await act(async () => requests[0]!.reject(new Error('No signal')));
  await answer('/files/back');
  expect(result.current.uploads).toMatchObject([{ uri: 'front', error: expect.any(Error) }]);

  await act(async () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));
  await answer('/files/front');
  expect(arrived).toEqual(['/files/back', '/files/front']);
});

it('does not keep a photo that was discarded on its way', async () => {
  const { result, requests, arrived, answer } = await startUploading(['front']);
  act(() => result.current.discard(result.current.uploads[0]!.id));
  await answer('/files/front');
  expect([requests[0]!.signal!.aborted, arrived]).toEqual([true, []]);
});
