import { Client } from '../../backend/test/support/client';
import type { Phone } from '../support/phone';
import { agreedRide } from '../support/rides';
import { expect, t, test } from '../support/test';

async function say(phone: Phone, message: string) {
  await phone.fill(t('chat.field'), message);
  await phone.tap(t('chat.send'));
}

test('check 8: a message sent in airplane mode is "sending", then delivered', async ({
  open,
  server,
}) => {
  const { driver, rider, booking } = await agreedRide(server);
  const phone = await open(rider, `chat/booking/${booking.id}`);
  await phone.sees(t('chat.empty.title'));
  await phone.review('chat-empty');

  await phone.setOffline(true);
  await phone.sees(t('common.offline.badge'));
  await say(phone, 'أنا واقفة قدام محطة رمسيس، معايا شنطة زرقا.');
  await phone.sees(t('chat.marks.sending'));
  await phone.review('chat-sending');

  await phone.setOffline(false);
  await phone.sees(t('chat.marks.delivered'));
  await phone.doesNotSee(t('chat.marks.sending'));

  const driverPhone = await open(driver, `chat/booking/${booking.id}`);
  await expect(driverPhone.text(/شنطة زرقا/)).toHaveCount(1);
  await phone.sees(t('chat.marks.read'));
  await say(driverPhone, 'OK, I am 5 minutes away!');
  await phone.sees('OK, I am 5 minutes away!');
  await driverPhone.sees(t('chat.marks.read'));
  await phone.review('chat');

  await phone.setOffline(true);
  await say(driverPhone, 'العربية فضي');
  await driverPhone.sees(t('chat.marks.delivered'));
  await phone.setOffline(false);
  await phone.sees('العربية فضي');
});

test('the queue survives a restart, and a refused message says why', async ({ open, server }) => {
  const { driver, rider, trip, booking } = await agreedRide(server);
  const address = `chat/booking/${booking.id}`;
  const phone = await open(rider, address);
  await phone.sees(driver.name);
  await phone.setOffline(true);
  await say(phone, 'First');
  await say(phone, 'Second');
  await phone.fill(t('chat.field'), 'م'.repeat(1001));
  await phone.sees(t('errors.TOO_LONG', { max: 1000 }));
  await phone.fill(t('chat.field'), 'Half written');

  await phone.page.goto('about:blank');
  await phone.setOffline(false);
  await phone.goTo(address);
  await expect(phone.text(t('chat.marks.delivered'))).toHaveCount(2);
  const { items } = await driver.call('listBookingMessages', { id: booking.id });
  expect(items.map(({ body }) => body)).toEqual(['Second', 'First']);

  await phone.setOffline(true);
  await phone.tap(t('chat.send'));
  await driver.call('cancelTrip', { id: trip.id, body: {} });
  await phone.setOffline(false);
  await phone.sees(t('chat.marks.refused'));
  await expect(phone.text(t('errors.CHAT_READ_ONLY'))).toHaveCount(2);
  await phone.review('chat-refused');
  await phone.tap(t('common.remove'));
  await phone.doesNotSee('Half written');
});

test('a ticket counts unread messages, and a long thread loads as it scrolls', async ({
  open,
  server,
}) => {
  const { driver, rider, booking } = await agreedRide(server);
  const phone = await open(rider, `bookings/${booking.id}`);
  const chatButton = phone.control(t('chat.open'));
  await expect(chatButton).toBeVisible();

  const socket = await new Client(server.url, driver.token).connect();
  for (let number = 1; number <= 25; number++) {
    const body = `Message ${number}.`;
    await socket.emitWithAck('chat:send', { bookingId: booking.id, body, clientId: body });
  }
  await expect(chatButton).toHaveAccessibleName(`${t('chat.open')} (25)`);

  await chatButton.click();
  await phone.text('Message 25.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    await expect(phone.text('Message 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
  await phone.tap(t('common.back'));
  await expect(chatButton).toHaveAccessibleName(t('chat.open'));
});
