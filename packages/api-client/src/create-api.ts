import { SECOND } from '@intercity/domain/durations';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './api-error';
import type { Api, CallOptions } from './calls';
import { ROUTES } from './generated/routes';

export const REQUEST_TIMEOUT = 15 * SECOND;
// A photo on a weak signal is slow without being stuck.
const UPLOAD_TIMEOUT = 120 * SECOND;

interface ApiSetup {
  serverUrl: string;
  currentToken(): string | undefined;
  onFailure(error: ApiError): void;
}

type AnyInput = Record<string, unknown> & { query?: object; body?: unknown };

export function createApi({ serverUrl, currentToken, onFailure }: ApiSetup): Api {
  const http = axios.create({ baseURL: serverUrl });

  async function send<Data>(request: AxiosRequestConfig): Promise<Data> {
    const token = currentToken();
    const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
    try {
      return (await http.request<Data>({ ...request, headers })).data;
    } catch (failure) {
      if (axios.isCancel(failure)) throw failure;
      const { response } = failure as AxiosError;
      const error = new ApiError(response?.status, response?.data);
      // A late answer to an earlier sign-in says nothing about this one.
      if (token === currentToken()) onFailure(error);
      throw error;
    }
  }

  const calls = Object.entries(ROUTES).map(([name, [method, path]]) => [
    name,
    (input: AnyInput, { signal, idempotencyKey, onUploadProgress }: CallOptions = {}) =>
      send({
        method,
        url: path.replace(/{(\w+)}/g, (_, key: string) => encodeURIComponent(String(input[key]))),
        params: input.query,
        data: input.body,
        headers: { 'Idempotency-Key': idempotencyKey },
        timeout: input.body instanceof FormData ? UPLOAD_TIMEOUT : REQUEST_TIMEOUT,
        signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      }),
  ]);
  const download = (url: string): Promise<Blob> => send({ url, responseType: 'blob' });
  return { ...Object.fromEntries(calls), download } as Api;
}
