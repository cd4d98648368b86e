import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { somePhoto } from '../../backend/test/support/photos';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** Fails on a serious accessibility fault. With SHOTS set to a folder, also saves a picture. */
export async function review(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  if (process.env.SHOTS) {
    await page.screenshot({
      path: join(process.env.SHOTS, `${name}.${test.info().project.name}.png`),
    });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, html: nodes.map(({ html }) => html) }));
  expect(serious, `accessibility of ${name}`).toEqual([]);
}

/** One person's app. Everything is found by the words that they would read. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  async goTo(path: string) {
    await this.page.goto(`${this.serverUrl}/app/${path}`);
  }

  /** The topmost control with this name, this text inside it, or this label before its value. */
  control(name: string) {
    const labelled = new RegExp(
      `^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s')}(: .*| \\(\\d+\\))?$`,
    );
    const has = this.page.getByText(name, { exact: true });
    return CONTROLS.map((role) => this.page.getByRole(role, { name: labelled }))
      .reduce((any, next) => any.or(next), this.page.getByRole('button').filter({ has }))
      .last();
  }

  tap(name: string) {
    return this.control(name).click();
  }

  /** Taps a button of the open sheet or question, waiting for it to open. */
  tapInDialog(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).last().click();
  }

  field(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .last();
  }

  async fill(label: string, value: string) {
    // Hovering waits for a sliding sheet to come to rest.
    await this.field(label).hover();
    await this.field(label).fill(value);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  sees(text: string | RegExp) {
    return expect(this.text(text).first()).toBeVisible();
  }

  doesNotSee(text: string | RegExp) {
    return expect(this.text(text)).toHaveCount(0);
  }

  seesFact(label: string, value: string) {
    return expect(
      this.page.getByRole('group', { name: `${label}: ${value}`, exact: true }).last(),
    ).toBeVisible();
  }

  async choosePhoto(control: string, buffer?: Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(control)]);
    await chooser.setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: buffer ?? (await somePhoto()),
    });
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Opens the app again with the server out of reach, as an installed app would. */
  async restartOffline() {
    // The offline cache is saved at most once a second.
    await this.page.waitForTimeout(1500);
    await this.page.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => route.abort(),
    );
    await this.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await this.page.reload();
  }

  review(name: string) {
    return review(this.page, name);
  }
}
