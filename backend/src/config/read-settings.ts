import { resolve } from 'node:path';
import { readIban } from '@intercity/domain/banking';
import {
  optional,
  type Reader,
  readChoice,
  readEmail,
  readFlag,
  readText,
  readWholeNumber,
} from '@intercity/domain/input';
import { PASSWORD_LENGTH } from '@intercity/domain/operators';
import { readPhone } from '@intercity/domain/phone';
import { productionProblems } from './production-checks';
import { LOG_LEVELS, type Settings, SettingsError, TOP_UP_GATEWAYS } from './settings';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];

const address =
  (...schemes: string[]): Reader<string> =>
  (input) => {
    const text = String(input).trim();
    if (URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`))) {
      return text;
    }
    throw new Error(`Give an address that starts with ${schemes.join(':// or ')}://`);
  };

/** Reports every wrong setting together, so that one restart is enough. */
export function readSettings(env: NodeJS.ProcessEnv, { isServing = true } = {}): Settings {
  const problems: string[] = [];
  const read = <Value>(name: string, reader: Reader<Value>): Value | undefined => {
    try {
      return optional(reader)(env[name]);
    } catch (error) {
      problems.push(`${name}: ${(error as Error).message}`);
    }
  };

  const isProduction = env.NODE_ENV === 'production';
  const databaseUrl = read('DATABASE_URL', String);
  const passwordRule = isProduction ? PASSWORD_LENGTH : { max: PASSWORD_LENGTH.max };
  const settings: Settings = {
    isProduction,
    host: read('HOST', String) ?? '127.0.0.1',
    port: read('PORT', (input) => readWholeNumber(input, { min: 0, max: 65_535 })) ?? 3000,
    publicUrl: read('PUBLIC_URL', address('https', 'http'))?.replace(/\/$/, ''),
    trustedProxies: read('TRUSTED_PROXIES', String),
    dataDir: resolve(read('DATA_DIR', String) ?? '.data'),
    databaseUrl,
    redisUrl: read('REDIS_URL', address('redis', 'rediss')),
    kannelUrl: read('KANNEL_URL', address('http', 'https')),
    secret: read('SECRET', String),
    sampleData: read('SAMPLE_DATA', readFlag) ?? !databaseUrl,
    operatorEmail: read('OPERATOR_EMAIL', readEmail),
    operatorPassword: read('OPERATOR_PASSWORD', (input) => readText(input, passwordRule)),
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

  const isPrivateTrial = !databaseUrl && LOOPBACK_HOSTS.includes(settings.host);
  if (isServing && isProduction) {
    problems.push(...productionProblems(settings));
  } else if (isServing && !env.TOP_UP_GATEWAY?.trim() && !isPrivateTrial) {
    problems.push(
      'TOP_UP_GATEWAY: Set it to transfer, or to local to let users confirm their own top-ups.',
    );
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return settings;
}
