import { createApplication } from '../application';
import type { Settings } from '../config/settings';
import { type Credentials, OperatorsService } from '../operators/operators.service';
import { generatePassword } from '../operators/passwords';

/** The password is generated, since one typed as an argument would stay in the shell's history. */
export async function withNewPassword(
  settings: Settings,
  email: string,
  save: (operators: OperatorsService, credentials: Credentials) => Promise<unknown>,
): Promise<void> {
  const app = await createApplication(settings);
  const password = generatePassword();
  await save(app.get(OperatorsService), { email, password }).finally(() => app.close());
  console.log(`Console sign-in, shown once: ${email} ${password}`);
}
