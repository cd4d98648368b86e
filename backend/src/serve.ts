import { createApplication } from './application';
import type { Settings } from './config/settings';
import { Deadlines } from './deadlines/deadlines';
import { OperatorsService } from './operators/operators.service';

export async function serve(settings: Settings): Promise<void> {
  const app = await createApplication(settings);
  app.enableShutdownHooks();
  const operator = await app.get(OperatorsService).addFirstIfNone();
  if (operator) console.log(`Console sign-in, shown once: ${operator.email} ${operator.password}`);

  await app.listen(settings.port, settings.host);
  app.get(Deadlines).start();

  const address = settings.publicUrl ?? (await app.getUrl());
  console.log(
    `\nApp      ${address}/app/\nConsole  ${address}/console/\nAPI      ${address}/docs\n`,
  );
}
