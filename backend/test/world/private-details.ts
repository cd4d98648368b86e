import type { TestServer } from '../support/test-server';

const PRIVATE_DETAILS = `
  SELECT * FROM (
    SELECT id AS "ownerId", unnest(ARRAY[right(phone, 10), email]) AS text, true AS "isForOperators"
    FROM users
    UNION SELECT "userId", "fileUrl", true FROM documents
    UNION SELECT "userId", "accountDetails", true FROM withdrawals
    UNION SELECT id, "pushToken", false FROM users
    UNION SELECT "makerId", token, false FROM share_links
    UNION SELECT "passengerId", token, false FROM invitations JOIN bookings ON bookings.id = "bookingId"
    UNION SELECT id, email, true FROM operators
    UNION SELECT NULL, "passwordHash", false FROM operators
    UNION SELECT NULL, id::text, false FROM sessions
  ) details WHERE text <> ''`;

export interface PrivateDetail {
  /** Null when it is for nobody's eyes. */
  ownerId: string | null;
  text: string;
  isForOperators: boolean;
}

export const privateDetailsIn = ({ db }: TestServer) => db.rows<PrivateDetail>(PRIVATE_DETAILS);
