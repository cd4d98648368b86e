/** SQL that is true while a report is open against the user with this id. */
export const isReportedSql = (userId: string): string =>
  `EXISTS (SELECT FROM cases
    WHERE cases."againstId" = ${userId} AND cases.kind = 'report' AND cases.status = 'open')`;

/** SQL that is true while a case is open about this record, or about anything on this trip. */
export const hasOpenCaseSql = (about: 'subjectId' | 'tripId', id: string): string =>
  `EXISTS (SELECT FROM cases WHERE cases."${about}" = ${id} AND cases.status = 'open')`;
