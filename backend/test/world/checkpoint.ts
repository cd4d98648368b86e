import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { Settings } from '../../src/config/settings';
import type { TestServer } from '../support/test-server';

// As a replica, a session runs no triggers: neither these, the foreign keys' nor the ledger's.
const TAKE_CHECKPOINT = `
  CREATE SCHEMA checkpoint;
  CREATE TABLE checkpoint.changed (name text);

  CREATE FUNCTION checkpoint.note() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN INSERT INTO checkpoint.changed VALUES (TG_TABLE_NAME); RETURN NULL; END $$;

  CREATE FUNCTION checkpoint.rewind() RETURNS TABLE (restored text) LANGUAGE plpgsql
  SET session_replication_role = replica AS $$
  BEGIN
    FOR restored IN SELECT DISTINCT name FROM checkpoint.changed LOOP
      EXECUTE format('DELETE FROM %1$I; INSERT INTO %1$I TABLE checkpoint.%1$I', restored);
      RETURN NEXT;
    END LOOP;
    DELETE FROM checkpoint.changed;
  END $$;

  DO $$ DECLARE saved text; BEGIN
    FOR saved IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
      EXECUTE format('CREATE TABLE checkpoint.%1$I AS TABLE %1$I;
        CREATE TRIGGER note AFTER INSERT OR UPDATE OR DELETE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION checkpoint.note()', saved);
    END LOOP;
  END $$`;

/** Returns a function that puts the rows and photos back, and names the tables that had changed. */
export async function takeCheckpoint({ app, db }: TestServer) {
  const uploads = join(app.get(Settings).dataDir, 'uploads');
  const saved = `${uploads}.checkpoint`;
  await cp(uploads, saved, { recursive: true });
  await db.manager.query(TAKE_CHECKPOINT);

  return async function rewind(): Promise<string[]> {
    // Becoming a replica drops every query plan, so it is worth asking first.
    if (!(await db.row('TABLE checkpoint.changed'))) return [];
    const tables = (await db.rows('SELECT * FROM checkpoint.rewind()')).map((row) => row.restored);
    if (tables.includes('files')) await cp(saved, uploads, { recursive: true, force: false });
    return tables;
  };
}
