import type { Test } from 'supertest';
import { ok } from '../../support/client';

export const idOf = async (call: Test): Promise<string> => (await ok(call)).id;
