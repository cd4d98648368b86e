import type { operations } from './generated/schema';

export type CallName = keyof operations;

type Parameters<Name extends CallName> = operations[Name]['parameters'];

type PathOf<Name extends CallName> = Parameters<Name> extends { path: infer Path } ? Path : unknown;

type BodyOf<Name extends CallName> = operations[Name] extends {
  requestBody: { content: infer Content };
}
  ? Content extends { 'application/json': infer Json }
    ? { body: Json }
    : { body: FormData }
  : unknown;

export interface CallOptions {
  signal?: AbortSignal;
  /** Keep it across retries of one action, so that the action happens once. */
  idempotencyKey?: string;
  onUploadProgress?(fraction: number): void;
}

/** Path parameters by name, then `query` and `body`. */
export type Input<Name extends CallName> = PathOf<Name> &
  Pick<Parameters<Name>, 'query'> &
  BodyOf<Name>;

type JsonOf<Response> = Response extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

export type Answer<Name extends CallName> = JsonOf<
  operations[Name]['responses'][keyof operations[Name]['responses'] & (200 | 201 | 204)]
>;

export interface Api {
  call<Name extends CallName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Promise<Answer<Name>>;
  /** A private photo or an export, fetched with the sign-in. */
  download(path: string): Promise<Blob>;
}
