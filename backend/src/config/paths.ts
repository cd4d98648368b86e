import { join } from 'node:path';

export const PRODUCT_ROOT = join(__dirname, '../../..');

export const BACKEND_ROOT = join(PRODUCT_ROOT, 'backend');
export const APP_BUILD = join(PRODUCT_ROOT, 'mobile/dist');
export const CONSOLE_BUILD = join(PRODUCT_ROOT, 'admin/dist');
