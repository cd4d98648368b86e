import { join } from 'node:path';

export const DUMP_FILE = join(__dirname, 'dump.sql');
/** Names the dump's records. */
export const WORLD_FILE = join(__dirname, 'world.json');
