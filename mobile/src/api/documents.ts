import { command } from './commands';
import { query } from './queries';

export const useDocuments = query('listDocuments');
export const uploadDocument = command('uploadDocument');
