// Makes the README's pictures from the sample data.
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from '../support/console';
import { signInByApi } from '../support/people';

const IMAGES = join(__dirname, '../../docs/images');
const PNG = { palette: true, effort: 10 };

test.use({ settings: { SAMPLE_DATA: 'true' } });

async function pictureOf({ page }) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  return page.screenshot();
}

test('pictures of the app and the console', async ({ server, open, openConsole }) => {
  const passenger = await signInByApi(server, '+201555000001');
  const api = server.api(passenger.token);
  const route = { originPlaceId: 'cairo', destPlaceId: 'alexandria', date: server.date(3) };
  const [trip] = (await api.call('searchTrips', { query: route })).items;

  const pictures = [];
  for (const [locale, path] of [
    ['ar-EG', ''],
    ['en-GB', `search/cairo/alexandria?date=${route.date}`],
    ['ar-EG', `trips/${trip.id}`],
    ['en-GB', 'cars'],
  ]) {
    const phone = { locale, viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 };
    pictures.push(await pictureOf(await open(passenger, path, phone)));
  }
  await sharp(pictures, { join: { across: pictures.length, shim: 12, background: '#3F3F46' } })
    .png(PNG)
    .toFile(join(IMAGES, 'app.png'));

  await sharp(await pictureOf(await openConsole('verification')))
    .png(PNG)
    .toFile(join(IMAGES, 'console.png'));
});
