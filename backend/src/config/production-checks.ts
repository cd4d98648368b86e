import type { Settings } from './settings';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

function isStrong(secret = ''): boolean {
  return secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_VARIETY;
}

/** What would be unsafe with real people and real money. */
export function productionProblems(settings: Settings): string[] {
  const { iban, mobileWallet } = settings.transferAccount;
  return [
    !settings.databaseUrl && 'DATABASE_URL: Production needs a PostgreSQL server.',
    !isStrong(settings.secret) &&
      `SECRET: Give at least ${MIN_SECRET_LENGTH} random characters: openssl rand -hex 32`,
    settings.sampleData && 'SAMPLE_DATA: Production cannot have sample data.',
    !settings.kannelUrl && 'KANNEL_URL: Production cannot use the logging SMS sender.',
    settings.topUpGateway === 'local'
      ? 'TOP_UP_GATEWAY: The local top-up gateway gives money away. Set it to transfer.'
      : !iban && !mobileWallet && 'TRANSFER_IBAN or TRANSFER_MOBILE_WALLET: Say where people pay.',
    !settings.supportEmail && 'SUPPORT_EMAIL: The privacy and deletion pages need a contact.',
  ].filter((problem) => problem !== false);
}
