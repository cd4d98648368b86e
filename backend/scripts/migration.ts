// With a name, writes the migration that brings the schema up to the entities.
// Without one, fails if such a migration is needed.
import 'reflect-metadata';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { camelCase } from 'typeorm/util/StringUtils.js';
import { BACKEND_ROOT } from '../src/config/paths';
import { connect } from '../src/database/connection';
import { migrate } from '../src/database/migrate';

async function missingStatements(): Promise<string[]> {
  const dataDir = await mkdtemp(join(tmpdir(), 'intercity-schema-'));
  const connection = await connect({ dataDir });
  try {
    await migrate(connection.dataSource);
    const { upQueries } = await connection.dataSource.driver.createSchemaBuilder().log();
    return upQueries.map(({ query }) => query.trim());
  } finally {
    await connection.close();
    await rm(dataDir, { recursive: true });
  }
}

async function writeMigration(name: string, statements: string[]): Promise<void> {
  const stamp = Date.now();
  const path = join(BACKEND_ROOT, `src/database/migrations/${stamp}-${name}.ts`);
  const source = `import { SqlMigration } from '../sql-migration';

export class ${camelCase(name, true)}${stamp} extends SqlMigration {
  readonly statements = [
${statements.map((statement) => `    \`${statement}\`,`).join('\n')}
  ];
}
`;
  await writeFile(path, source);
  console.log(`Wrote ${path}`);
}

async function main(name: string | undefined): Promise<void> {
  const statements = await missingStatements();
  if (statements.length === 0) return console.log('The migrations match the entities.');
  if (name) return writeMigration(name, statements);
  console.error(`Run "npm run migration -- <name>". The schema lacks:\n${statements.join('\n')}`);
  process.exitCode = 1;
}

void main(process.argv[2]);
