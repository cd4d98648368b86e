import { ERRORS, type ErrorCode } from '@intercity/domain/codes';
import type { Client } from '../support/client';
import { somePhoto } from '../support/photos';
import type { Operation } from './operations';

export interface Input {
  id?: unknown;
  token?: unknown;
  kind?: unknown;
  query?: unknown;
  /** An upload gets a small photo, unless this has a `file`. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Answer {
  status: number;
  /** `ok`, a refusal's code, or else the status. */
  outcome: string;
  body: unknown;
  text: string;
  headers: Record<string, string>;
}

const asText = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');

/** Leaves percent signs alone, so that a test can send a broken escape. */
const escaped = (value: unknown) =>
  encodeURIComponent(Buffer.from(asText(value)).toString()).replaceAll('%25', '%');

function addressOf({ path }: Operation, input: Input) {
  const pairs = Object.entries(input.query ?? {}).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${escaped(name)}=${escaped(value)}`),
  );
  // An empty parameter would name another route.
  const filled = path.replace(/{(\w+)}/g, (_, name: keyof Input) => escaped(input[name]) || '%20');
  return `${filled}?${pairs.join('&')}`;
}

async function call(client: Client, operation: Operation, input: Input): Promise<Answer> {
  const request = client.call(operation.method as 'get', addressOf(operation, input));
  if (operation.takesPhoto) {
    for (const [name, value] of Object.entries({ file: await somePhoto(), ...input.body! })) {
      if (Buffer.isBuffer(value)) request.attach(name, value, 'photo.jpg');
      else request.field(name, asText(value));
    }
  } else if (input.body !== undefined) {
    request.type('json').send(JSON.stringify(input.body));
  }
  const { ok, status, body, text = '', headers } = await request.set(input.headers ?? {});
  return { status, outcome: ok ? 'ok' : (body.code ?? String(status)), body, text, headers };
}

async function emit(client: Client, { name }: Operation, input: Input): Promise<Answer> {
  const body = await client.connect().then(
    (socket) => socket.emitWithAck(name, input.body).finally(() => socket.close()),
    ({ data }) => ({ error: data ?? { code: 'UNREACHABLE' } }),
  );
  const code: ErrorCode | undefined = body.error?.code;
  const status = code ? ERRORS[code][0] : 200;
  return { status, outcome: code ?? 'ok', body, text: JSON.stringify(body), headers: {} };
}

export function send(client: Client, operation: Operation, input: Input) {
  return (operation.method === 'emit' ? emit : call)(client, operation, input);
}
