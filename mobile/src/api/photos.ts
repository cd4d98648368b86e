import { command } from './commands';

export const uploadPhoto = command('uploadPhoto');
