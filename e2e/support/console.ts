import type { Page } from '@playwright/test';
import { Phone } from './phone';
import { OPERATOR } from './server';
import { expect, test as base } from './test';

export { expect };
export * from '../../admin/src/i18n';

/** One operator's console, driven by the words on it as a phone is. */
class Desk extends Phone {
  constructor(
    page: Page,
    private readonly origin: string,
  ) {
    super(page, origin);
  }

  override async goTo(path: string) {
    await this.page.goto(`${this.origin}/console/${path}`);
  }

  row(text: string) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  tapInRow(text: string, name: string) {
    return this.row(text).getByRole('button', { name, exact: true }).click();
  }

  press(key: string) {
    return this.page.keyboard.press(key);
  }
}

interface Fixtures {
  /** Opens the console in a browser of its own, signed in as the first operator unless told not. */
  openConsole(
    path?: string,
    options?: { signedOut?: boolean; as?: typeof OPERATOR },
  ): Promise<Desk>;
}

export const test = base.extend<Fixtures>({
  async openConsole({ browser, server, contexts }, provide) {
    const pages: Page[] = [];
    await provide(async (path = '', options = undefined) => {
      const { token } = await server
        .api()
        .call('signInOperator', { body: options?.as ?? OPERATOR });
      const localStorage = options?.signedOut ? [] : [{ name: 'console.token', value: token }];
      const context = await browser.newContext({
        viewport: { width: 1366, height: 768 },
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      const desk = new Desk(await context.newPage(), server.url);
      pages.push(desk.page);
      await context.clock.setSystemTime(server.now());
      await desk.goTo(path);
      return desk;
    });
    for (const page of pages) expect(await page.pageErrors()).toEqual([]);
  },
});
