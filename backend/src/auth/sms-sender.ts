export abstract class SmsSender {
  /** Rejects if the message was not accepted for delivery. */
  abstract sendSignInCode(phone: string, code: string): Promise<void>;
}

export class LoggingSmsSender implements SmsSender {
  async sendSignInCode(phone: string, code: string): Promise<void> {
    process.stdout.write(`Sign-in code for ${phone}: ${code}\n`);
  }
}
