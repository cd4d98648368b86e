import type { Api, NewCar } from '@intercity/api-client';
import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate, type DateRange } from '@intercity/domain/calendar';
import { monthStart } from '@intercity/domain/months';
import sharp from 'sharp';
import { drawCar } from '../../backend/src/sample-data/car-pictures/car-pictures';
import { A_CAR } from '../../backend/test/support/cars';
import type { Phone } from './phone';
import type { Server } from './server';
import { formatDate, formatMonth, t } from './test';

/** The owner must be a verified driver. */
export function listCar(owner: Api, details: Partial<Record<keyof NewCar, unknown>> = {}) {
  return owner.call('createCar', { body: { ...A_CAR, ...details } as NewCar });
}

export function drawnCar() {
  const views = drawCar({ body: 'sedan', paint: '#F1F3F5', landmark: 'city', light: 'sunset' });
  return Promise.all(views.map((svg) => sharp(Buffer.from(svg)).jpeg().toBuffer()));
}

export async function uploadDrawnCar(owner: Api) {
  const uploads = (await drawnCar()).map(async (picture) => {
    const body = new FormData();
    body.append('file', new Blob([picture]));
    return (await owner.call('uploadPhoto', { body })).fileUrl;
  });
  return Promise.all(uploads);
}

export function daysOfNextMonth(server: Server, first: number, last: number): DateRange {
  const month = monthStart(cairoDate(new Date(server.now())), 1);
  return { startDate: addDays(month, first - 1), endDate: addDays(month, last - 1) };
}

/** Turns the open calendar forward to this day, and taps it. */
export async function tapDay(phone: Phone, date: CalendarDate) {
  await phone.control(t('cars.calendar.nextMonth')).waitFor();
  while (!(await phone.text(formatMonth(date)).count()))
    await phone.tap(t('cars.calendar.nextMonth'));
  await phone.tap(formatDate(date));
}

export async function pickDays(phone: Phone, { startDate, endDate }: DateRange) {
  for (const date of new Set([startDate, endDate])) await tapDay(phone, date);
}
