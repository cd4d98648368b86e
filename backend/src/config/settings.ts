import { resolve } from 'node:path';
import { readIban } from '@intercity/domain/banking';
import {
  optional,
  type Reader,
  readChoice,
  readEmail,
  readFlag,
  readWholeNumber,
} from '@intercity/domain/input';
import { readPhone } from '@intercity/domain/phone';
import { attempt, Refusal } from '@intercity/domain/refusal';

export const TOP_UP_GATEWAYS = ['local', 'transfer'] as const;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

/** Where people send a top-up by transfer. */
export interface TransferAccount {
  holder: string | null;
  bank: string | null;
  iban: string | null;
  mobileWallet: string | null;
}

export abstract class Settings {
  abstract readonly isProduction: boolean;
  abstract readonly host: string;
  abstract readonly port: number;
  /** The address that people reach the server at, for links. Otherwise the request's own. */
  abstract readonly publicUrl?: string;
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string;
  abstract readonly redisUrl?: string;
  abstract readonly secret?: string;
  abstract readonly sampleData: boolean;
  abstract readonly operatorEmail?: string;
  abstract readonly operatorPassword?: string;
  abstract readonly topUpGateway: (typeof TOP_UP_GATEWAYS)[number];
  abstract readonly transferAccount: TransferAccount;
  abstract readonly supportEmail?: string;
  abstract readonly sweepSeconds: number;
  abstract readonly logLevel: (typeof LOG_LEVELS)[number];
}

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['The server cannot start:', ...problems].join('\n  - '));
  }
}

/** Reports every wrong setting together, so that one restart is enough. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const problems: string[] = [];
  const read = <Value>(name: string, reader: Reader<Value>): Value | undefined => {
    const value = attempt(() => optional(reader)(env[name]));
    if (!(value instanceof Refusal)) return value;
    problems.push(`${name}: ${value.message}`);
  };

  const host = read('HOST', String) ?? '127.0.0.1';
  const databaseUrl = read('DATABASE_URL', String);
  const isPrivateTrial = !databaseUrl && LOOPBACK_HOSTS.includes(host);
  if (!env.TOP_UP_GATEWAY && !isPrivateTrial) {
    problems.push(
      'TOP_UP_GATEWAY: Set it to transfer, or to local to let users confirm their own top-ups.',
    );
  }

  const settings: Settings = {
    isProduction: env.NODE_ENV === 'production',
    host,
    port: read('PORT', (input) => readWholeNumber(input, { min: 0, max: 65_535 })) ?? 3000,
    publicUrl: read('PUBLIC_URL', String)?.replace(/\/$/, ''),
    dataDir: resolve(read('DATA_DIR', String) ?? '.data'),
    databaseUrl,
    redisUrl: read('REDIS_URL', String),
    secret: read('SECRET', String),
    sampleData: read('SAMPLE_DATA', readFlag) ?? !databaseUrl,
    operatorEmail: read('OPERATOR_EMAIL', readEmail),
    operatorPassword: read('OPERATOR_PASSWORD', String),
    topUpGateway: read('TOP_UP_GATEWAY', (input) => readChoice(input, TOP_UP_GATEWAYS)) ?? 'local',
    transferAccount: {
      holder: read('TRANSFER_HOLDER', String) ?? null,
      bank: read('TRANSFER_BANK', String) ?? null,
      iban: read('TRANSFER_IBAN', readIban) ?? null,
      mobileWallet: read('TRANSFER_MOBILE_WALLET', readPhone) ?? null,
    },
    supportEmail: read('SUPPORT_EMAIL', readEmail),
    sweepSeconds:
      read('SWEEP_SECONDS', (input) => readWholeNumber(input, { min: 1, max: 86_400 })) ?? 15,
    logLevel: read('LOG_LEVEL', (input) => readChoice(input, LOG_LEVELS)) ?? 'info',
  };
  if (problems.length > 0) throw new SettingsError(problems);
  return settings;
}
