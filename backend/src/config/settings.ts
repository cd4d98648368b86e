export const TOP_UP_GATEWAYS = ['local', 'transfer'] as const;
export const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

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
  /** Addresses or subnets whose `X-Forwarded-*` headers are believed. */
  abstract readonly trustedProxies?: string;
  abstract readonly dataDir: string;
  abstract readonly databaseUrl?: string;
  abstract readonly redisUrl?: string;
  abstract readonly kannelUrl?: string;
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
