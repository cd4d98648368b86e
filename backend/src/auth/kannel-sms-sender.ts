import { SECOND } from '@intercity/domain/durations';
import type { SmsSender } from './sms-sender';

const TIMEOUT = 10 * SECOND;
const UCS2 = '2';
// Kannel answers "3: Queued" when no message centre is connected, and a late code is useless.
const ACCEPTED = '0:';

export class KannelSmsSender implements SmsSender {
  /** The address of smsbox's `sendsms`, with its username, password and sender. */
  constructor(private readonly sendUrl: string) {}

  async sendSignInCode(phone: string, code: string): Promise<void> {
    // Both languages fit the 70 characters of one message.
    const text = `${code} رمز دخولك، لا تعطه لأحد.\nYour Intercity code. Keep it secret.`;
    const url = new URL(this.sendUrl);
    for (const [name, value] of Object.entries({
      to: phone,
      text,
      coding: UCS2,
      charset: 'UTF-8',
    })) {
      url.searchParams.set(name, value);
    }
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) });
    // Its wording can repeat the phone number, so only the status is reported.
    if (!(await response.text()).startsWith(ACCEPTED)) {
      throw new Error(`Kannel did not send the message (HTTP ${response.status})`);
    }
  }
}
