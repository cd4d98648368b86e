// Makes the README's pictures from the sample data.
import { join } from 'node:path';
import { MINUTE } from '@intercity/domain/durations';
import type { Page } from '@playwright/test';
import i18next from 'i18next';
import sharp from 'sharp';
import { expect, test } from '../support/console';
import { signInByApi } from '../support/people';
import { t } from '../support/test';

const IMAGES = join(__dirname, '../../docs/images');
const PNG = { palette: true, effort: 10 };
const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 };
const ON_THE_WAY = { lat: 30.74, lon: 30.45 };

test.use({ settings: { SAMPLE_DATA: 'true' } });

/** Waits for the screen's subject and its photos, then until the picture stops changing. */
async function pictureOf(page: Page, subject: string) {
  await expect(page.getByText(subject).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images]
      .filter((image) => image.getBoundingClientRect().top < innerHeight)
      .every(({ complete }) => complete),
  );
  let [earlier, picture] = [Buffer.alloc(0), await page.screenshot()] as Buffer[];
  while (!picture.equals(earlier)) {
    await page.waitForTimeout(1000);
    [earlier, picture] = [picture, await page.screenshot()];
  }
  return picture;
}

test('pictures of the app', async ({ server, open, pass }) => {
  const passenger = await signInByApi(server, '+201555000001');
  const driver = server.api((await signInByApi(server, '+201555000002')).token);
  const { items: trips } = await driver.call('listMyTrips', { query: { when: 'upcoming' } });
  const [booked, later] = trips;

  const pictures: Buffer[] = [];
  const add = async (locale: string, path: string, subject: () => string) => {
    await i18next.changeLanguage(locale.slice(0, 2));
    const { page } = await open(passenger, path, { ...PHONE, locale });
    pictures.push(await pictureOf(page, subject()));
    await page.close();
  };

  await add('ar-EG', '', () => t('search.home.next.riding'));
  await add('en-GB', `search/cairo/alexandria?date=${server.date(2)}`, () => later.driver.name);
  await add('ar-EG', `trips/${later.id}`, () => later.driver.name);

  await pass(Date.parse(booked.departAt) - server.now().getTime());
  await driver.call('startTrip', { id: booked.id });
  await pass(65 * MINUTE);
  await driver.call('reportPosition', { id: booked.id, body: ON_THE_WAY });
  await add('en-GB', `trips/${booked.id}/live`, () => booked.driver.name);
  await add('ar-EG', 'cars', () => t('cars.perDay'));

  await sharp(pictures, { join: { across: pictures.length, shim: 12, background: '#3F3F46' } })
    .png(PNG)
    .toFile(join(IMAGES, 'app.png'));
});

test('a picture of the console', async ({ openConsole }) => {
  const { page } = await openConsole('verification');
  await sharp(await pictureOf(page, 'يوسف إبراهيم'))
    .png(PNG)
    .toFile(join(IMAGES, 'console.png'));
});
