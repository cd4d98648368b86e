// What must hold of the database whatever the model thinks. Each query lists the offenders.
const INVARIANTS = {
  'a wallet is negative': 'SELECT FROM wallets WHERE balance < 0 OR held < 0',

  'a held amount differs from its open holds': `
    SELECT FROM wallets WHERE held <> (
      SELECT coalesce(sum(amount), 0) FROM holds WHERE "payerId" = "userId" AND "endedAt" IS NULL)`,

  'a statement does not add up to its wallet': `
    SELECT FROM wallets JOIN transactions USING ("userId") GROUP BY "userId", balance, held
    HAVING balance + held <> sum(CASE
      WHEN type = 'earning' OR type = 'topup' AND status = 'done' THEN amount
      WHEN type = 'refund' AND purpose IN ('withdrawal', 'operator_refund') THEN amount
      WHEN type IN ('payment', 'withdrawal') THEN -amount ELSE 0 END)`,

  'a leg is oversold, or its free seats are miscounted': `
    SELECT FROM trips, unnest("legSeatsLeft") WITH ORDINALITY AS leg (free, number)
    WHERE "endedAt" IS NULL AND (free < 0 OR "seatsTotal" - free <> (
      SELECT coalesce(sum(seats), 0) FROM bookings
      WHERE "tripId" = trips.id AND status = 'accepted'
        AND "fromIndex" < number AND number <= "toIndex"))`,

  'two rentals of one car overlap': `
    WITH rented AS (
      SELECT id, "carId", "startDate", "endDate" FROM rentals WHERE status IN ('confirmed', 'active'))
    SELECT FROM rented one JOIN rented other USING ("carId")
    WHERE one.id < other.id AND one."startDate" <= other."endDate"
      AND other."startDate" <= one."endDate"`,

  'a rented day is blocked': `
    SELECT FROM rentals JOIN blocked_dates USING ("carId")
    WHERE status IN ('confirmed', 'active') AND date BETWEEN "startDate" AND "endDate"`,
};

export const BROKEN_INVARIANTS = Object.entries(INVARIANTS)
  .map(([name, offenders]) => `SELECT '${name}' WHERE EXISTS (${offenders})`)
  .join(' UNION ALL ');
