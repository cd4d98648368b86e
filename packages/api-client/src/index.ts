export { ApiError, isRefusal } from './api-error';
export { createApi, REQUEST_TIMEOUT } from './create-api';
export type { Answer, Api, CallName, CallOptions, Input } from './calls';
export type * from './generated/schema';
