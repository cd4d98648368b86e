import type { Api } from '@intercity/api-client';
import { somePhoto } from '../../backend/test/support/photos';
import type { Server } from './server';

const IDENTITY = ['national_id_front', 'national_id_back', 'selfie'];
const DOCUMENTS = {
  identity: IDENTITY,
  licence: [...IDENTITY, 'driving_licence'],
  driver: [...IDENTITY, 'driving_licence', 'vehicle_licence'],
};

export interface Traits {
  name?: string;
  verified?: keyof typeof DOCUMENTS;
  gender?: 'male' | 'female';
  /** The opening balance, in whole EGP. */
  pounds?: number;
}

export interface Person extends Api {
  id: string;
  name: string;
  phone: string;
  token: string;
}

export async function photoForm(fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([await somePhoto()]), 'photo.jpg');
  return form;
}

async function verify(server: Server, api: Api, types: string[], gender: string) {
  const operator = await server.operator();
  for (const type of types) {
    const { id } = await api.call('uploadDocument', { body: await photoForm({ type }) });
    await operator.call('approveDocument', { id, body: type === IDENTITY[0] ? { gender } : {} });
  }
}

async function topUp(api: Api, pounds: number) {
  for (let left = pounds; left > 0; left -= 10_000) {
    const { id } = await api.call('createTopUp', {
      body: { amount: Math.min(left, 10_000) * 100 },
    });
    await api.call('confirmTopUp', { id });
  }
}

export async function signInByApi(server: Server, phone: string) {
  await server.api().call('requestCode', { body: { phone } });
  const code = await server.codeSentTo(phone);
  return server.api().call('verifyCode', { body: { phone, code } });
}

let people = 0;

/** Someone set up through the public routes alone. */
export async function createPerson(server: Server, traits: Traits = {}): Promise<Person> {
  const phone = `+20109${String(++people).padStart(7, '0')}`;
  const { name = `Person ${people}`, verified, gender = 'male', pounds = 0 } = traits;
  const { token, user } = await signInByApi(server, phone);

  const api = server.api(token);
  await api.call('updateMe', { body: { name } });
  if (verified) await verify(server, api, DOCUMENTS[verified], gender);
  await topUp(api, pounds);
  return { ...api, id: user.id, name, phone, token };
}
