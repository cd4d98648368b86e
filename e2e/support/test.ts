import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';
import i18next from 'i18next';
import '../../mobile/src/i18n/format';
import { createPerson, type Person, type Traits } from './people';
import { Phone } from './phone';
import { Server } from './server';

export { expect };
export { t } from '../../mobile/src/i18n';
export * from '../../mobile/src/i18n/format';

interface Fixtures {
  /** Extra settings for the server: `test.use({ settings: { SAMPLE_DATA: 'true' } })`. */
  settings: NodeJS.ProcessEnv;
  server: Server;
  person(traits?: Traits): Promise<Person>;
  /** Opens the app on a phone of its own, signed in as this person or signed out. */
  open(
    person?: Pick<Person, 'token'>,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Phone>;
  /** Moves the server's clock and every phone's. */
  pass(milliseconds: number): Promise<void>;
  contexts: BrowserContext[];
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async server({ settings, locale }, provide) {
    await i18next.changeLanguage(locale!.slice(0, 2));
    const server = new Server();
    await server.start(settings);
    await provide(server);
    await server.stop();
    expect(server.loggedErrors).toEqual([]);
  },

  person: ({ server }, provide) => provide((traits) => createPerson(server, traits)),

  async contexts({ server: _closedAfterThese }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(contexts);
    await Promise.all(contexts.map((context) => context.close()));
  },

  async open({ browser, server, contexts }, provide) {
    const crashes: Error[] = [];
    await provide(async (person, path = '', options = {}) => {
      const localStorage = person ? [{ name: 'token', value: person.token }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      await context.clock.setSystemTime(server.now());
      const phone = new Phone(await context.newPage(), server.url);
      phone.page.on('pageerror', (error) => crashes.push(error));
      await phone.goTo(path);
      return phone;
    });
    expect(crashes).toEqual([]);
  },

  pass: ({ server, contexts }, provide) =>
    provide(async (milliseconds) => {
      await server.pass(milliseconds);
      await Promise.all(contexts.map(({ clock }) => clock.setSystemTime(server.now())));
    }),
});
