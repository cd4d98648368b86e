import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import querystring from 'node:querystring';
import { freePort } from '../../scripts/local-postgres';
import { Program } from './programs';

export const FAKE_MESSAGE_CENTRE = '/usr/lib/kannel/test/fakesmsc';

/** Debian's Kannel, connected to its own fake message centre. */
export async function startKannel() {
  const [admin, boxes, centrePort, sendPort] = await Promise.all([1, 2, 3, 4].map(freePort));
  const directory = await mkdtemp(join(tmpdir(), 'intercity-kannel-'));
  const config = join(directory, 'kannel.conf');
  await writeFile(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${boxes}
box-allow-ip = 127.0.0.1
box-deny-ip = "*.*.*.*"

group = smsc
smsc = fake
port = ${centrePort}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendPort}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = intercity
password = test

group = sms-service
keyword = default
text = none
`,
  );

  const bearerbox = new Program('/usr/sbin/bearerbox', [config]);
  await bearerbox.prints(/Start-up done/);
  const smsbox = new Program('/usr/sbin/smsbox', [config]);
  await smsbox.prints(/Connected to bearerbox/);
  let centre: Program;

  return {
    url: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms?username=intercity&password=test&from=Intercity`,
    async connectCentre() {
      const options = ['-H', '127.0.0.1', '-r', `${centrePort}`, '-m', '0', '1 2 text unused'];
      centre = new Program(FAKE_MESSAGE_CENTRE, options);
      await bearerbox.prints(/Fakesmsc client connected/);
    },
    async textSentTo(phone: string) {
      const [, encoded] = await centre.prints(new RegExp(`<Intercity \\${phone} ucs-2 (\\S+)>`));
      return querystring.unescapeBuffer(encoded, true).swap16().toString('utf16le');
    },
    async stop() {
      await Promise.all([centre, smsbox, bearerbox].map((program) => program?.stop()));
      await rm(directory, { recursive: true });
    },
  };
}
