import { placeOf } from '@intercity/domain/places';
import type { Phone } from './phone';
import { formatPlace } from './test';

/** Types in the open city picker, and taps the place. */
export async function pickPlace(phone: Phone, placeId: string, typed = placeOf(placeId).nameEn) {
  await phone.page.getByRole('dialog').last().getByRole('textbox').fill(typed);
  await phone.tapInDialog(formatPlace(placeId));
}

/** Fills the place field that has this label. */
export async function choosePlace(phone: Phone, label: string, placeId: string, typed?: string) {
  await phone.tap(label);
  await pickPlace(phone, placeId, typed);
}
