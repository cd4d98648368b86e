/**
 * SQL that is true while a report is open against the user with this id. OFFSET 0 keeps it one
 * index probe, where a list would otherwise read every open report first.
 */
export const isReportedSql = (userId: string): string =>
  `EXISTS (SELECT FROM cases
    WHERE cases."againstId" = ${userId} AND cases.kind = 'report' AND cases.status = 'open' OFFSET 0)`;

/** SQL that is true while a case is open about this record, or about anything on this trip. */
export const hasOpenCaseSql = (about: 'subjectId' | 'tripId', id: string): string =>
  `EXISTS (SELECT FROM cases WHERE cases."${about}" = ${id} AND cases.status = 'open')`;
