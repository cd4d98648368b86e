import { SqlMigration } from '../sql-migration';

export class UserSearch1799279190000 extends SqlMigration {
  readonly statements = [
    // Unifies letters that Egyptians write either way, and drops spaces, tatweel and vowel marks.
    `CREATE FUNCTION plain_spelling(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
     RETURN translate(lower($1), 'أإآةى \u0640\u064B\u064C\u064D\u064E\u064F\u0650\u0651\u0652', 'اااهي')`,
    'CREATE INDEX users_search ON users USING gin (plain_spelling(name || phone) gin_trgm_ops)',
  ];
}
