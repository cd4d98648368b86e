import type { TestServer } from './test-server';

export async function auditedActions(server: TestServer, subjectId: string) {
  const entries = await server.db.rows(
    'SELECT action FROM audit_entries WHERE "subjectId" = $1 ORDER BY id',
    [subjectId],
  );
  return entries.map(({ action }) => action);
}
