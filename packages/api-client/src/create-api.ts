import { SECOND } from '@intercity/domain/durations';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError } from './api-error';
import type { Api } from './calls';
import { ROUTES } from './generated/routes';

export const REQUEST_TIMEOUT = 15 * SECOND;
// A photo on a weak signal, or adding up a large ledger, is slow without being stuck.
const SLOW_CALL_TIMEOUT = 120 * SECOND;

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

  return {
    call(name, input, { signal, idempotencyKey, onUploadProgress } = {}) {
      const [method, path] = ROUTES[name];
      const { query, body, ...inPath } = input as AnyInput;
      const isSlow = body instanceof FormData || name === 'reconcileLedger';
      return send({
        method,
        url: path.replace(/{(\w+)}/g, (_, key: string) => encodeURIComponent(String(inPath[key]))),
        params: query,
        data: body,
        headers: { 'Idempotency-Key': idempotencyKey },
        timeout: isSlow ? SLOW_CALL_TIMEOUT : REQUEST_TIMEOUT,
        signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      });
    },
    download: (url) => send({ url, responseType: 'blob' }),
  };
}
