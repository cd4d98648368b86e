import { command } from './commands';
import { query } from './queries';

export const useReporting = query('getReporting');
export const fileReport = command('fileReport');
