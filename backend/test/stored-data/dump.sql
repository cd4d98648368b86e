-- Written by "npm run dump". Do not edit.
CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE FUNCTION public.plain_spelling(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(lower($1), 'أإآةى ـًٌٍَُِّْ'::text, 'اااهي'::text);
CREATE FUNCTION public.refuse_ledger_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$ BEGIN RAISE EXCEPTION 'The ledger is append-only'; END $$;
CREATE TABLE public.audit_entries (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "operatorId" uuid NOT NULL,
    action text NOT NULL,
    "subjectId" uuid,
    details jsonb NOT NULL
);
CREATE TABLE public.blocked_dates (
    "carId" uuid NOT NULL,
    date date NOT NULL
);
CREATE TABLE public.bookings (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "tripId" uuid NOT NULL,
    "passengerId" uuid NOT NULL,
    "driverId" uuid NOT NULL,
    status text NOT NULL,
    seats integer NOT NULL,
    note text NOT NULL,
    "fromIndex" integer NOT NULL,
    "toIndex" integer NOT NULL,
    "fromPlaceId" text NOT NULL,
    "toPlaceId" text NOT NULL,
    "departAt" timestamp with time zone NOT NULL,
    "arriveAt" timestamp with time zone NOT NULL,
    "seatPrice" integer NOT NULL,
    amount bigint NOT NULL,
    "holdId" uuid NOT NULL,
    "seatCharge" bigint,
    "answerBy" timestamp with time zone NOT NULL,
    "remindAt" timestamp with time zone,
    "acceptedAt" timestamp with time zone,
    "tripChangedAt" timestamp with time zone,
    ending text,
    "declineReason" text,
    "endedAt" timestamp with time zone,
    CONSTRAINT bookings_seats_on_some_legs CHECK (((seats > 0) AND ("fromIndex" < "toIndex")))
);
CREATE TABLE public.car_reservations (
    id uuid NOT NULL,
    "carId" uuid NOT NULL,
    "startDate" date NOT NULL,
    "endDate" date NOT NULL,
    state text NOT NULL
);
CREATE TABLE public.cars (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "ownerId" uuid NOT NULL,
    model text NOT NULL,
    year integer NOT NULL,
    seats integer NOT NULL,
    transmission text NOT NULL,
    "fuelType" text,
    features text[] NOT NULL,
    description text,
    "photoUrls" text[] NOT NULL,
    plate text,
    "cityPlaceId" text NOT NULL,
    "handoverAddress" text,
    "dailyRate" integer NOT NULL,
    deposit integer NOT NULL,
    "pickupTime" text NOT NULL,
    "returnTime" text NOT NULL,
    "minDays" integer NOT NULL,
    "dailyKm" integer,
    "extraKmRate" integer NOT NULL,
    "instantBooking" boolean NOT NULL,
    "verifiedOnly" boolean NOT NULL,
    active boolean NOT NULL,
    "ratingAvg" double precision DEFAULT '0'::double precision NOT NULL,
    "ratingCount" integer DEFAULT 0 NOT NULL,
    "removedAt" timestamp with time zone
);
CREATE TABLE public.cases (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    kind text NOT NULL,
    reason text NOT NULL,
    status text NOT NULL,
    "subjectKind" text NOT NULL,
    "subjectId" uuid NOT NULL,
    "tripId" uuid,
    "reporterId" uuid,
    "againstId" uuid,
    note text NOT NULL,
    "position" jsonb,
    resolution text,
    "resolvedAt" timestamp with time zone,
    "resolvedById" uuid
);
CREATE TABLE public.documents (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    type text NOT NULL,
    "fileUrl" text NOT NULL,
    status text NOT NULL,
    reason text,
    "reviewedAt" timestamp with time zone
);
CREATE TABLE public.ended_tracks (
    id uuid NOT NULL,
    "purgeAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.files (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "ownerId" uuid NOT NULL,
    "viewerIds" uuid[],
    "usedBy" uuid[] DEFAULT '{}'::uuid[] NOT NULL
);
CREATE TABLE public.holds (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    purpose text NOT NULL,
    "refKind" text NOT NULL,
    "refId" uuid NOT NULL,
    "payerId" uuid NOT NULL,
    amount bigint NOT NULL,
    "endedAt" timestamp with time zone,
    CONSTRAINT holds_amount_not_negative CHECK ((amount >= 0))
);
CREATE TABLE public.idempotency_keys (
    "callerId" uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    answer text,
    "mentionedIds" uuid[],
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.invitations (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "bookingId" uuid NOT NULL,
    token text NOT NULL,
    "companionId" uuid,
    "holdId" uuid,
    CONSTRAINT invitations_paid_when_taken CHECK ((("companionId" IS NULL) = ("holdId" IS NULL)))
);
CREATE TABLE public.ledger_entries (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    purpose text NOT NULL,
    "refKind" text NOT NULL,
    "refId" uuid NOT NULL,
    "fromAccount" text NOT NULL,
    "fromUserId" uuid,
    "toAccount" text NOT NULL,
    "toUserId" uuid,
    amount bigint NOT NULL,
    CONSTRAINT ledger_entries_amount_positive CHECK ((amount > 0))
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    "dealKind" text NOT NULL,
    "dealId" uuid NOT NULL,
    "senderId" uuid NOT NULL,
    "recipientId" uuid NOT NULL,
    "clientId" text NOT NULL,
    body text NOT NULL,
    "sentAt" timestamp with time zone NOT NULL,
    "readAt" timestamp with time zone
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    "timestamp" bigint NOT NULL,
    name character varying NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.notifications (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    type text NOT NULL,
    payload jsonb NOT NULL,
    "readAt" timestamp with time zone
);
CREATE TABLE public.offers (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "requestId" uuid NOT NULL,
    "driverId" uuid NOT NULL,
    price integer NOT NULL,
    message text NOT NULL,
    status text NOT NULL
);
CREATE TABLE public.operator_sessions (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "operatorId" uuid NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.operators (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    email text NOT NULL,
    name text NOT NULL,
    "passwordHash" text NOT NULL,
    "disabledAt" timestamp with time zone
);
CREATE TABLE public.payment_sessions (
    id text NOT NULL,
    amount bigint NOT NULL,
    status text NOT NULL,
    "bankReference" text
);
CREATE TABLE public.places (
    id text NOT NULL,
    "nameAr" text NOT NULL,
    "nameEn" text NOT NULL,
    governorate text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CREATE TABLE public.price_guide_revisions (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "fuelPerLitre" bigint NOT NULL,
    "litresPer100Km" double precision NOT NULL,
    "wearPerKm" bigint NOT NULL
);
CREATE TABLE public.rate_counts (
    key text NOT NULL,
    count integer NOT NULL,
    "resetsAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.ratings (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "fromUserId" uuid NOT NULL,
    "toUserId" uuid NOT NULL,
    "dealKind" text NOT NULL,
    "dealId" uuid NOT NULL,
    "carId" uuid,
    stars smallint NOT NULL,
    comment text,
    CONSTRAINT ratings_stars_in_range CHECK (((stars >= 1) AND (stars <= 5)))
);
CREATE TABLE public.rentals (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "carId" uuid NOT NULL,
    "ownerId" uuid NOT NULL,
    "renterId" uuid NOT NULL,
    car jsonb NOT NULL,
    terms jsonb NOT NULL,
    status text NOT NULL,
    ending text,
    "startDate" date NOT NULL,
    "endDate" date NOT NULL,
    days integer NOT NULL,
    "pickupAt" timestamp with time zone NOT NULL,
    "returnAt" timestamp with time zone NOT NULL,
    amount bigint NOT NULL,
    paid bigint NOT NULL,
    earning bigint NOT NULL,
    "rentHoldIds" uuid[] NOT NULL,
    "depositHoldId" uuid,
    extension jsonb,
    handover jsonb,
    return jsonb,
    "licenceSeen" boolean NOT NULL,
    claim jsonb,
    disputes text[] NOT NULL,
    complaints jsonb DEFAULT '[]'::jsonb NOT NULL,
    resolution text,
    "answerBy" timestamp with time zone NOT NULL,
    "confirmedAt" timestamp with time zone,
    "endedAt" timestamp with time zone,
    "claimBy" timestamp with time zone,
    "alertsSent" text[] NOT NULL,
    "dueAt" timestamp with time zone,
    CONSTRAINT open_rental_has_deadline_or_operator CHECK (((NOT ((status = ANY (ARRAY['requested'::text, 'confirmed'::text, 'active'::text])) OR ("claimBy" IS NOT NULL))) OR ("dueAt" IS NOT NULL) OR (disputes <> '{}'::text[])))
);
CREATE TABLE public.ride_alerts (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    "originPlaceId" text NOT NULL,
    "destPlaceId" text NOT NULL,
    date date NOT NULL,
    seats integer NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.second_erasures (
    id uuid NOT NULL,
    "dueAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.service_requests (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "requesterId" uuid NOT NULL,
    "originPlaceId" text NOT NULL,
    "destPlaceId" text NOT NULL,
    date date NOT NULL,
    description text NOT NULL,
    budget integer NOT NULL,
    status text NOT NULL,
    "driverId" uuid,
    price integer,
    "holdId" uuid,
    "deliveredAt" timestamp with time zone,
    "dueAt" timestamp with time zone,
    "endedAt" timestamp with time zone,
    refund bigint
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.share_links (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "tripId" uuid NOT NULL,
    "makerId" uuid NOT NULL,
    token text NOT NULL,
    "revokedAt" timestamp with time zone
);
CREATE TABLE public.sign_in_codes (
    "phoneHash" text NOT NULL,
    "codeHash" text,
    "expiresAt" timestamp with time zone NOT NULL,
    failures integer DEFAULT 0 NOT NULL,
    "lockedUntil" timestamp with time zone
);
CREATE TABLE public.status_changes (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "subjectId" uuid NOT NULL,
    status text NOT NULL
);
CREATE TABLE public.strikes (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    subject jsonb NOT NULL,
    stranded boolean NOT NULL,
    "waivedAt" timestamp with time zone
);
CREATE TABLE public.suspended_numbers (
    "phoneHash" text NOT NULL
);
CREATE TABLE public.top_ups (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    amount bigint NOT NULL,
    status text NOT NULL,
    gateway text NOT NULL,
    reference text NOT NULL,
    reason text,
    "expiresAt" timestamp with time zone
);
CREATE TABLE public.transactions (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    purpose text NOT NULL,
    "refKind" text NOT NULL,
    "refId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    type text NOT NULL,
    amount bigint NOT NULL,
    status text NOT NULL,
    "reportableUntil" timestamp with time zone
);
CREATE TABLE public.trip_locations (
    "tripId" uuid NOT NULL,
    tick integer NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    "recordedAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.trip_parts (
    "tripId" uuid NOT NULL,
    "fromIndex" integer NOT NULL,
    "toIndex" integer NOT NULL,
    "fromPlaceId" text NOT NULL,
    "toPlaceId" text NOT NULL,
    "fromGovernorateId" text NOT NULL,
    "toGovernorateId" text NOT NULL,
    date date NOT NULL,
    "departAt" timestamp with time zone NOT NULL,
    "arriveAt" timestamp with time zone NOT NULL,
    price integer NOT NULL,
    "ratingRank" integer DEFAULT 500 NOT NULL
);
CREATE TABLE public.trips (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "driverId" uuid NOT NULL,
    status text NOT NULL,
    "seriesId" uuid,
    "vehicleId" uuid NOT NULL,
    car jsonb NOT NULL,
    "originPlaceId" text NOT NULL,
    "destPlaceId" text NOT NULL,
    stops jsonb NOT NULL,
    "departAt" timestamp with time zone NOT NULL,
    "arriveAt" timestamp with time zone NOT NULL,
    "seatsTotal" integer NOT NULL,
    "legSeatsLeft" integer[] NOT NULL,
    "pricePerSeat" integer NOT NULL,
    "legPrices" integer[] NOT NULL,
    "sharedCost" integer,
    tolls integer NOT NULL,
    "estimatedCost" integer NOT NULL,
    "autoAccept" boolean NOT NULL,
    notes text NOT NULL,
    luggage text NOT NULL,
    smoking boolean NOT NULL,
    pets boolean NOT NULL,
    "airConditioning" boolean NOT NULL,
    "twoInBack" boolean NOT NULL,
    "verifiedOnly" boolean NOT NULL,
    "womenOnly" boolean NOT NULL,
    "remindAt" timestamp with time zone,
    "closesAt" timestamp with time zone NOT NULL,
    "startedAt" timestamp with time zone,
    "endedAt" timestamp with time zone,
    CONSTRAINT trips_seats_in_range CHECK (((0 <= ALL ("legSeatsLeft")) AND ("seatsTotal" >= ALL ("legSeatsLeft"))))
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    phone text,
    name text DEFAULT ''::text NOT NULL,
    email text,
    "photoUrl" text,
    verification text DEFAULT 'none'::text NOT NULL,
    "licenceVerified" boolean DEFAULT false NOT NULL,
    "driverVerified" boolean DEFAULT false NOT NULL,
    gender text,
    "ratingAvg" double precision DEFAULT '0'::double precision NOT NULL,
    "ratingCount" integer DEFAULT 0 NOT NULL,
    "pushToken" text,
    "isSample" boolean DEFAULT false NOT NULL,
    "suspendedAt" timestamp with time zone,
    "deletedAt" timestamp with time zone
);
CREATE TABLE public.vehicles (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "ownerId" uuid NOT NULL,
    make text NOT NULL,
    model text NOT NULL,
    year integer NOT NULL,
    color text NOT NULL,
    plate text NOT NULL,
    seats integer NOT NULL
);
CREATE TABLE public.wallets (
    "userId" uuid NOT NULL,
    balance bigint NOT NULL,
    held bigint NOT NULL,
    CONSTRAINT wallets_balance_not_negative CHECK ((balance >= 0)),
    CONSTRAINT wallets_held_not_negative CHECK ((held >= 0))
);
CREATE TABLE public.withdrawals (
    id uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "userId" uuid NOT NULL,
    amount bigint NOT NULL,
    method text NOT NULL,
    "accountDetails" text NOT NULL,
    status text NOT NULL,
    "isClosing" boolean NOT NULL,
    "payableAt" timestamp with time zone NOT NULL,
    "reservedBy" uuid,
    "reservedUntil" timestamp with time zone,
    reference text,
    reason text,
    "decidedAt" timestamp with time zone,
    CONSTRAINT withdrawals_amount_positive CHECK ((amount > 0))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.audit_entries VALUES
	('01a2edc5-d0ec-754f-8a02-0822219f05b9', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'document.approved', '01a2edc5-d0d1-74b7-86ad-d5029354845f', '{"type": "national_id_front", "userId": "01a2edc5-c813-741b-8639-b6b199402c21"}'),
	('01a2edc5-d11a-762e-8945-7576c928e69f', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'document.approved', '01a2edc5-d109-7063-974a-1f3aa94476f9', '{"type": "national_id_back", "userId": "01a2edc5-c813-741b-8639-b6b199402c21"}'),
	('01a2edc5-d14c-7742-83fe-36543787534a', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'document.approved', '01a2edc5-d12f-71bc-b1b6-7e45b4367ef9', '{"type": "selfie", "userId": "01a2edc5-c813-741b-8639-b6b199402c21"}'),
	('01a2edc5-d17a-7459-bd64-12da2b62f633', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'document.approved', '01a2edc5-d162-737d-be8d-5a6cb7c11b05', '{"type": "driving_licence", "userId": "01a2edc5-c813-741b-8639-b6b199402c21"}'),
	('01a2edc5-d194-704d-92c3-35594f589fe8', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'document.approved', '01a2edc5-d187-70fb-9701-1717c5293bf7', '{"type": "vehicle_licence", "userId": "01a2edc5-c813-741b-8639-b6b199402c21"}'),
	('01a2edc5-d19a-77f9-ab39-367666ed1477', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'price_guide.changed', NULL, '{"wearPerKm": 200, "fuelPerLitre": 2400, "litresPer100Km": 7.5}'),
	('01a2edc5-d1ae-713a-ad59-0926d044e9ff', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'user.suspended', '01a2edc5-d19c-7789-8828-eea21e6afeb1', '{}'),
	('01a2edc5-d2e5-765c-990d-bb1f36afd779', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'operator.added', '01a2edc5-d2e5-765c-990d-b498e51c50fd', '{"email": "rania@example.com"}'),
	('01a2edc5-d2f8-730e-8ea2-e272c901726e', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', 'user.suspended', '01a2edc5-d2e8-718b-95e6-c382fe449fc6', '{"reason": "A forged licence"}');
INSERT INTO public.blocked_dates VALUES
	('01a2edc5-cd63-76ba-8042-013d30c90922', '2027-03-22');
INSERT INTO public.bookings VALUES
	('01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '2027-03-01 06:00:00+00', '01a2edc5-c939-7750-ae3c-dc91e52b69b0', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'accepted', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 250, 75000, '01a2edc5-c9d3-77ac-9087-8773e92c215d', NULL, '2027-03-01 18:00:00+00', '2027-03-03 06:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, NULL, NULL),
	('01a2edc5-c981-737a-88d0-5c86ca923aa8', '2027-03-01 06:00:00+00', '01a2edc5-c903-76a5-8150-cfe5f56a450f', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'completed', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-01 08:00:00+00', '2027-03-01 10:42:00+00', 250, 75000, '01a2edc5-c981-737a-88d0-60bcf70e4079', 20000, '2027-03-01 08:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, 'arrived', NULL, '2027-03-01 06:00:00+00'),
	('01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '2027-03-01 06:00:00+00', '01a2edc5-c973-7433-8c1d-b992c780093f', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'cancelled', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-06 08:00:00+00', '2027-03-06 10:42:00+00', 250, 75000, '01a2edc5-c9fb-7511-a3a8-95c8bbbc55b0', 0, '2027-03-01 18:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, 'trip_cancelled', NULL, '2027-03-01 06:00:00+00'),
	('01a2edc5-c9aa-73ee-879e-a7893e597bc2', '2027-03-01 06:00:00+00', '01a2edc5-c91f-73d9-831c-407e637fc3d3', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'accepted', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-02 08:00:00+00', '2027-03-02 10:42:00+00', 250, 75000, '01a2edc5-c9aa-73ee-879e-a8b905d116ea', NULL, '2027-03-01 18:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, NULL, NULL, NULL),
	('01a2edc5-cbc0-743e-a496-f9f92c627c95', '2027-03-02 08:00:00+00', '01a2edc5-c94c-763d-850e-d84fa8a69fbc', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'pending', 2, '', 0, 1, 'cairo', 'alexandria', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 250, 50000, '01a2edc5-cbc0-743e-a496-fdd78ffef4b4', NULL, '2027-03-02 20:00:00+00', '2027-03-02 18:00:00+00', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.car_reservations VALUES
	('01a2edc5-ca7e-779a-b301-df692fc6ebdf', '01a2edc5-ca6a-742e-b360-d2029db3f19b', '2027-03-02', '2027-03-03', 'rented'),
	('01a2edc5-ca98-7138-8728-36810133a845', '01a2edc5-ca8e-7436-b049-715425a18457', '2027-03-02', '2027-03-03', 'rented'),
	('01a2edc5-caad-734a-a8a8-769b2276a116', '01a2edc5-caa4-7138-92e2-70c20094f99e', '2027-03-02', '2027-03-03', 'rented'),
	('01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-cac1-7082-876f-3d6284dfa45c', '2027-03-02', '2027-03-03', 'rented'),
	('01a2edc5-cd47-722d-82ed-e82102669dec', '01a2edc5-cac1-7082-876f-3d6284dfa45c', '2027-03-04', '2027-03-04', 'requested'),
	('01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '01a2edc5-cd63-76ba-8042-013d30c90922', '2027-03-05', '2027-03-06', 'requested');
INSERT INTO public.cars VALUES
	('01a2edc5-ca6a-742e-b360-d2029db3f19b', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2edc5-ca8e-7436-b049-715425a18457', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2edc5-caa4-7138-92e2-70c20094f99e', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2edc5-cac1-7082-876f-3d6284dfa45c', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2edc5-cae7-75ab-b3e8-52b8004d748a', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2edc5-cb06-75ef-8e71-2a0152dc21f3', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 4, 1, NULL),
	('01a2edc5-cd63-76ba-8042-013d30c90922', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{/files/01a2edc5-cd58-763b-a96f-e3d0d683a3ea}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, false, false, true, 0, 0, NULL);
INSERT INTO public.cases VALUES
	('01a2edc5-cb70-76cd-ab0a-11b74cd5cd56', '2027-03-02 08:00:00+00', 'sos', 'emergency', 'open', 'trip', '01a2edc5-c91f-73d9-831c-407e637fc3d3', '01a2edc5-c91f-73d9-831c-407e637fc3d3', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', NULL, '', '{"lat": 30.46, "lon": 31.18}', NULL, NULL, NULL),
	('01a2edc5-cd13-7452-99a6-531124d5f3b4', '2027-03-02 08:00:00+00', 'dispute', 'owner_no_show', 'open', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', NULL, '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'That is not how it happened.', NULL, NULL, NULL, NULL),
	('01a2edc5-d1d5-7561-9174-dbb3cd2ba1b2', '2027-03-02 08:00:00+00', 'report', 'payment', 'open', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c903-76a5-8150-cfe5f56a450f', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'He asked for cash as well.', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES
	('01a2edc5-ce11-7609-8f1e-c588904ba2eb', '2027-03-02 08:00:00+00', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', 'selfie', '/files/01a2edc5-ce11-7609-8f1e-c958ba6dd671', 'pending', NULL, NULL),
	('01a2edc5-ce25-70e4-9822-8a4cc08e3318', '2027-03-02 08:00:00+00', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', 'national_id_front', '/files/01a2edc5-ce25-70e4-9822-8fd9f8bb9fed', 'pending', NULL, NULL),
	('01a2edc5-d0d1-74b7-86ad-d5029354845f', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'national_id_front', '/files/01a2edc5-d0d1-74b7-86ad-db47c58fb143', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2edc5-d109-7063-974a-1f3aa94476f9', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'national_id_back', '/files/01a2edc5-d109-7063-974a-2331665458ce', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2edc5-d12f-71bc-b1b6-7e45b4367ef9', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'selfie', '/files/01a2edc5-d12f-71bc-b1b6-83e3efa930af', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2edc5-d162-737d-be8d-5a6cb7c11b05', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'driving_licence', '/files/01a2edc5-d162-737d-be8d-5ecd3c3071ba', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2edc5-d187-70fb-9701-1717c5293bf7', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'vehicle_licence', '/files/01a2edc5-d187-70fb-9701-1ad669b53d9d', 'approved', NULL, '2027-03-02 08:00:00+00');
INSERT INTO public.ended_tracks VALUES
	('01a2edc5-c903-76a5-8150-cfe5f56a450f', '2027-03-31 06:00:00+00'),
	('01a2edc5-c973-7433-8c1d-b992c780093f', '2027-03-31 06:00:00+00');
INSERT INTO public.files VALUES
	('01a2edc5-cbeb-704e-aaa5-37fe7c0b6b8c', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-cad8-74f1-9ae0-8e24bf6a6445}'),
	('01a2edc5-cc32-75b6-9fc8-6e5944939895', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-caf7-711c-bf49-bfd5a67dbd88}'),
	('01a2edc5-cc5c-745e-bd46-e328c35ad6f8', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-cb12-71ae-95c7-fe331e34e5ec}'),
	('01a2edc5-cc94-7113-8ff1-bb694c8a3c48', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-caf7-711c-bf49-bfd5a67dbd88}'),
	('01a2edc5-ccd3-755b-99b0-f75a1029eae3', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-cb12-71ae-95c7-fe331e34e5ec}'),
	('01a2edc5-cd58-763b-a96f-e3d0d683a3ea', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', NULL, '{01a2edc5-cd63-76ba-8042-013d30c90922}'),
	('01a2edc5-cd83-7583-89ad-b46e6442fb60', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{01a2edc5-caad-734a-a8a8-769b2276a116}'),
	('01a2edc5-cdac-77ca-aef9-cc81e7198a2f', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21,01a2edc5-c7ff-74e9-a897-0e37a9cbb7da}', '{}'),
	('01a2edc5-ce11-7609-8f1e-c958ba6dd671', '2027-03-02 08:00:00+00', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', '{01a2edc5-c828-728d-8e54-8aa9fe22e80f}', '{01a2edc5-ce11-7609-8f1e-c588904ba2eb}'),
	('01a2edc5-ce25-70e4-9822-8fd9f8bb9fed', '2027-03-02 08:00:00+00', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', '{01a2edc5-c828-728d-8e54-8aa9fe22e80f}', '{01a2edc5-ce25-70e4-9822-8a4cc08e3318}'),
	('01a2edc5-d0d1-74b7-86ad-db47c58fb143', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21}', '{01a2edc5-d0d1-74b7-86ad-d5029354845f}'),
	('01a2edc5-d109-7063-974a-2331665458ce', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21}', '{01a2edc5-d109-7063-974a-1f3aa94476f9}'),
	('01a2edc5-d12f-71bc-b1b6-83e3efa930af', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21}', '{01a2edc5-d12f-71bc-b1b6-7e45b4367ef9}'),
	('01a2edc5-d162-737d-be8d-5ecd3c3071ba', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21}', '{01a2edc5-d162-737d-be8d-5a6cb7c11b05}'),
	('01a2edc5-d187-70fb-9701-1ad669b53d9d', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{01a2edc5-c813-741b-8639-b6b199402c21}', '{01a2edc5-d187-70fb-9701-1717c5293bf7}');
INSERT INTO public.holds VALUES
	('01a2edc5-c8a9-759a-863b-361c5e70ced7', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c882-75a7-b7c2-ef241965fde7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-c8c5-72c6-bf77-668709e2c108', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, '2027-03-01 06:00:00+00'),
	('01a2edc5-c9c2-733d-b8aa-bee5a7d250d7', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000, NULL),
	('01a2edc5-c9aa-73ee-879e-a8b905d116ea', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-c9ec-757f-b68e-1f70b9edf277', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000, NULL),
	('01a2edc5-c9d3-77ac-9087-8773e92c215d', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-c981-737a-88d0-60bcf70e4079', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, '2027-03-01 06:00:00+00'),
	('01a2edc5-c99b-731a-8d7e-4cd5a18ce562', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000, '2027-03-01 06:00:00+00'),
	('01a2edc5-c9fb-7511-a3a8-95c8bbbc55b0', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, '2027-03-01 06:00:00+00'),
	('01a2edc5-ca10-708e-ace7-d66a09168bfa', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000, '2027-03-01 06:00:00+00'),
	('01a2edc5-ca7f-74fc-a842-b91a5a273407', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, NULL),
	('01a2edc5-ca80-775d-b044-1c9aa83185ca', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-ca98-7138-8728-3bdf58c362a7', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, NULL),
	('01a2edc5-ca98-7138-8728-4aaa0c305fd9', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-caad-734a-a8a8-7bfd89fc48c9', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, NULL),
	('01a2edc5-caae-75da-a416-449067a0da43', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-cad9-74ab-83a4-2fcdc682823d', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, NULL),
	('01a2edc5-cada-7358-badc-e8f4467d1962', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-caf9-71e9-8b42-64fc401366ea', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-cb13-7645-8876-97f0e262bcaf', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-cbc0-743e-a496-fdd78ffef4b4', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2edc5-cbc0-743e-a496-f9f92c627c95', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL),
	('01a2edc5-caf8-7463-9beb-c26a00ed3f6a', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, '2027-03-02 08:00:00+00'),
	('01a2edc5-cb13-7645-8876-87f8bf53531a', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, '2027-03-02 08:00:00+00'),
	('01a2edc5-cd47-722d-82ed-e82102669dec', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 100000, NULL),
	('01a2edc5-cd72-71a7-83aa-53d34fa7dd8f', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000, NULL),
	('01a2edc5-cd72-71a7-83aa-6285819f9f85', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000, NULL);
INSERT INTO public.idempotency_keys VALUES
	('01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '1', 'p0rR13xKMDY8fuejjIOxMpigrsEjpYtAAJgeZRsrJNM=', '{"id":"01a2edc5-ce4c-74c8-8a25-185270bdbaa2","userId":"01a2edc5-c7ff-74e9-a897-0e37a9cbb7da","amount":20000,"status":"pending","gateway":"local","reference":"NBUBQRHR6X","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '{01a2edc5-ce4c-74c8-8a25-185270bdbaa2}', '2027-03-03 08:00:00+00'),
	('01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '2', 'p0rR13xKMDY8fuejjIOxMpigrsEjpYtAAJgeZRsrJNM=', '{"id":"01a2edc5-ce59-7128-8e14-c46162437c4e","userId":"01a2edc5-c7ff-74e9-a897-0e37a9cbb7da","amount":20000,"status":"pending","gateway":"local","reference":"YYN325DCGV","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '{01a2edc5-ce59-7128-8e14-c46162437c4e}', '2027-03-03 08:00:00+00'),
	('01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '3', 'p0rR13xKMDY8fuejjIOxMpigrsEjpYtAAJgeZRsrJNM=', '{"id":"01a2edc5-ce62-709e-9f63-1c7a90d10cab","userId":"01a2edc5-c7ff-74e9-a897-0e37a9cbb7da","amount":20000,"status":"pending","gateway":"local","reference":"F3DKCX23W2","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '{01a2edc5-ce62-709e-9f63-1c7a90d10cab}', '2027-03-03 08:00:00+00');
INSERT INTO public.invitations VALUES
	('01a2edc5-c991-70ec-8e67-9b9122e7c4ef', '2027-03-01 06:00:00+00', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'c969f4ca5c51a39bcc6e1c3cd6fb7c2d', '01a2edc5-c81b-750e-b715-ccada1bf86ed', '01a2edc5-c99b-731a-8d7e-4cd5a18ce562'),
	('01a2edc5-c9b6-763b-9ad3-8e69da6a88af', '2027-03-01 06:00:00+00', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', 'cc6edd7436a7688b86ee9bfc1772f7ef', '01a2edc5-c81b-750e-b715-ccada1bf86ed', '01a2edc5-c9c2-733d-b8aa-bee5a7d250d7'),
	('01a2edc5-c9e1-778a-a23b-0e484d393c74', '2027-03-01 06:00:00+00', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '96323a16279263e6ee8c9310b16ca5cc', '01a2edc5-c81b-750e-b715-ccada1bf86ed', '01a2edc5-c9ec-757f-b68e-1f70b9edf277'),
	('01a2edc5-ca06-710d-ad02-b4e234937c83', '2027-03-01 06:00:00+00', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '85306cc2e501c2445da4f31c63f57253', '01a2edc5-c81b-750e-b715-ccada1bf86ed', '01a2edc5-ca10-708e-ace7-d66a09168bfa'),
	('01a2edc5-ca4c-765b-913c-2e04ccf95414', '2027-03-01 06:00:00+00', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', 'c40e34e92dcde3dc0d6973ff7233afbe', NULL, NULL);
INSERT INTO public.ledger_entries VALUES
	('01a2edc5-c80b-73f8-9437-f46a7f1c59e3', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c80a-752b-82a1-6a2ff51cf942', 'top_up', NULL, 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 10000000),
	('01a2edc5-c818-7623-9cb9-de0511563f1b', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c818-7623-9cb9-db5a0b3c04f5', 'top_up', NULL, 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 1000000),
	('01a2edc5-c81f-77bb-9f5b-c46fd1ab9077', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c81f-77bb-9f5b-c0488bdf2d15', 'top_up', NULL, 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 1000000),
	('01a2edc5-c825-76fc-878a-ad01dab7ac13', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c825-76fc-878a-a84484ce4e32', 'top_up', NULL, 'spendable', '01a2edc5-c822-7357-b700-537f6f6bd849', 500000),
	('01a2edc5-c82b-70a8-b2e6-030615102c78', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c82b-70a8-b2e5-ff0540547dac', 'top_up', NULL, 'spendable', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', 500000),
	('01a2edc5-c8a9-759a-863b-3858c06efd45', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c882-75a7-b7c2-ef241965fde7', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-c8c5-72c6-bf77-6808b2f62bbe', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-c8d5-7738-ac62-387df9f6a6dc', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 45000),
	('01a2edc5-c8d6-772f-85db-adf453fec5fb', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'fee', NULL, 5000),
	('01a2edc5-c983-769f-bba0-bff9142f9bd8', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 75000),
	('01a2edc5-c99b-731a-8d7e-51f05d8eaf33', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000),
	('01a2edc5-c99d-759c-a5c8-feae0f4d1d98', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 25000),
	('01a2edc5-c9ab-70e5-9d9f-47d6309d323c', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 75000),
	('01a2edc5-c9c2-733d-b8aa-c149590b9c87', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000),
	('01a2edc5-c9c3-7389-a714-1285d7680156', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 25000),
	('01a2edc5-c9d4-7038-92a5-e55e7a9d6169', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 75000),
	('01a2edc5-c9ec-757f-b68e-2177d803b942', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000),
	('01a2edc5-c9ed-72b2-a232-06fbaaab46cf', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 25000),
	('01a2edc5-c9fc-7500-8f24-51b186775f36', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 75000),
	('01a2edc5-ca10-708e-ace7-dae3d96fd0fd', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000),
	('01a2edc5-ca12-757d-9402-f21f6950ccd9', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 25000),
	('01a2edc5-ca2e-7669-884e-7122d99271e7', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 36000),
	('01a2edc5-ca2e-7669-884e-77e6ccaffb5e', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'fee', NULL, 4000),
	('01a2edc5-ca2f-76b2-b172-6e1aa75e71f0', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 10000),
	('01a2edc5-ca30-709f-a384-762b063a4518', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 18000),
	('01a2edc5-ca30-709f-a384-784815aab8f4', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'fee', NULL, 2000),
	('01a2edc5-ca31-71c9-8a43-0a838d08f318', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 5000),
	('01a2edc5-ca3f-74fd-add4-eefeb820b7fc', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-ca40-703a-ad58-e8402cce08c3', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'held', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'spendable', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 25000),
	('01a2edc5-ca7f-74fc-a842-bf5137bcd182', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-ca80-775d-b044-23b3749d99a6', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-ca98-7138-8728-3f8442b5d26f', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-ca98-7138-8728-4db3e25515a9', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-caad-734a-a8a8-7e0e8d92046c', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-caae-75da-a416-48a553ec5463', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-cad9-74ab-83a4-3362203b6253', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-cada-7358-badc-ec6df835d567', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-caf8-7463-9beb-c44f2ec9e389', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-caf9-71e9-8b42-6b91a5d41f24', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-cb13-7645-8876-8971d59f13ab', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-cb13-7645-8876-9ae5d83cdd77', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-cbc1-7719-8bac-ac492a830d2a', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2edc5-cbc0-743e-a496-f9f92c627c95', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-ccbb-7257-9f83-8777a99465c1', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 180000),
	('01a2edc5-ccbb-7257-9f83-8a85679adc76', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'fee', NULL, 20000),
	('01a2edc5-cd05-73a4-8d76-efb766d1163e', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'spendable', '01a2edc5-c813-741b-8639-b6b199402c21', 180000),
	('01a2edc5-cd05-73a4-8d76-f3f3cc0e9991', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'fee', NULL, 20000),
	('01a2edc5-cd47-722d-82ed-ee3b5ef5a342', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 100000),
	('01a2edc5-cd72-71a7-83aa-55639c8630d0', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 200000),
	('01a2edc5-cd72-71a7-83aa-64eda3ab7da7', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'held', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 50000),
	('01a2edc5-ce6b-7580-ac32-bb0c9d6d3dc3', '2027-03-02 08:00:00+00', 'top_up', 'top_up', '01a2edc5-ce4c-74c8-8a25-185270bdbaa2', 'top_up', NULL, 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 20000),
	('01a2edc5-ce74-73fc-b597-94d60bac21f8', '2027-03-02 08:00:00+00', 'withdrawal', 'withdrawal', '01a2edc5-ce73-751d-b7c8-4e62d933c03f', 'spendable', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'payout', NULL, 10000);
INSERT INTO public.messages VALUES
	('01a2edc5-cba0-703f-9c12-47a4679e12bc', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', '1', 'حمدًا لله على السلامة 🙏', '2027-03-02 08:00:00+00', NULL),
	('01a2edc5-cbb1-7199-a373-67ee6cad1cc9', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '1', 'حمدًا لله على السلامة 🙏', '2027-03-02 08:00:00+00', NULL);
INSERT INTO public.migrations VALUES
	(1, 1799000000000, 'Extensions1799000000000'),
	(2, 1799279170000, 'Schema1799279170000'),
	(3, 1799279180000, 'AppendOnlyLedger1799279180000'),
	(4, 1799279190000, 'UserSearch1799279190000');
INSERT INTO public.notifications VALUES
	('01a2edc5-c89d-72c6-a969-819d4386fe85', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'offer_received', '{"details": {"amount": 50000, "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c882-75a7-b7c2-ef241965fde7", "kind": "service_request"}}', NULL),
	('01a2edc5-c8ac-7638-8ea6-e60f910c9f52', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'offer_accepted', '{"details": {"toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c882-75a7-b7c2-ef241965fde7", "kind": "service_request"}}', NULL),
	('01a2edc5-c8b9-71e9-878b-161f70e5cf02', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'offer_received', '{"details": {"amount": 50000, "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c88c-7144-af92-95235227ecbd", "kind": "service_request"}}', NULL),
	('01a2edc5-c8c8-723c-8f9c-3cb98aff59a0', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'offer_accepted', '{"details": {"toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c88c-7144-af92-95235227ecbd", "kind": "service_request"}}', NULL),
	('01a2edc5-c8d8-7460-b986-5346568eda9d', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'job_paid', '{"details": {"amount": 45000, "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c88c-7144-af92-95235227ecbd", "kind": "service_request"}}', NULL),
	('01a2edc5-c8d9-70cd-afe5-22890b0f9ec5', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'job_completed', '{"details": {"amount": 50000, "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c88c-7144-af92-95235227ecbd", "kind": "service_request"}}', NULL),
	('01a2edc5-c8e7-75de-83b0-3e653f65a106', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'offer_received', '{"details": {"amount": 50000, "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c876-762a-b3da-35def5eecb8b", "kind": "service_request"}}', NULL),
	('01a2edc5-c985-769a-99b0-4b9f7bea12de', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-c99e-704f-899d-36b1ff0a90f4', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-c9ad-7083-ad79-6825dbce1f4d', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9aa-73ee-879e-a7893e597bc2", "kind": "booking"}}', NULL),
	('01a2edc5-c9c4-7519-9353-4fec1c89f997', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9aa-73ee-879e-a7893e597bc2", "kind": "booking"}}', NULL),
	('01a2edc5-c9d6-724e-96b1-952933fbda9f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-03T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9d3-77ac-9087-8339e5e2be2b", "kind": "booking"}}', NULL),
	('01a2edc5-c9ef-756d-a61d-2ebf3d4d82c1', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-03T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9d3-77ac-9087-8339e5e2be2b", "kind": "booking"}}', NULL),
	('01a2edc5-c9fe-77cf-969f-147aa6222f3f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1", "kind": "booking"}}', NULL),
	('01a2edc5-ca14-7577-a601-23f1adda71b0', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1", "kind": "booking"}}', NULL),
	('01a2edc5-ca21-741a-972f-136be4bb0b1a', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-ca22-704a-b006-765046d3efa6', '2027-03-01 06:00:00+00', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-ca32-7078-b7e4-763e637e9501', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'ride_completed', '{"details": {"paid": 40000, "seats": 3, "refund": 10000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-ca32-7078-b7e4-7a754481e015', '2027-03-01 06:00:00+00', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'ride_completed', '{"details": {"paid": 20000, "seats": 3, "refund": 5000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-ca40-703a-ad58-f2c97cd20300', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'ride_cancelled', '{"details": {"paid": 0, "seats": 3, "refund": 50000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1", "kind": "booking"}}', NULL),
	('01a2edc5-ca41-71ff-8374-d52fa1c9b04f', '2027-03-01 06:00:00+00', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'ride_cancelled', '{"details": {"paid": 0, "seats": 3, "refund": 25000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1", "kind": "booking"}}', NULL),
	('01a2edc5-ca85-728b-825d-081fa027fc79', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-ca7e-779a-b301-df692fc6ebdf", "kind": "rental"}}', NULL),
	('01a2edc5-ca9c-723c-afa6-b5dd962caa7f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-ca98-7138-8728-36810133a845", "kind": "rental"}}', NULL),
	('01a2edc5-cab1-7788-8f48-04ceff066f05', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-caad-734a-a8a8-769b2276a116", "kind": "rental"}}', NULL),
	('01a2edc5-cadd-736b-a2a4-4390b5c44ed0', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cad8-74f1-9ae0-8e24bf6a6445", "kind": "rental"}}', NULL),
	('01a2edc5-cafd-752b-a669-5e8595d3ced7', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-cb17-70df-8308-b93e2cd1965f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cb5a-721e-bce8-94822d4bc1e8', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9aa-73ee-879e-a7893e597bc2", "kind": "booking"}}', NULL),
	('01a2edc5-cb5b-7579-bb12-ef3547ee34fb', '2027-03-02 08:00:00+00', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-c9aa-73ee-879e-a7893e597bc2", "kind": "booking"}}', NULL),
	('01a2edc5-cba6-774b-938a-4a23432143be', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'new_message', '{"details": {}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-cbb5-70bf-b870-589dbd1621f0', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'new_message', '{"details": {}, "subject": {"id": "01a2edc5-c981-737a-88d0-5c86ca923aa8", "kind": "booking"}}', NULL),
	('01a2edc5-cbc3-72cb-8e3d-8487872f8a9d', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'booking_requested', '{"details": {"seats": 2, "departAt": "2027-03-04T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2edc5-cbc0-743e-a496-f9f92c627c95", "kind": "booking"}}', NULL),
	('01a2edc5-cc09-7182-a836-a1145065d4a2', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-cad8-74f1-9ae0-8e24bf6a6445", "kind": "rental"}}', NULL),
	('01a2edc5-cc1a-7579-b6c3-c9917b3054bc', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cad8-74f1-9ae0-8e24bf6a6445", "kind": "rental"}}', NULL),
	('01a2edc5-cc1a-7579-b6c3-ccb053d226a9', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cad8-74f1-9ae0-8e24bf6a6445", "kind": "rental"}}', NULL),
	('01a2edc5-cc3e-7196-8239-dbbf8a823c78', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-cc49-76e9-98ab-392369b398c8', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-cc49-76e9-98ab-3e7d0feaae68', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-cc6f-718a-87a3-6d5a763ac390', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cc7b-72d4-a743-82585aa4b645', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cc7b-72d4-a743-8418187e7af8', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-ccae-74ac-9372-5a4caf1db868', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_return_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-ccbf-7157-8566-db4827d80bc0', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_returned', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-ccc0-7268-b115-1d969c193305', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_paid', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2edc5-caf7-711c-bf49-bfd5a67dbd88", "kind": "rental"}}', NULL),
	('01a2edc5-ccee-7474-a3d2-eb354d4b292c', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_return_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd08-7569-88d9-b0d800f45949', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_returned', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd08-7569-88d9-b7198dd13dbe', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_paid', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd17-7316-8ae1-2b01e1e6c5cf', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_disputed', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-ca98-7138-8728-36810133a845", "kind": "rental"}}', NULL),
	('01a2edc5-cd28-760c-9b06-f900d45f9065', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_claim_made', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 20000, "answerBy": "2027-03-04T10:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd37-7578-a41e-0fd33acde21e', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rating_received', '{"details": {}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd3f-760b-8e91-6395bbd8d9aa', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rating_received', '{"details": {}, "subject": {"id": "01a2edc5-cb12-71ae-95c7-fe331e34e5ec", "kind": "rental"}}', NULL),
	('01a2edc5-cd4a-70ff-bf3b-06b006455d7f', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_extension_requested', '{"details": {"dates": "2027-03-02/2027-03-03", "endDate": "2027-03-04"}, "subject": {"id": "01a2edc5-cad8-74f1-9ae0-8e24bf6a6445", "kind": "rental"}}', NULL),
	('01a2edc5-cd75-729a-b0f3-194398e74f79', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental_requested', '{"details": {"dates": "2027-03-05/2027-03-06", "answerBy": "2027-03-02T22:00:00.000+02:00"}, "subject": {"id": "01a2edc5-cd71-739b-92f4-a7c9c934bfc7", "kind": "rental"}}', NULL),
	('01a2edc5-cd92-776c-aefa-243f53e3cd6f', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2edc5-caad-734a-a8a8-769b2276a116", "kind": "rental"}}', NULL),
	('01a2edc5-d14c-7742-83fe-3175dcd839f8', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'identity_verified', '{"details": {}, "subject": {"id": "01a2edc5-d12f-71bc-b1b6-7e45b4367ef9", "kind": "document"}}', NULL),
	('01a2edc5-d179-7527-b6dc-9d0d58d09cd8', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'licence_verified', '{"details": {}, "subject": {"id": "01a2edc5-d162-737d-be8d-5a6cb7c11b05", "kind": "document"}}', NULL),
	('01a2edc5-d194-704d-92c3-31d6ca8d7d47', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'driver_verified', '{"details": {}, "subject": {"id": "01a2edc5-d187-70fb-9701-1717c5293bf7", "kind": "document"}}', NULL),
	('01a2edc5-d2f9-730d-be28-4f8559b424e2', '2027-03-02 08:00:00+00', '01a2edc5-d2e8-718b-95e6-c382fe449fc6', 'account_suspended', '{"details": {}, "subject": {"id": "01a2edc5-d2e8-718b-95e6-c382fe449fc6", "kind": "user"}}', NULL);
INSERT INTO public.offers VALUES
	('01a2edc5-c89b-74ec-aefd-463c1be391e5', '2027-03-01 06:00:00+00', '01a2edc5-c882-75a7-b7c2-ef241965fde7', '01a2edc5-c813-741b-8639-b6b199402c21', 500, 'I have a van', 'accepted'),
	('01a2edc5-c8b9-71e9-878b-136135eaf348', '2027-03-01 06:00:00+00', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c813-741b-8639-b6b199402c21', 500, 'I have a van', 'accepted'),
	('01a2edc5-c8e6-767f-ad75-7ac4460ddc75', '2027-03-01 06:00:00+00', '01a2edc5-c876-762a-b3da-35def5eecb8b', '01a2edc5-c813-741b-8639-b6b199402c21', 500, 'I have a van', 'sent');
INSERT INTO public.operator_sessions VALUES
	('01a2edc5-d0b6-77af-a1dd-ffbbf0a768c9', '2027-03-02 08:00:00+00', '01a2edc5-cfa3-7746-8d12-f1f88247ec21', '2027-03-02 20:00:00+00');
INSERT INTO public.operators VALUES
	('01a2edc5-cfa3-7746-8d12-f1f88247ec21', '2027-03-02 08:00:00+00', 'operator@example.com', 'Operator', 'd0cc480a9ba083246f71a6cc87677d93:8d9044f2605df7bcbffe213f73ea2aa02ef3e14d390b88a2f9f8e309c54f4ef7', NULL),
	('01a2edc5-d2e5-765c-990d-b498e51c50fd', '2027-03-02 08:00:00+00', 'rania@example.com', 'Rania', 'e986d8de1b6ed68eaa695267bd20150a:c84b5099ece36c503325713d72d3c64ba9a844b11e93ac611ebff1e591030c37', NULL);
INSERT INTO public.payment_sessions VALUES
	('YYN325DCGV', 20000, 'pending', NULL),
	('F3DKCX23W2', 20000, 'pending', NULL),
	('NBUBQRHR6X', 20000, 'done', NULL);
INSERT INTO public.places VALUES
	('cairo', 'القاهرة', 'Cairo', 'Cairo', 30.06263, 31.24967),
	('new-cairo', 'القاهرة الجديدة', 'New Cairo', 'Cairo', 30.03, 31.47),
	('new-administrative-capital', 'العاصمة الإدارية الجديدة', 'New Administrative Capital', 'Cairo', 30.01, 31.74),
	('shorouk', 'الشروق', 'Shorouk', 'Cairo', 30.13806, 31.61556),
	('badr', 'بدر', 'Badr', 'Cairo', 30.136, 31.715),
	('madinaty', 'مدينتي', 'Madinaty', 'Cairo', 30.09, 31.64),
	('15th-of-may', 'الخامس عشر من مايو', '15th of May', 'Cairo', 29.85, 31.38),
	('giza', 'الجيزة', 'Giza', 'Giza', 30.00944, 31.20861),
	('6th-of-october', 'السادس من أكتوبر', '6th of October', 'Giza', 29.97, 30.94),
	('sheikh-zayed', 'الشيخ زايد', 'Sheikh Zayed', 'Giza', 30.02, 31),
	('hawamdeya', 'الحوامدية', 'Hawamdeya', 'Giza', 29.9, 31.25),
	('kerdasa', 'كرداسة', 'Kerdasa', 'Giza', 30.03103, 31.11109),
	('ausim', 'أوسيم', 'Ausim', 'Giza', 30.12303, 31.13571),
	('el-saff', 'الصف', 'El Saff', 'Giza', 29.56472, 31.28111),
	('el-ayat', 'العياط', 'El Ayat', 'Giza', 29.61972, 31.2575),
	('bahariya-oasis', 'الواحات البحرية', 'Bahariya Oasis', 'Giza', 28.34827, 28.86936),
	('atfih', 'أطفيح', 'Atfih', 'Giza', 29.4075, 31.2525),
	('badrashin', 'البدرشين', 'Badrashin', 'Giza', 29.85, 31.26667),
	('abu-el-nomros', 'أبو النمرس', 'Abu El Nomros', 'Giza', 29.95, 31.2),
	('manshiyet-el-kanater', 'منشأة القناطر', 'Manshiyet El Kanater', 'Giza', 30.18479, 31.10649),
	('alexandria', 'الإسكندرية', 'Alexandria', 'Alexandria', 31.20176, 29.91582),
	('borg-el-arab', 'برج العرب', 'Borg El Arab', 'Alexandria', 30.88525, 29.57721),
	('banha', 'بنها', 'Banha', 'Qalyubia', 30.45977, 31.1842),
	('shubra-el-kheima', 'شبرا الخيمة', 'Shubra El Kheima', 'Qalyubia', 30.12511, 31.25053),
	('khosous', 'الخصوص', 'Khosous', 'Qalyubia', 30.15293, 31.31501),
	('qalyub', 'قليوب', 'Qalyub', 'Qalyubia', 30.17922, 31.2056),
	('obour', 'العبور', 'Obour', 'Qalyubia', 30.22886, 31.48149),
	('toukh', 'طوخ', 'Toukh', 'Qalyubia', 30.35487, 31.20105),
	('khanka', 'الخانكة', 'Khanka', 'Qalyubia', 30.21035, 31.36812),
	('shebin-el-kanater', 'شبين القناطر', 'Shebin El Kanater', 'Qalyubia', 30.31269, 31.32018),
	('el-kanater-el-khayreya', 'القناطر الخيرية', 'El Kanater El Khayreya', 'Qalyubia', 30.19327, 31.13703),
	('qaha', 'قها', 'Qaha', 'Qalyubia', 30.28011, 31.20531),
	('kafr-shukr', 'كفر شكر', 'Kafr Shukr', 'Qalyubia', 30.54972, 31.24444),
	('mansoura', 'المنصورة', 'Mansoura', 'Dakahlia', 31.03637, 31.38069),
	('matareya', 'المطرية', 'Matareya', 'Dakahlia', 31.18287, 32.03108),
	('talkha', 'طلخا', 'Talkha', 'Dakahlia', 31.0539, 31.37787),
	('mit-ghamr', 'ميت غمر', 'Mit Ghamr', 'Dakahlia', 30.71524, 31.2592),
	('dekernes', 'دكرنس', 'Dekernes', 'Dakahlia', 31.08898, 31.59478),
	('belqas', 'بلقاس', 'Belqas', 'Dakahlia', 31.21452, 31.35798),
	('manzala', 'المنزلة', 'Manzala', 'Dakahlia', 31.15823, 31.936),
	('senbellawein', 'السنبلاوين', 'Senbellawein', 'Dakahlia', 30.88251, 31.46275),
	('gamaleya', 'الجمالية', 'Gamaleya', 'Dakahlia', 31.18065, 31.86497),
	('menyet-el-nasr', 'منية النصر', 'Menyet El Nasr', 'Dakahlia', 31.12624, 31.64313),
	('sherbin', 'شربين', 'Sherbin', 'Dakahlia', 31.19688, 31.5243),
	('aga', 'أجا', 'Aga', 'Dakahlia', 30.94162, 31.29039),
	('temay-el-amdid', 'تمي الأمديد', 'Temay El Amdid', 'Dakahlia', 30.94384, 31.52926),
	('nabaroh', 'نبروه', 'Nabaroh', 'Dakahlia', 31.09755, 31.30312),
	('mit-salsil', 'ميت سلسيل', 'Mit Salsil', 'Dakahlia', 31.16757, 31.80125),
	('mahallet-damana', 'محلة دمنة', 'Mahallet Damana', 'Dakahlia', 31.07287, 31.49503),
	('beni-ebeid', 'بني عبيد', 'Beni Ebeid', 'Dakahlia', 31.02, 31.65),
	('gamasa', 'جمصة', 'Gamasa', 'Dakahlia', 31.44, 31.54),
	('new-mansoura', 'المنصورة الجديدة', 'New Mansoura', 'Dakahlia', 31.47, 31.45),
	('hurghada', 'الغردقة', 'Hurghada', 'Red Sea', 27.25738, 33.81291),
	('safaga', 'سفاجا', 'Safaga', 'Red Sea', 26.74906, 33.93891),
	('ras-gharib', 'رأس غارب', 'Ras Gharib', 'Red Sea', 28.35831, 33.07829),
	('quseir', 'القصير', 'Quseir', 'Red Sea', 26.10611, 34.27716),
	('el-gouna', 'الجونة', 'El Gouna', 'Red Sea', 27.39417, 33.67825),
	('marsa-alam', 'مرسى علم', 'Marsa Alam', 'Red Sea', 25.06305, 34.89005),
	('port-ghalib', 'بورت غالب', 'Port Ghalib', 'Red Sea', 25.53, 34.63),
	('makadi-bay', 'خليج مكادي', 'Makadi Bay', 'Red Sea', 26.99123, 33.89952),
	('zaafarana', 'الزعفرانة', 'Zaafarana', 'Red Sea', 29.11007, 32.66012),
	('shalateen', 'الشلاتين', 'Shalateen', 'Red Sea', 23.13235, 35.59094),
	('damanhour', 'دمنهور', 'Damanhour', 'Beheira', 31.03408, 30.46823),
	('kafr-el-dawar', 'كفر الدوار', 'Kafr El Dawar', 'Beheira', 31.13379, 30.12969),
	('edku', 'إدكو', 'Edku', 'Beheira', 31.3073, 30.2981),
	('rashid', 'رشيد', 'Rashid', 'Beheira', 31.39951, 30.41718),
	('hosh-eissa', 'حوش عيسى', 'Hosh Eissa', 'Beheira', 30.9128, 30.29019),
	('abu-el-matamir', 'أبو المطامير', 'Abu El Matamir', 'Beheira', 30.91018, 30.17438),
	('delengat', 'الدلنجات', 'Delengat', 'Beheira', 30.82796, 30.53552),
	('kom-hamada', 'كوم حمادة', 'Kom Hamada', 'Beheira', 30.76128, 30.69972),
	('shubrakhit', 'شبراخيت', 'Shubrakhit', 'Beheira', 31.02795, 30.71493),
	('itay-el-baroud', 'إيتاي البارود', 'Itay El Baroud', 'Beheira', 30.88697, 30.66724),
	('rahmaneya', 'الرحمانية', 'Rahmaneya', 'Beheira', 31.10483, 30.64135),
	('mahmoudeya', 'المحمودية', 'Mahmoudeya', 'Beheira', 31.18352, 30.52448),
	('abu-hommos', 'أبو حمص', 'Abu Hommos', 'Beheira', 31.09311, 30.31418),
	('nubaria', 'النوبارية', 'Nubaria', 'Beheira', 30.6687, 30.07391),
	('markaz-badr', 'مركز بدر', 'Markaz Badr', 'Beheira', 30.575, 30.71111),
	('wadi-el-natrun', 'وادي النطرون', 'Wadi El Natrun', 'Beheira', 30.37746, 30.35032),
	('fayoum', 'الفيوم', 'Fayoum', 'Fayoum', 29.30995, 30.8418),
	('sennoures', 'سنورس', 'Sennoures', 'Fayoum', 29.41345, 30.86579),
	('ibshaway', 'إبشواي', 'Ibshaway', 'Fayoum', 29.35896, 30.68061),
	('tamiya', 'طامية', 'Tamiya', 'Fayoum', 29.47639, 30.96119),
	('itsa', 'إطسا', 'Itsa', 'Fayoum', 29.2376, 30.78944),
	('youssef-el-seddik', 'يوسف الصديق', 'Youssef El Seddik', 'Fayoum', 29.385, 30.557),
	('tanta', 'طنطا', 'Tanta', 'Gharbia', 30.78847, 31.00192),
	('el-mahalla-el-kubra', 'المحلة الكبرى', 'El Mahalla El Kubra', 'Gharbia', 30.97063, 31.1669),
	('zefta', 'زفتى', 'Zefta', 'Gharbia', 30.7142, 31.24425),
	('kafr-el-zayat', 'كفر الزيات', 'Kafr El Zayat', 'Gharbia', 30.8248, 30.81805),
	('basyoun', 'بسيون', 'Basyoun', 'Gharbia', 30.93976, 30.81338),
	('samannoud', 'سمنود', 'Samannoud', 'Gharbia', 30.9616, 31.24069),
	('qotour', 'قطور', 'Qotour', 'Gharbia', 30.97225, 30.95614),
	('el-santa', 'السنطة', 'El Santa', 'Gharbia', 30.74614, 31.12964),
	('ismailia', 'الإسماعيلية', 'Ismailia', 'Ismailia', 30.60427, 32.27225),
	('fayed', 'فايد', 'Fayed', 'Ismailia', 30.31263, 32.30935),
	('qantara-gharb', 'القنطرة غرب', 'Qantara Gharb', 'Ismailia', 30.85711, 32.31183),
	('qantara-shark', 'القنطرة شرق', 'Qantara Shark', 'Ismailia', 30.85, 32.33),
	('el-tal-el-kebir', 'التل الكبير', 'El Tal El Kebir', 'Ismailia', 30.54323, 31.78504),
	('kassassin', 'القصاصين', 'Kassassin', 'Ismailia', 30.56412, 31.93386),
	('abu-suweir', 'أبو صوير', 'Abu Suweir', 'Ismailia', 30.56977, 32.1146),
	('shebin-el-kom', 'شبين الكوم', 'Shebin El Kom', 'Menoufia', 30.55258, 31.00904),
	('menouf', 'منوف', 'Menouf', 'Menoufia', 30.46597, 30.93199),
	('ashmoun', 'أشمون', 'Ashmoun', 'Menoufia', 30.29735, 30.97641),
	('tala', 'تلا', 'Tala', 'Menoufia', 30.6798, 30.94364),
	('el-shohada', 'الشهداء', 'El Shohada', 'Menoufia', 30.59683, 30.89931),
	('quesna', 'قويسنا', 'Quesna', 'Menoufia', 30.56482, 31.15777),
	('el-bagour', 'الباجور', 'El Bagour', 'Menoufia', 30.43046, 31.03679),
	('sadat-city', 'مدينة السادات', 'Sadat City', 'Menoufia', 30.36742, 30.50871),
	('sers-el-layan', 'سرس الليان', 'Sers El Layan', 'Menoufia', 30.4428, 30.96975),
	('berket-el-sabaa', 'بركة السبع', 'Berket El Sabaa', 'Menoufia', 30.62914, 31.08235),
	('minya', 'المنيا', 'Minya', 'Minya', 28.09193, 30.75813),
	('mallawi', 'ملوي', 'Mallawi', 'Minya', 27.73264, 30.84129),
	('samalout', 'سمالوط', 'Samalout', 'Minya', 28.31214, 30.71007),
	('maghagha', 'مغاغة', 'Maghagha', 'Minya', 28.64776, 30.841),
	('beni-mazar', 'بني مزار', 'Beni Mazar', 'Minya', 28.49456, 30.80526),
	('abu-qurqas', 'أبو قرقاص', 'Abu Qurqas', 'Minya', 27.93043, 30.83826),
	('matay', 'مطاي', 'Matay', 'Minya', 28.41866, 30.77861),
	('deir-mawas', 'دير مواس', 'Deir Mawas', 'Minya', 27.64148, 30.85012),
	('el-edwa', 'العدوة', 'El Edwa', 'Minya', 28.69919, 30.7673),
	('new-minya', 'المنيا الجديدة', 'New Minya', 'Minya', 28.08639, 30.81464),
	('kharga', 'الخارجة', 'Kharga', 'New Valley', 25.45101, 30.54653),
	('dakhla', 'الداخلة', 'Dakhla', 'New Valley', 25.48742, 28.97918),
	('farafra', 'الفرافرة', 'Farafra', 'New Valley', 27.0568, 27.96979),
	('baris', 'باريس', 'Baris', 'New Valley', 24.67, 30.6),
	('zagazig', 'الزقازيق', 'Zagazig', 'Sharqia', 30.58768, 31.502),
	('10th-of-ramadan', 'العاشر من رمضان', '10th of Ramadan', 'Sharqia', 30.29636, 31.74633),
	('belbeis', 'بلبيس', 'Belbeis', 'Sharqia', 30.42039, 31.56223),
	('abu-kebir', 'أبو كبير', 'Abu Kebir', 'Sharqia', 30.72508, 31.67148),
	('faqous', 'فاقوس', 'Faqous', 'Sharqia', 30.72816, 31.79697),
	('el-qurein', 'القرين', 'El Qurein', 'Sharqia', 30.61618, 31.73514),
	('diarb-negm', 'ديرب نجم', 'Diarb Negm', 'Sharqia', 30.75438, 31.44016),
	('mashtoul-el-souk', 'مشتول السوق', 'Mashtoul El Souk', 'Sharqia', 30.36056, 31.3776),
	('hehia', 'ههيا', 'Hehia', 'Sharqia', 30.6713, 31.58801),
	('el-qanayat', 'القنايات', 'El Qanayat', 'Sharqia', 30.61927, 31.46165),
	('kafr-saqr', 'كفر صقر', 'Kafr Saqr', 'Sharqia', 30.79336, 31.62575),
	('ibrahimeya', 'الإبراهيمية', 'Ibrahimeya', 'Sharqia', 30.71877, 31.56299),
	('san-el-hagar', 'صان الحجر', 'San El Hagar', 'Sharqia', 30.97478, 31.87231),
	('minya-el-qamh', 'منيا القمح', 'Minya El Qamh', 'Sharqia', 30.51552, 31.34629),
	('husseiniya', 'الحسينية', 'Husseiniya', 'Sharqia', 30.86163, 31.91809),
	('abu-hammad', 'أبو حماد', 'Abu Hammad', 'Sharqia', 30.53766, 31.67875),
	('awlad-saqr', 'أولاد صقر', 'Awlad Saqr', 'Sharqia', 30.93055, 31.69864),
	('new-salhia', 'الصالحية الجديدة', 'New Salhia', 'Sharqia', 30.63146, 31.93927),
	('suez', 'السويس', 'Suez', 'Suez', 29.97371, 32.52627),
	('ain-sokhna', 'العين السخنة', 'Ain Sokhna', 'Suez', 29.60018, 32.31671),
	('aswan', 'أسوان', 'Aswan', 'Aswan', 24.09082, 32.89942),
	('edfu', 'إدفو', 'Edfu', 'Aswan', 24.97916, 32.87722),
	('kom-ombo', 'كوم أمبو', 'Kom Ombo', 'Aswan', 24.47669, 32.94626),
	('abu-simbel', 'أبو سمبل', 'Abu Simbel', 'Aswan', 22.3457, 31.61624),
	('daraw', 'دراو', 'Daraw', 'Aswan', 24.40796, 32.92324),
	('sebaeya', 'السباعية', 'Sebaeya', 'Aswan', 25.19413, 32.6771),
	('new-aswan', 'أسوان الجديدة', 'New Aswan', 'Aswan', 24.19, 32.85),
	('assiut', 'أسيوط', 'Assiut', 'Assiut', 27.18096, 31.18368),
	('manfalout', 'منفلوط', 'Manfalout', 'Assiut', 27.3126, 30.96987),
	('abnoub', 'أبنوب', 'Abnoub', 'Assiut', 27.26881, 31.15232),
	('abu-tig', 'أبو تيج', 'Abu Tig', 'Assiut', 27.04514, 31.31845),
	('dairut', 'ديروط', 'Dairut', 'Assiut', 27.55642, 30.81057),
	('el-qusiya', 'القوصية', 'El Qusiya', 'Assiut', 27.44023, 30.81712),
	('el-badari', 'البداري', 'El Badari', 'Assiut', 26.99306, 31.41605),
	('sedfa', 'صدفا', 'Sedfa', 'Assiut', 26.96637, 31.37953),
	('sahel-selim', 'ساحل سليم', 'Sahel Selim', 'Assiut', 27.06309, 31.34425),
	('el-ghanayem', 'الغنايم', 'El Ghanayem', 'Assiut', 26.87524, 31.32963),
	('new-assiut', 'أسيوط الجديدة', 'New Assiut', 'Assiut', 27.27, 31.29),
	('beni-suef', 'بني سويف', 'Beni Suef', 'Beni Suef', 29.07441, 31.09785),
	('nasser', 'ناصر', 'Nasser', 'Beni Suef', 29.14816, 31.12733),
	('el-fashn', 'الفشن', 'El Fashn', 'Beni Suef', 28.82306, 30.89903),
	('somosta', 'سمسطا', 'Somosta', 'Beni Suef', 28.91667, 30.85),
	('el-wasta', 'الواسطى', 'El Wasta', 'Beni Suef', 29.33778, 31.20556),
	('ehnasia', 'إهناسيا', 'Ehnasia', 'Beni Suef', 29.0895, 30.94319),
	('beba', 'ببا', 'Beba', 'Beni Suef', 28.92406, 30.98544),
	('new-beni-suef', 'بني سويف الجديدة', 'New Beni Suef', 'Beni Suef', 29.03556, 31.11792),
	('port-said', 'بورسعيد', 'Port Said', 'Port Said', 31.26531, 32.3019),
	('port-fouad', 'بورفؤاد', 'Port Fouad', 'Port Said', 31.24408, 32.31955),
	('damietta', 'دمياط', 'Damietta', 'Damietta', 31.41648, 31.81332),
	('faraskour', 'فارسكور', 'Faraskour', 'Damietta', 31.32977, 31.71507),
	('el-zarqa', 'الزرقا', 'El Zarqa', 'Damietta', 31.20864, 31.63528),
	('ezbet-el-borg', 'عزبة البرج', 'Ezbet El Borg', 'Damietta', 31.5084, 31.84106),
	('ras-el-bar', 'رأس البر', 'Ras El Bar', 'Damietta', 31.51027, 31.82851),
	('kafr-saad', 'كفر سعد', 'Kafr Saad', 'Damietta', 31.35573, 31.68484),
	('kafr-el-battikh', 'كفر البطيخ', 'Kafr El Battikh', 'Damietta', 31.40398, 31.73778),
	('new-damietta', 'دمياط الجديدة', 'New Damietta', 'Damietta', 31.43482, 31.67506),
	('el-serw', 'السرو', 'El Serw', 'Damietta', 31.23867, 31.65379),
	('kafr-el-sheikh', 'كفر الشيخ', 'Kafr El Sheikh', 'Kafr El Sheikh', 31.11174, 30.93991),
	('desouk', 'دسوق', 'Desouk', 'Kafr El Sheikh', 31.13259, 30.64784),
	('fuwa', 'فوه', 'Fuwa', 'Kafr El Sheikh', 31.20365, 30.54908),
	('sidi-salem', 'سيدي سالم', 'Sidi Salem', 'Kafr El Sheikh', 31.27133, 30.78617),
	('el-hamoul', 'الحامول', 'El Hamoul', 'Kafr El Sheikh', 31.31146, 31.14766),
	('sidi-ghazi', 'سيدي غازي', 'Sidi Ghazi', 'Kafr El Sheikh', 31.21114, 31.05119),
	('qallin', 'قلين', 'Qallin', 'Kafr El Sheikh', 31.0475, 30.85487),
	('metoubes', 'مطوبس', 'Metoubes', 'Kafr El Sheikh', 31.29443, 30.52248),
	('biala', 'بيلا', 'Biala', 'Kafr El Sheikh', 31.17419, 31.2218),
	('baltim', 'بلطيم', 'Baltim', 'Kafr El Sheikh', 31.55582, 31.08918),
	('borg-el-burullus', 'برج البرلس', 'Borg El Burullus', 'Kafr El Sheikh', 31.58229, 30.98095),
	('el-riyad', 'الرياض', 'El Riyad', 'Kafr El Sheikh', 31.24193, 30.94504),
	('marsa-matrouh', 'مرسى مطروح', 'Marsa Matrouh', 'Matrouh', 31.3529, 27.23725),
	('sidi-barrani', 'سيدي براني', 'Sidi Barrani', 'Matrouh', 31.61166, 25.92539),
	('salloum', 'السلوم', 'Salloum', 'Matrouh', 31.55371, 25.15793),
	('el-alamein', 'العلمين', 'El Alamein', 'Matrouh', 30.83007, 28.95502),
	('siwa', 'سيوة', 'Siwa', 'Matrouh', 29.2032, 25.51965),
	('el-hammam', 'الحمام', 'El Hammam', 'Matrouh', 30.84532, 29.38818),
	('el-dabaa', 'الضبعة', 'El Dabaa', 'Matrouh', 31.02819, 28.44498),
	('el-negeila', 'النجيلة', 'El Negeila', 'Matrouh', 31.4071, 26.5832),
	('sidi-abdel-rahman', 'سيدي عبد الرحمن', 'Sidi Abdel Rahman', 'Matrouh', 30.96, 28.74),
	('qena', 'قنا', 'Qena', 'Qena', 26.16418, 32.72671),
	('qus', 'قوص', 'Qus', 'Qena', 25.91544, 32.76287),
	('deshna', 'دشنا', 'Deshna', 'Qena', 26.12242, 32.46749),
	('farshout', 'فرشوط', 'Farshout', 'Qena', 26.05501, 32.16274),
	('nag-hammadi', 'نجع حمادي', 'Nag Hammadi', 'Qena', 26.04949, 32.24142),
	('qift', 'قفط', 'Qift', 'Qena', 25.99845, 32.81808),
	('naqada', 'نقادة', 'Naqada', 'Qena', 25.90107, 32.72392),
	('el-waqf', 'الوقف', 'El Waqf', 'Qena', 26.08657, 32.42265),
	('abu-tesht', 'أبو تشت', 'Abu Tesht', 'Qena', 26.12039, 32.09543),
	('sohag', 'سوهاج', 'Sohag', 'Sohag', 26.55695, 31.69478),
	('akhmim', 'أخميم', 'Akhmim', 'Sohag', 26.5622, 31.74566),
	('girga', 'جرجا', 'Girga', 'Sohag', 26.33721, 31.89295),
	('tahta', 'طهطا', 'Tahta', 'Sohag', 26.76866, 31.50198),
	('tema', 'طما', 'Tema', 'Sohag', 26.90843, 31.43469),
	('el-monshah', 'المنشأة', 'El Monshah', 'Sohag', 26.4775, 31.80394),
	('el-balyana', 'البلينا', 'El Balyana', 'Sohag', 26.23648, 32.00387),
	('geheina', 'جهينة', 'Geheina', 'Sohag', 26.67418, 31.49686),
	('sakolta', 'ساقلتة', 'Sakolta', 'Sohag', 26.65817, 31.67137),
	('el-maragha', 'المراغة', 'El Maragha', 'Sohag', 26.69981, 31.60464),
	('dar-el-salam', 'دار السلام', 'Dar El Salam', 'Sohag', 26.27845, 32.05608),
	('new-sohag', 'سوهاج الجديدة', 'New Sohag', 'Sohag', 26.44, 31.66),
	('el-tor', 'الطور', 'El Tor', 'South Sinai', 28.24168, 33.6222),
	('sharm-el-sheikh', 'شرم الشيخ', 'Sharm El Sheikh', 'South Sinai', 27.91582, 34.32995),
	('dahab', 'دهب', 'Dahab', 'South Sinai', 28.48208, 34.49505),
	('nuweiba', 'نويبع', 'Nuweiba', 'South Sinai', 29.04681, 34.6634),
	('saint-catherine', 'سانت كاترين', 'Saint Catherine', 'South Sinai', 28.56191, 33.94934),
	('taba', 'طابا', 'Taba', 'South Sinai', 29.49199, 34.89572),
	('ras-sedr', 'رأس سدر', 'Ras Sedr', 'South Sinai', 29.59, 32.71),
	('abu-zenima', 'أبو زنيمة', 'Abu Zenima', 'South Sinai', 29.04, 33.11),
	('abu-rudeis', 'أبو رديس', 'Abu Rudeis', 'South Sinai', 28.91, 33.19),
	('arish', 'العريش', 'Arish', 'North Sinai', 31.13159, 33.79844),
	('rafah', 'رفح', 'Rafah', 'North Sinai', 31.28204, 34.23869),
	('sheikh-zuweid', 'الشيخ زويد', 'Sheikh Zuweid', 'North Sinai', 31.2163, 34.11074),
	('bir-el-abd', 'بئر العبد', 'Bir El Abd', 'North Sinai', 31.01887, 33.0098),
	('el-hassana', 'الحسنة', 'El Hassana', 'North Sinai', 30.46, 33.78),
	('nekhel', 'نخل', 'Nekhel', 'North Sinai', 29.91, 33.75),
	('luxor', 'الأقصر', 'Luxor', 'Luxor', 25.69893, 32.6421),
	('esna', 'إسنا', 'Esna', 'Luxor', 25.29336, 32.55402),
	('armant', 'أرمنت', 'Armant', 'Luxor', 25.61988, 32.54305),
	('el-tod', 'الطود', 'El Tod', 'Luxor', 25.58278, 32.5329),
	('el-bayadeya', 'البياضية', 'El Bayadeya', 'Luxor', 25.66477, 32.63539),
	('cairo-governorate', 'القاهرة', 'Cairo', 'Cairo', 30.06263, 31.24967),
	('giza-governorate', 'الجيزة', 'Giza', 'Giza', 30.00944, 31.20861),
	('alexandria-governorate', 'الإسكندرية', 'Alexandria', 'Alexandria', 31.20176, 29.91582),
	('qalyubia-governorate', 'القليوبية', 'Qalyubia', 'Qalyubia', 30.45977, 31.1842),
	('dakahlia-governorate', 'الدقهلية', 'Dakahlia', 'Dakahlia', 31.03637, 31.38069),
	('red-sea-governorate', 'البحر الأحمر', 'Red Sea', 'Red Sea', 27.25738, 33.81291),
	('beheira-governorate', 'البحيرة', 'Beheira', 'Beheira', 31.03408, 30.46823),
	('fayoum-governorate', 'الفيوم', 'Fayoum', 'Fayoum', 29.30995, 30.8418),
	('gharbia-governorate', 'الغربية', 'Gharbia', 'Gharbia', 30.78847, 31.00192),
	('ismailia-governorate', 'الإسماعيلية', 'Ismailia', 'Ismailia', 30.60427, 32.27225),
	('menoufia-governorate', 'المنوفية', 'Menoufia', 'Menoufia', 30.55258, 31.00904),
	('minya-governorate', 'المنيا', 'Minya', 'Minya', 28.09193, 30.75813),
	('new-valley-governorate', 'الوادي الجديد', 'New Valley', 'New Valley', 25.45101, 30.54653),
	('sharqia-governorate', 'الشرقية', 'Sharqia', 'Sharqia', 30.58768, 31.502),
	('suez-governorate', 'السويس', 'Suez', 'Suez', 29.97371, 32.52627),
	('aswan-governorate', 'أسوان', 'Aswan', 'Aswan', 24.09082, 32.89942),
	('assiut-governorate', 'أسيوط', 'Assiut', 'Assiut', 27.18096, 31.18368),
	('beni-suef-governorate', 'بني سويف', 'Beni Suef', 'Beni Suef', 29.07441, 31.09785),
	('port-said-governorate', 'بورسعيد', 'Port Said', 'Port Said', 31.26531, 32.3019),
	('damietta-governorate', 'دمياط', 'Damietta', 'Damietta', 31.41648, 31.81332),
	('kafr-el-sheikh-governorate', 'كفر الشيخ', 'Kafr El Sheikh', 'Kafr El Sheikh', 31.11174, 30.93991),
	('matrouh-governorate', 'مطروح', 'Matrouh', 'Matrouh', 31.3529, 27.23725),
	('qena-governorate', 'قنا', 'Qena', 'Qena', 26.16418, 32.72671),
	('sohag-governorate', 'سوهاج', 'Sohag', 'Sohag', 26.55695, 31.69478),
	('south-sinai-governorate', 'جنوب سيناء', 'South Sinai', 'South Sinai', 28.24168, 33.6222),
	('north-sinai-governorate', 'شمال سيناء', 'North Sinai', 'North Sinai', 31.13159, 33.79844),
	('luxor-governorate', 'الأقصر', 'Luxor', 'Luxor', 25.69893, 32.6421);
INSERT INTO public.price_guide_revisions VALUES
	('01a2edc5-d199-773b-ada7-7eb477f035b2', '2027-03-02 08:00:00+00', 2400, 7.5, 200);
INSERT INTO public.rate_counts VALUES
	('BtTxEdh0o56xM3LhpThnxm6aT9JLIgqcpSKvPOIJiWs=', 1, '2027-03-03 08:00:00+00'),
	('hHNvo9LqeGWICtyOAIE94YW8zG2akBdFT1zSfIbi6PA=', 1, '2027-03-03 08:00:00+00'),
	('V5Nfv0RKBYkVobwQWxpm7q4t7KHEPJh2tt1FDhBMFEk=', 1, '2027-03-03 08:00:00+00'),
	('IiCOEydGN+DR4qoxqZ/TkuJM1bPVbdLBK4N7RkJk9Iw=', 6, '2027-03-03 08:00:00+00'),
	('nCbYLQuisl0p+GrYWgoVQ57rt2d8o5N8RShjpArEjYM=', 7, '2027-03-03 08:00:00+00'),
	('1Dvpr4gpWxLBbbZLxkXAWdseD/8Joq+NWScuLyJbOdc=', 2, '2027-03-02 09:00:00+00'),
	('S+Z3HcfgZxxFRIi1KC5o5PZZ+WWOwzlCEHfUDJMwNnQ=', 2, '2027-03-03 08:00:00+00'),
	('2r7vJAZJq9JtvQHizrbshNVs3dEK9a2sOV0nW045ETk=', 1, '2027-03-02 09:00:00+00'),
	('4NxfURfGMbbRS3ofIPrDbWhyEK3MukCDPejwkRrUEQk=', 1, '2027-03-02 09:00:00+00'),
	('d9uLdb7LYKMOhX+xyF3RUIgz82Fh1lOg3fwTSEu+yoM=', 3, '2027-03-03 08:00:00+00'),
	('ZVnWwZkVLvlufX6vx1BR7uDsG72hpywHYc54Zmj4Jno=', 1, '2027-03-03 08:00:00+00'),
	('CSdKXxegRgv3jb360rdKa6WjiPJmQ7uyKwsLKXkoTFo=', 1, '2027-03-03 08:00:00+00'),
	('9EyNeRPF2jngQ7V5fPwAqK+VWn0ZqybLHLW3vLuGQsI=', 0, '2027-03-02 08:15:00+00'),
	('wQfuPZ1Bt4j9Xw6H2QNcFpASQ8IQt5ns+xjZCDbLdK8=', 13, '2027-03-02 09:00:00+00'),
	('YLk7maCwTqaGwCj5Nymgr0PFgEZByCp+llDFOG7sv2g=', 5, '2027-03-03 08:00:00+00'),
	('6YfMxeNTIurqjDs5nWlrCC12rFlAVZ1VI1kHo0xaSkQ=', 1, '2027-03-03 08:00:00+00'),
	('f4U5OFHEgoU6r/uHBN3v14HZ/3+uT8KuXVjQb/elesU=', 1, '2027-03-03 08:00:00+00'),
	('ma8FbzyKJRAHG0oHpK88oj/eudZbnG05Xco8rNpousc=', 1, '2027-03-03 08:00:00+00'),
	('NzOdAHnsZ5ENcuOc8uPH50L7eTSy3EFlLA5pPLG5NO0=', 1, '2027-03-03 08:00:00+00'),
	('mIH0HxUUxh2UeuWhgKefroq8UDw3MGBJoQDzPBv8ysc=', 1, '2027-03-02 08:01:00+00'),
	('egSWloAblT9kqWSbYd7W40BokIRhBLUZPa9kW2I6w0E=', 1, '2027-03-02 08:01:00+00'),
	('iBz5lWucid010rtms2UdVUK1AWha9x8Xv/zZpBDbxNU=', 1, '2027-03-03 08:00:00+00'),
	('nc6B2KnVowZCvH68zlD9SL/1yDmFWzqtPnZx5ugFXR0=', 5, '2027-03-03 08:00:00+00'),
	('BWnKRrACdmbJiU/Lb+UU6lDTXtuPBCb0C1JODrH0lSg=', 1, '2027-03-03 08:00:00+00'),
	('WeHVc0sf1VU4gwwkM/vLrXhWhu3+0AhQziU//g/oRWo=', 1, '2027-03-03 08:00:00+00'),
	('CCyKPlYnp3UNEfzMjC4ESBA1V9H9YOh16CHGqmNk5T0=', 1, '2027-03-03 08:00:00+00'),
	('nBguQLdsDY6Y8M4bh1thVgpRX4GeNDMJURiE5nKN63w=', 1, '2027-03-03 08:00:00+00'),
	('FM+eDZowzPqauNwOskcta7OE1asnBzcCqBxBs2T5UOE=', 1, '2027-03-03 08:00:00+00');
INSERT INTO public.ratings VALUES
	('01a2edc5-cd32-75c8-8676-67a73c147f3b', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '01a2edc5-c813-741b-8639-b6b199402c21', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-cb06-75ef-8e71-2a0152dc21f3', 4, 'تعامل محترم'),
	('01a2edc5-cd3e-767a-8e8e-6525ca164db8', '2027-03-02 08:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', NULL, 4, 'تعامل محترم');
INSERT INTO public.rentals VALUES
	('01a2edc5-ca7e-779a-b301-df692fc6ebdf', '2027-03-01 06:00:00+00', '01a2edc5-ca6a-742e-b360-d2029db3f19b', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2edc5-ca7f-74fc-a842-b91a5a273407}', '01a2edc5-ca80-775d-b044-1c9aa83185ca', NULL, NULL, NULL, false, NULL, '{}', '[]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-03 07:00:00+00'),
	('01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '2027-03-01 06:00:00+00', '01a2edc5-cac1-7082-876f-3d6284dfa45c', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'active', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2edc5-cad9-74ab-83a4-2fcdc682823d}', '01a2edc5-cada-7358-badc-e8f4467d1962', '{"id": "01a2edc5-cd47-722d-82ed-e82102669dec", "amount": 100000, "endDate": "2027-03-04", "answerBy": "2027-03-02T22:00:00.000+02:00", "startDate": "2027-03-04"}', '{"id": "01a2edc5-cc07-7371-b35c-bcb0b16ba318", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-cbeb-704e-aaa5-37fe7c0b6b8c"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', NULL, false, NULL, '{}', '[]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-02 20:00:00+00'),
	('01a2edc5-ca98-7138-8728-36810133a845', '2027-03-01 06:00:00+00', '01a2edc5-ca8e-7436-b049-715425a18457', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2edc5-ca98-7138-8728-3bdf58c362a7}', '01a2edc5-ca98-7138-8728-4aaa0c305fd9', NULL, NULL, NULL, false, NULL, '{owner_no_show}', '[{"by": "renter", "note": "That is not how it happened.", "reason": "owner_no_show", "photoUrls": []}]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', NULL),
	('01a2edc5-caad-734a-a8a8-769b2276a116', '2027-03-01 06:00:00+00', '01a2edc5-caa4-7138-92e2-70c20094f99e', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2edc5-caad-734a-a8a8-7bfd89fc48c9}', '01a2edc5-caae-75da-a416-449067a0da43', NULL, '{"id": "01a2edc5-cd91-72b9-b999-e5c2a023c499", "note": "", "status": "pending", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-cd83-7583-89ad-b46e6442fb60"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', NULL, false, NULL, '{}', '[]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-03 07:00:00+00'),
	('01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '2027-03-01 06:00:00+00', '01a2edc5-cae7-75ab-b3e8-52b8004d748a', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'returned', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 200000, 180000, '{01a2edc5-caf8-7463-9beb-c26a00ed3f6a}', '01a2edc5-caf9-71e9-8b42-64fc401366ea', NULL, '{"id": "01a2edc5-cc3d-721f-b8e9-feaf622741fc", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-cc32-75b6-9fc8-6e5944939895"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', '{"id": "01a2edc5-ccac-729b-8415-af54182863f2", "note": "", "status": "confirmed", "answerBy": "2027-03-03T10:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-cc94-7113-8ff1-bb694c8a3c48"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', false, NULL, '{}', '[]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', '2027-03-02 08:00:00+00', '2027-03-04 08:00:00+00', '{remind_pickup}', '2027-03-04 08:00:00+00'),
	('01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '2027-03-01 06:00:00+00', '01a2edc5-cb06-75ef-8e71-2a0152dc21f3', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'returned', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 200000, 180000, '{01a2edc5-cb13-7645-8876-87f8bf53531a}', '01a2edc5-cb13-7645-8876-97f0e262bcaf', NULL, '{"id": "01a2edc5-cc6e-721c-8050-a2c5237e33d9", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-cc5c-745e-bd46-e328c35ad6f8"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', '{"id": "01a2edc5-ccec-7608-81b8-cb364ffffb87", "note": "", "status": "confirmed", "answerBy": "2027-03-03T10:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2edc5-ccd3-755b-99b0-f75a1029eae3"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', false, '{"note": "Half a tank", "paid": 0, "amount": 20000, "status": "pending", "extraKm": 0, "answerBy": "2027-03-04T10:00:00.000+02:00", "lateDays": 0, "photoUrls": [], "fuelAmount": 20000, "lateAmount": 0, "damageAmount": 0, "extraKmAmount": 0}', '{}', '[]', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', '2027-03-02 08:00:00+00', '2027-03-04 08:00:00+00', '{remind_pickup}', '2027-03-04 08:00:00+00'),
	('01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '2027-03-02 08:00:00+00', '01a2edc5-cd63-76ba-8042-013d30c90922', '01a2edc5-c813-741b-8639-b6b199402c21', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'requested', NULL, '2027-03-05', '2027-03-06', 2, '2027-03-05 07:00:00+00', '2027-03-06 19:00:00+00', 200000, 0, 0, '{01a2edc5-cd72-71a7-83aa-53d34fa7dd8f}', '01a2edc5-cd72-71a7-83aa-6285819f9f85', NULL, NULL, NULL, false, NULL, '{}', '[]', NULL, '2027-03-02 20:00:00+00', NULL, NULL, NULL, '{}', '2027-03-02 20:00:00+00');
INSERT INTO public.ride_alerts VALUES
	('01a2edc5-ca5f-72c2-94db-cd16d9b54047', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'cairo', 'aswan', '2027-03-07', 1, '2027-03-07 22:00:00+00');
INSERT INTO public.second_erasures VALUES
	('01a2edc5-d19c-7789-8828-eea21e6afeb1', '2027-03-02 08:10:00+00');
INSERT INTO public.service_requests VALUES
	('01a2edc5-c861-73f4-9c67-47a25f491a5a', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'open', NULL, NULL, NULL, NULL, '2027-03-02 22:00:00+00', NULL, NULL),
	('01a2edc5-c876-762a-b3da-35def5eecb8b', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'open', NULL, NULL, NULL, NULL, '2027-03-02 22:00:00+00', NULL, NULL),
	('01a2edc5-c882-75a7-b7c2-ef241965fde7', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'accepted', '01a2edc5-c813-741b-8639-b6b199402c21', 500, '01a2edc5-c8a9-759a-863b-361c5e70ced7', NULL, '2027-03-05 22:00:00+00', NULL, NULL),
	('01a2edc5-c88c-7144-af92-95235227ecbd', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'done', '01a2edc5-c813-741b-8639-b6b199402c21', 500, '01a2edc5-c8c5-72c6-bf77-668709e2c108', NULL, NULL, '2027-03-01 06:00:00+00', 0);
INSERT INTO public.sessions VALUES
	('01a2edc5-c80e-7079-bd45-236e54211fb2', '2027-03-01 06:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '2027-08-28 06:00:00+00'),
	('01a2edc5-c819-733d-a77d-81c0515fc20f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '2027-08-28 06:00:00+00'),
	('01a2edc5-c820-76a9-a7b5-5289b551e071', '2027-03-01 06:00:00+00', '01a2edc5-c81b-750e-b715-ccada1bf86ed', '2027-08-28 06:00:00+00'),
	('01a2edc5-c826-757e-b4f3-6dad2512ab5f', '2027-03-01 06:00:00+00', '01a2edc5-c822-7357-b700-537f6f6bd849', '2027-08-28 06:00:00+00'),
	('01a2edc5-c82c-715b-9ef8-e13ffda67fdf', '2027-03-01 06:00:00+00', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', '2027-08-28 06:00:00+00'),
	('01a2edc5-d2eb-7464-b5c8-10bf2c5d5a40', '2027-03-02 08:00:00+00', '01a2edc5-d2e8-718b-95e6-c382fe449fc6', '2027-08-29 08:00:00+00');
INSERT INTO public.share_links VALUES
	('01a2edc5-cb79-7318-8320-f434b621e6e2', '2027-03-02 08:00:00+00', '01a2edc5-c91f-73d9-831c-407e637fc3d3', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'f45464280e37a96e5a6d195d2c0bdec8', NULL);
INSERT INTO public.sign_in_codes VALUES
	('cvS4LGJCtYGDOqGdXcis4MzzTEdeEAOdxX22NvYD3dg=', 'WL8emIQ5x3+TIEl6DSqR5QsZiMXOmz78DQ23yhwDxGY=', '2027-03-02 08:05:00+00', 0, NULL);
INSERT INTO public.status_changes VALUES
	('01a2edc5-c8a8-754c-a847-25d133b643d9', '2027-03-01 06:00:00+00', '01a2edc5-c89b-74ec-aefd-463c1be391e5', 'accepted'),
	('01a2edc5-c8ac-7638-8ea6-e3840772718d', '2027-03-01 06:00:00+00', '01a2edc5-c882-75a7-b7c2-ef241965fde7', 'accepted'),
	('01a2edc5-c8c5-72c6-bf77-627907b88efc', '2027-03-01 06:00:00+00', '01a2edc5-c8b9-71e9-878b-136135eaf348', 'accepted'),
	('01a2edc5-c8c7-74d7-bfaa-cef7118a0414', '2027-03-01 06:00:00+00', '01a2edc5-c88c-7144-af92-95235227ecbd', 'accepted'),
	('01a2edc5-c8d8-7460-b986-4f2c9e9985af', '2027-03-01 06:00:00+00', '01a2edc5-c88c-7144-af92-95235227ecbd', 'done'),
	('01a2edc5-c904-738f-b362-5f9b486bb29c', '2027-03-01 06:00:00+00', '01a2edc5-c903-76a5-8150-cfe5f56a450f', 'posted'),
	('01a2edc5-c920-745c-84da-482c9ae46a23', '2027-03-01 06:00:00+00', '01a2edc5-c91f-73d9-831c-407e637fc3d3', 'posted'),
	('01a2edc5-c93a-7279-8a78-0ae12e92a37e', '2027-03-01 06:00:00+00', '01a2edc5-c939-7750-ae3c-dc91e52b69b0', 'posted'),
	('01a2edc5-c94c-763d-850e-dd8903b4aaa1', '2027-03-01 06:00:00+00', '01a2edc5-c94c-763d-850e-d84fa8a69fbc', 'posted'),
	('01a2edc5-c95f-770e-880c-d2bcff16ef65', '2027-03-01 06:00:00+00', '01a2edc5-c95f-770e-880c-cee42501ea1d', 'posted'),
	('01a2edc5-c974-712b-aecb-036a39fafcf6', '2027-03-01 06:00:00+00', '01a2edc5-c973-7433-8c1d-b992c780093f', 'posted'),
	('01a2edc5-ca1e-75a7-a370-37785d03af0d', '2027-03-01 06:00:00+00', '01a2edc5-c903-76a5-8150-cfe5f56a450f', 'started'),
	('01a2edc5-ca29-7289-90e9-1db84a3f2bb8', '2027-03-01 06:00:00+00', '01a2edc5-c903-76a5-8150-cfe5f56a450f', 'completed'),
	('01a2edc5-ca2d-7550-9d87-7e9ede4e1beb', '2027-03-01 06:00:00+00', '01a2edc5-c981-737a-88d0-5c86ca923aa8', 'completed'),
	('01a2edc5-ca3c-7668-9b2c-698747b7b750', '2027-03-01 06:00:00+00', '01a2edc5-c973-7433-8c1d-b992c780093f', 'cancelled'),
	('01a2edc5-ca3e-77de-859f-9473f37a853c', '2027-03-01 06:00:00+00', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', 'cancelled'),
	('01a2edc5-ca82-76b8-b733-6d551537854e', '2027-03-01 06:00:00+00', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', 'requested'),
	('01a2edc5-ca84-74c1-9140-eb2c986ce400', '2027-03-01 06:00:00+00', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', 'confirmed'),
	('01a2edc5-ca9a-7102-bcf6-7ceb8cff38f8', '2027-03-01 06:00:00+00', '01a2edc5-ca98-7138-8728-36810133a845', 'requested'),
	('01a2edc5-ca9b-747a-b83a-dea9666d0b8b', '2027-03-01 06:00:00+00', '01a2edc5-ca98-7138-8728-36810133a845', 'confirmed'),
	('01a2edc5-caaf-713a-9871-4c497ff74097', '2027-03-01 06:00:00+00', '01a2edc5-caad-734a-a8a8-769b2276a116', 'requested'),
	('01a2edc5-cab0-77f4-b82e-843472038f94', '2027-03-01 06:00:00+00', '01a2edc5-caad-734a-a8a8-769b2276a116', 'confirmed'),
	('01a2edc5-cadb-73bb-9be7-8c638d0bd7f2', '2027-03-01 06:00:00+00', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'requested'),
	('01a2edc5-cadd-736b-a2a4-3e71ce4d6763', '2027-03-01 06:00:00+00', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'confirmed'),
	('01a2edc5-cafb-7068-af67-2215672f9603', '2027-03-01 06:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'requested'),
	('01a2edc5-cafc-700e-872d-bf3f1ce83843', '2027-03-01 06:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'confirmed'),
	('01a2edc5-cb14-7323-b03e-83d5681820f3', '2027-03-01 06:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'requested'),
	('01a2edc5-cb16-7731-9878-423879c0d984', '2027-03-01 06:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'confirmed'),
	('01a2edc5-cb56-75c7-9cbc-f8062784d440', '2027-03-02 08:00:00+00', '01a2edc5-c91f-73d9-831c-407e637fc3d3', 'started'),
	('01a2edc5-cc09-7182-a836-9c0eb3ec51b8', '2027-03-02 08:00:00+00', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'handover_recorded'),
	('01a2edc5-cc18-748e-aac2-48fc5499e1e3', '2027-03-02 08:00:00+00', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'active'),
	('01a2edc5-cc3e-7196-8239-d5baae95c1e6', '2027-03-02 08:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'handover_recorded'),
	('01a2edc5-cc48-743f-bad9-a2612b6a7ec3', '2027-03-02 08:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'active'),
	('01a2edc5-cc6e-721c-8050-a7229e8188b9', '2027-03-02 08:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'handover_recorded'),
	('01a2edc5-cc7a-701c-94d5-57774dc9f2cc', '2027-03-02 08:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'active'),
	('01a2edc5-ccad-7389-8280-0a6ea7f2a8a0', '2027-03-02 08:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'return_recorded'),
	('01a2edc5-ccbe-7397-8fbc-26d4aa85120e', '2027-03-02 08:00:00+00', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', 'returned'),
	('01a2edc5-ccec-7608-81b8-cff184512b2c', '2027-03-02 08:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'return_recorded'),
	('01a2edc5-cd07-74b4-a31c-5b977e3e37f3', '2027-03-02 08:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'returned'),
	('01a2edc5-cd16-74cf-82bd-7bb3d73baa58', '2027-03-02 08:00:00+00', '01a2edc5-ca98-7138-8728-36810133a845', 'owner_no_show'),
	('01a2edc5-cd28-760c-9b06-f54bdcb8f42c', '2027-03-02 08:00:00+00', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', 'claim_made'),
	('01a2edc5-cd49-7065-87bd-e6359e0bd24d', '2027-03-02 08:00:00+00', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', 'extension_requested'),
	('01a2edc5-cd74-74cb-b708-1e89d7a456d3', '2027-03-02 08:00:00+00', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', 'requested'),
	('01a2edc5-cd91-72b9-b999-eae6b34d8fbe', '2027-03-02 08:00:00+00', '01a2edc5-caad-734a-a8a8-769b2276a116', 'handover_recorded'),
	('01a2edc5-ce6b-7580-ac32-b7bd6817dd12', '2027-03-02 08:00:00+00', '01a2edc5-ce4c-74c8-8a25-185270bdbaa2', 'done'),
	('01a2edc5-d0ea-7065-a070-a076f91974f9', '2027-03-02 08:00:00+00', '01a2edc5-d0d1-74b7-86ad-d5029354845f', 'approved'),
	('01a2edc5-d119-7274-baba-7c288c87df33', '2027-03-02 08:00:00+00', '01a2edc5-d109-7063-974a-1f3aa94476f9', 'approved'),
	('01a2edc5-d14a-74d1-8695-e0b7d166e908', '2027-03-02 08:00:00+00', '01a2edc5-d12f-71bc-b1b6-7e45b4367ef9', 'approved'),
	('01a2edc5-d178-7482-9546-125fd76920ef', '2027-03-02 08:00:00+00', '01a2edc5-d162-737d-be8d-5a6cb7c11b05', 'approved'),
	('01a2edc5-d193-729c-b4e4-d37f0c0158ab', '2027-03-02 08:00:00+00', '01a2edc5-d187-70fb-9701-1717c5293bf7', 'approved');
INSERT INTO public.strikes VALUES
	('01a2edc5-ca42-746f-8291-231133eec1ce', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', '{"id": "01a2edc5-c973-7433-8c1d-b992c780093f", "kind": "trip"}', true, NULL);
INSERT INTO public.suspended_numbers VALUES
	('0VieHoYXaHg3lAzEWV8y0MZWDqx4ZwjB6HqadU1FGzQ=');
INSERT INTO public.top_ups VALUES
	('01a2edc5-ce59-7128-8e14-c46162437c4e', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 20000, 'pending', 'local', 'YYN325DCGV', NULL, '2027-03-02 09:00:00+00'),
	('01a2edc5-ce4c-74c8-8a25-185270bdbaa2', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 20000, 'done', 'local', 'NBUBQRHR6X', NULL, '2027-03-02 09:00:00+00'),
	('01a2edc5-ce62-709e-9f63-1c7a90d10cab', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 20000, 'pending', 'transfer', 'F3DKCX23W2', NULL, NULL);
INSERT INTO public.transactions VALUES
	('01a2edc5-c80b-73f8-9437-fadfe6c1ece4', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c80a-752b-82a1-6a2ff51cf942', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'topup', 10000000, 'done', NULL),
	('01a2edc5-c818-7623-9cb9-e10abb49c2fa', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c818-7623-9cb9-db5a0b3c04f5', '01a2edc5-c813-741b-8639-b6b199402c21', 'topup', 1000000, 'done', NULL),
	('01a2edc5-c81f-77bb-9f5b-c8c40942ba21', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c81f-77bb-9f5b-c0488bdf2d15', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'topup', 1000000, 'done', NULL),
	('01a2edc5-c825-76fc-878a-b3fcab752237', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c825-76fc-878a-a84484ce4e32', '01a2edc5-c822-7357-b700-537f6f6bd849', 'topup', 500000, 'done', NULL),
	('01a2edc5-c82b-70a8-b2e6-06d93dba7935', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2edc5-c82b-70a8-b2e5-ff0540547dac', '01a2edc5-c828-728d-8e54-8aa9fe22e80f', 'topup', 500000, 'done', NULL),
	('01a2edc5-c8a9-759a-863b-3ce77ad0db2a', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c882-75a7-b7c2-ef241965fde7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-c8c5-72c6-bf77-6dfb91e9e27a', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-c8d6-772f-85db-b0047a3a41b6', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'payment', 50000, 'done', NULL),
	('01a2edc5-c8d6-772f-85db-b69875355534', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c813-741b-8639-b6b199402c21', 'fee', 5000, 'done', NULL),
	('01a2edc5-c8d6-772f-85db-bb175252dab8', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2edc5-c88c-7144-af92-95235227ecbd', '01a2edc5-c813-741b-8639-b6b199402c21', 'earning', 45000, 'done', '2027-03-03 06:00:00+00'),
	('01a2edc5-c983-769f-bba0-c20093587f97', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 75000, 'done', NULL),
	('01a2edc5-c99b-731a-8d7e-54db55c12d4b', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'hold', 25000, 'done', NULL),
	('01a2edc5-c99d-759c-a5c9-02d8b3acc6bb', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'release', 25000, 'done', NULL),
	('01a2edc5-c9ab-70e5-9d9f-4a1f4616ed68', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 75000, 'done', NULL),
	('01a2edc5-c9c2-733d-b8aa-c794b66469cc', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'hold', 25000, 'done', NULL),
	('01a2edc5-c9c4-7519-9353-4a99589889ac', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9aa-73ee-879e-a7893e597bc2', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'release', 25000, 'done', NULL),
	('01a2edc5-c9d4-7038-92a5-eb04168e7b7a', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 75000, 'done', NULL),
	('01a2edc5-c9ec-757f-b68e-26dd4995b7d4', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'hold', 25000, 'done', NULL),
	('01a2edc5-c9ed-72b2-a232-098a272f0fdd', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9d3-77ac-9087-8339e5e2be2b', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'release', 25000, 'done', NULL),
	('01a2edc5-c9fc-7500-8f24-55faa60701fa', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 75000, 'done', NULL),
	('01a2edc5-ca10-708e-ace7-dc48116156f4', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'hold', 25000, 'done', NULL),
	('01a2edc5-ca12-757d-9402-f5afe4ce590c', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'release', 25000, 'done', NULL),
	('01a2edc5-ca2e-7669-884e-7bc794c7b6ed', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'payment', 40000, 'done', NULL),
	('01a2edc5-ca2e-7669-884e-7f14e1cdfe94', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c813-741b-8639-b6b199402c21', 'fee', 4000, 'done', NULL),
	('01a2edc5-ca2e-7669-884e-810566275c63', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c813-741b-8639-b6b199402c21', 'earning', 36000, 'done', '2027-03-03 10:42:00+00'),
	('01a2edc5-ca2f-76b2-b172-73d228ed18f8', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'release', 10000, 'done', NULL),
	('01a2edc5-ca30-709f-a384-7d6ff61813c2', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'payment', 20000, 'done', NULL),
	('01a2edc5-ca30-709f-a384-818d33500965', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c813-741b-8639-b6b199402c21', 'fee', 2000, 'done', NULL),
	('01a2edc5-ca30-709f-a384-86e2f3367c59', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c813-741b-8639-b6b199402c21', 'earning', 18000, 'done', '2027-03-03 10:42:00+00'),
	('01a2edc5-ca31-71c9-8a43-0d51a163bd67', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c981-737a-88d0-5c86ca923aa8', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'release', 5000, 'done', NULL),
	('01a2edc5-ca3f-74fd-add4-f37680183ec2', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'refund', 50000, 'done', NULL),
	('01a2edc5-ca40-703a-ad58-ec0f79cd2b29', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2edc5-c9fb-7511-a3a8-91fd38b7d7c1', '01a2edc5-c81b-750e-b715-ccada1bf86ed', 'refund', 25000, 'done', NULL),
	('01a2edc5-ca7f-74fc-a842-c12a34b8ee47', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-ca80-775d-b044-250a894ff6d6', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca7e-779a-b301-df692fc6ebdf', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-ca98-7138-8728-41bc67145c80', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-ca98-7138-8728-509c244cb3b7', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-ca98-7138-8728-36810133a845', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-caad-734a-a8a8-80f4dbc5c7d1', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-caae-75da-a416-4c66541dbf48', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caad-734a-a8a8-769b2276a116', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-cad9-74ab-83a4-376459435f9f', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-cada-7358-badc-f38528e51c19', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-caf8-7463-9beb-ca1d8180b234', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-caf9-71e9-8b42-6d7d85699804', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-cb13-7645-8876-8fbab8ddaced', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-cb13-7645-8876-9d0e03158447', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-cbc1-7719-8bac-b2e7087c251f', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2edc5-cbc0-743e-a496-f9f92c627c95', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-ccbb-7257-9f83-8fed1baa4e5d', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'payment', 200000, 'done', NULL),
	('01a2edc5-ccbb-7257-9f83-90c4f05ead58', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c813-741b-8639-b6b199402c21', 'fee', 20000, 'done', NULL),
	('01a2edc5-ccbb-7257-9f83-953d58ec7f81', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-caf7-711c-bf49-bfd5a67dbd88', '01a2edc5-c813-741b-8639-b6b199402c21', 'earning', 180000, 'done', '2027-03-04 08:00:00+00'),
	('01a2edc5-cd05-73a4-8d76-f60f49c64b99', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'payment', 200000, 'done', NULL),
	('01a2edc5-cd05-73a4-8d76-f90f874161b2', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c813-741b-8639-b6b199402c21', 'fee', 20000, 'done', NULL),
	('01a2edc5-cd05-73a4-8d76-feba4a5f3ab6', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cb12-71ae-95c7-fe331e34e5ec', '01a2edc5-c813-741b-8639-b6b199402c21', 'earning', 180000, 'done', '2027-03-04 08:00:00+00'),
	('01a2edc5-cd47-722d-82ed-f04bf0e62f2d', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2edc5-cad8-74f1-9ae0-8e24bf6a6445', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 100000, 'done', NULL),
	('01a2edc5-cd72-71a7-83aa-59246bcfc80b', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 200000, 'done', NULL),
	('01a2edc5-cd72-71a7-83aa-6be3cc1c6fd8', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2edc5-cd71-739b-92f4-a7c9c934bfc7', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'hold', 50000, 'done', NULL),
	('01a2edc5-ce6b-7580-ac32-bf88429342bf', '2027-03-02 08:00:00+00', 'top_up', 'top_up', '01a2edc5-ce4c-74c8-8a25-185270bdbaa2', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'topup', 20000, 'done', NULL),
	('01a2edc5-ce74-73fc-b597-993ad5fa2415', '2027-03-02 08:00:00+00', 'withdrawal', 'withdrawal', '01a2edc5-ce73-751d-b7c8-4e62d933c03f', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 'withdrawal', 10000, 'pending', NULL);
INSERT INTO public.trip_locations VALUES
	('01a2edc5-c91f-73d9-831c-407e637fc3d3', 120264960, 30.46, 31.18, '2027-03-02 08:00:00+00');
INSERT INTO public.trip_parts VALUES
	('01a2edc5-c939-7750-ae3c-dc91e52b69b0', 0, 1, 'cairo', 'alexandria', 'cairo-governorate', 'alexandria-governorate', '2027-03-03', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 250, 100),
	('01a2edc5-c94c-763d-850e-d84fa8a69fbc', 0, 1, 'cairo', 'alexandria', 'cairo-governorate', 'alexandria-governorate', '2027-03-04', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 250, 100),
	('01a2edc5-c95f-770e-880c-cee42501ea1d', 0, 1, 'cairo', 'tanta', 'cairo-governorate', 'gharbia-governorate', '2027-03-05', '2027-03-05 08:00:00+00', '2027-03-05 09:16:00+00', 107, 100),
	('01a2edc5-c95f-770e-880c-cee42501ea1d', 0, 2, 'cairo', 'alexandria', 'cairo-governorate', 'alexandria-governorate', '2027-03-05', '2027-03-05 08:00:00+00', '2027-03-05 10:58:00+00', 250, 100),
	('01a2edc5-c95f-770e-880c-cee42501ea1d', 1, 2, 'tanta', 'alexandria', 'gharbia-governorate', 'alexandria-governorate', '2027-03-05', '2027-03-05 09:16:00+00', '2027-03-05 10:58:00+00', 143, 100);
INSERT INTO public.trips VALUES
	('01a2edc5-c94c-763d-850e-d84fa8a69fbc', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'open', NULL, '01a2edc5-c943-73fe-bb4a-70c3ae076194', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 6, '{6}', 250, '{250}', NULL, 0, 859, false, '', 'medium', false, false, false, false, false, false, '2027-03-04 06:00:00+00', '2027-03-04 11:00:00+00', NULL, NULL),
	('01a2edc5-c95f-770e-880c-cee42501ea1d', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'open', NULL, '01a2edc5-c955-71ff-96b2-3446ab6aad30', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 101, "minutes": 76, "placeId": "tanta", "meetingPoint": "موقف المعرض"}, {"km": 237, "minutes": 178, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-05 08:00:00+00', '2027-03-05 10:58:00+00', 6, '{6,6}', 250, '{107,143}', NULL, 0, 943, true, '', 'medium', false, false, false, false, false, false, '2027-03-05 06:00:00+00', '2027-03-05 11:00:00+00', NULL, NULL),
	('01a2edc5-c939-7750-ae3c-dc91e52b69b0', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'open', NULL, '01a2edc5-c930-70bd-a49b-4661b9a77fb8', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, '2027-03-03 06:00:00+00', '2027-03-03 11:00:00+00', NULL, NULL),
	('01a2edc5-c91f-73d9-831c-407e637fc3d3', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'started', NULL, '01a2edc5-c915-7371-b25a-bfef77effdc8', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-02 08:00:00+00', '2027-03-02 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-02 22:42:00+00', '2027-03-02 08:00:00+00', NULL),
	('01a2edc5-c903-76a5-8150-cfe5f56a450f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'completed', NULL, '01a2edc5-c8f1-712a-afaf-2abf651fd762', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-01 08:00:00+00', '2027-03-01 10:42:00+00', 6, '{3}', 250, '{250}', 800, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-01 22:42:00+00', '2027-03-01 06:00:00+00', '2027-03-01 06:00:00+00'),
	('01a2edc5-c973-7433-8c1d-b992c780093f', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'cancelled', NULL, '01a2edc5-c96b-741f-81a3-f8f90e20b539', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-06 08:00:00+00', '2027-03-06 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-06 11:00:00+00', NULL, '2027-03-01 06:00:00+00');
INSERT INTO public.users VALUES
	('01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', '2027-03-01 06:00:00+00', '+201090000001', 'منى حسن', 'customer@mail.example', NULL, 'verified', true, false, 'male', 4, 1, 'push-token-of-customer', false, NULL, NULL),
	('01a2edc5-c81b-750e-b715-ccada1bf86ed', '2027-03-01 06:00:00+00', '+201090000003', 'سلمى عادل', 'companion@mail.example', NULL, 'verified', false, false, 'male', 0, 0, 'push-token-of-companion', false, NULL, NULL),
	('01a2edc5-c822-7357-b700-537f6f6bd849', '2027-03-01 06:00:00+00', '+201090000004', 'Tarek Fahmy', 'stranger@mail.example', NULL, 'verified', true, true, 'male', 0, 0, 'push-token-of-stranger', false, NULL, NULL),
	('01a2edc5-c828-728d-8e54-8aa9fe22e80f', '2027-03-01 06:00:00+00', '+201090000005', 'Nour Samir', 'newcomer@mail.example', NULL, 'pending', false, false, NULL, 0, 0, 'push-token-of-newcomer', false, NULL, NULL),
	('01a2edc5-c813-741b-8639-b6b199402c21', '2027-03-01 06:00:00+00', '+201090000002', 'Karim Shawky', 'provider@mail.example', NULL, 'verified', true, true, 'male', 4, 1, 'push-token-of-provider', false, NULL, NULL),
	('01a2edc5-d19c-7789-8828-eea21e6afeb1', '2027-03-02 08:00:00+00', NULL, '', NULL, NULL, 'none', false, false, NULL, 0, 0, NULL, false, '2027-03-02 08:00:00+00', '2027-03-02 08:00:00+00'),
	('01a2edc5-d2e8-718b-95e6-c382fe449fc6', '2027-03-02 08:00:00+00', '+201090000007', 'Person 7', NULL, NULL, 'none', false, false, NULL, 0, 0, NULL, false, '2027-03-02 08:00:00+00', NULL);
INSERT INTO public.vehicles VALUES
	('01a2edc5-c8f1-712a-afaf-2abf651fd762', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-c915-7371-b25a-bfef77effdc8', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-c930-70bd-a49b-4661b9a77fb8', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-c943-73fe-bb4a-70c3ae076194', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-c955-71ff-96b2-3446ab6aad30', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-c96b-741f-81a3-f8f90e20b539', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2edc5-ca52-75c2-88cf-a308502b7bac', '2027-03-01 06:00:00+00', '01a2edc5-c813-741b-8639-b6b199402c21', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 5);
INSERT INTO public.wallets VALUES
	('01a2edc5-d2e8-718b-95e6-c382fe449fc6', 0, 0),
	('01a2edc5-c822-7357-b700-537f6f6bd849', 500000, 0),
	('01a2edc5-c828-728d-8e54-8aa9fe22e80f', 500000, 0),
	('01a2edc5-c81b-750e-b715-ccada1bf86ed', 930000, 50000),
	('01a2edc5-c813-741b-8639-b6b199402c21', 1459000, 0),
	('01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 7870000, 1650000),
	('01a2edc5-d19c-7789-8828-eea21e6afeb1', 0, 0);
INSERT INTO public.withdrawals VALUES
	('01a2edc5-ce73-751d-b7c8-4e62d933c03f', '2027-03-02 08:00:00+00', '01a2edc5-c7ff-74e9-a897-0e37a9cbb7da', 10000, 'bank', 'EG380019000500000000263180002', 'requested', false, '2027-03-02 08:00:00+00', NULL, NULL, NULL, NULL, NULL);
SELECT pg_catalog.setval('public.migrations_id_seq', 4, true);
ALTER TABLE ONLY public.rate_counts
    ADD CONSTRAINT "PK_022710eeb54c725d916da8e9ac6" PRIMARY KEY (key);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT "PK_04d98a21818d4527f0db1f624ac" PRIMARY KEY ("callerId", key);
ALTER TABLE ONLY public.ended_tracks
    ADD CONSTRAINT "PK_077728c4f44254e47cedf70a469" PRIMARY KEY (id);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT "PK_0f31425b073219379545ad68ed9" PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_sessions
    ADD CONSTRAINT "PK_164d466559b8efd0968d7c2dc9a" PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY (id);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT "PK_18d8646b59304dce4af3a9e35b6" PRIMARY KEY (id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT "PK_1afab86e226b4c3bc9a74465c12" PRIMARY KEY (id);
ALTER TABLE ONLY public.cases
    ADD CONSTRAINT "PK_264acb3048c240fb89aa34626db" PRIMARY KEY (id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT "PK_2b10d04c95a8bfe85b506ba52ba" PRIMARY KEY (id);
ALTER TABLE ONLY public.blocked_dates
    ADD CONSTRAINT "PK_2ca08e0fc634d69a5abda71c001" PRIMARY KEY ("carId", date);
ALTER TABLE ONLY public.wallets
    ADD CONSTRAINT "PK_2ecdb33f23e9a6fc392025c0b97" PRIMARY KEY ("userId");
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY (id);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT "PK_3d02b3692836893720335a79d1b" PRIMARY KEY (id);
ALTER TABLE ONLY public.car_reservations
    ADD CONSTRAINT "PK_4112d82c527b5ce7bd8dda72290" PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "PK_4c88e956195bba85977da21b8f4" PRIMARY KEY (id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "PK_5dec98cfdfd562e4ad3648bbb07" PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT "PK_6b1623bcad4d04530b76548d619" PRIMARY KEY (id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT "PK_6c16b9093a142e0e7613b04a3d9" PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT "PK_6efcb84411d3f08b08450ae75d5" PRIMARY KEY (id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT "PK_70320b79ecd8acab96419fcdd6d" PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT "PK_73b13bd07c5666193c04d434505" PRIMARY KEY (id);
ALTER TABLE ONLY public.second_erasures
    ADD CONSTRAINT "PK_8169170a212b8880136144f5e71" PRIMARY KEY (id);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT "PK_8c82d7f526340ab734260ea46be" PRIMARY KEY (id);
ALTER TABLE ONLY public.top_ups
    ADD CONSTRAINT "PK_8e4e0bba38282ae0fb06751ea81" PRIMARY KEY (id);
ALTER TABLE ONLY public.trip_parts
    ADD CONSTRAINT "PK_8f743aeee757512fa11d11da0f2" PRIMARY KEY ("tripId", "fromIndex", "toIndex");
ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT "PK_9871ec481baa7755f8bd8b7c7e9" PRIMARY KEY (id);
ALTER TABLE ONLY public.strikes
    ADD CONSTRAINT "PK_99327114d7cadcfd184ea78095a" PRIMARY KEY (id);
ALTER TABLE ONLY public.trip_locations
    ADD CONSTRAINT "PK_9b02ac95baa7ec50305b4b55f12" PRIMARY KEY ("tripId", tick);
ALTER TABLE ONLY public.price_guide_revisions
    ADD CONSTRAINT "PK_9e0d9c5dc11d8ea56c40a4b4117" PRIMARY KEY (id);
ALTER TABLE ONLY public.transactions
    ADD CONSTRAINT "PK_a219afd8dd77ed80f5a862f1db9" PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY (id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT "PK_a8a21700a256e0267fb43f4f7ae" PRIMARY KEY (id);
ALTER TABLE ONLY public.ride_alerts
    ADD CONSTRAINT "PK_ab51a92e49a14ff25b525fb329a" PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "PK_ac51aa5181ee2036f5ca482857c" PRIMARY KEY (id);
ALTER TABLE ONLY public.status_changes
    ADD CONSTRAINT "PK_b09386c7bfe17fbe0b6d24e719e" PRIMARY KEY (id);
ALTER TABLE ONLY public.suspended_numbers
    ADD CONSTRAINT "PK_b28cdf12b4152fdcbe4e6e328db" PRIMARY KEY ("phoneHash");
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY (id);
ALTER TABLE ONLY public.service_requests
    ADD CONSTRAINT "PK_ee60bcd826b7e130bfbd97daf66" PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT "PK_f71c231dee9c05a9522f9e840f5" PRIMARY KEY (id);
ALTER TABLE ONLY public.cars
    ADD CONSTRAINT "PK_fc218aa84e79b477d55322271b6" PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT "PK_ffd6308a3fa3b6fd90c0686b4c3" PRIMARY KEY ("phoneHash");
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT "UQ_1570f3d85c3ff08bb99815897a2" UNIQUE (email);
ALTER TABLE ONLY public.top_ups
    ADD CONSTRAINT "UQ_2b094fdd6b666a719f412b6147a" UNIQUE (reference);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT "UQ_9bc1c27d683c427cda047f23205" UNIQUE (token);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE (phone);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "UQ_e577dcf9bb6d084373ed3998509" UNIQUE (token);
ALTER TABLE ONLY public.car_reservations
    ADD CONSTRAINT one_renter_for_each_day EXCLUDE USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]'::text) WITH &&) WHERE ((state = 'rented'::text));
ALTER TABLE ONLY public.payment_sessions
    ADD CONSTRAINT payment_sessions_bank_reference_once UNIQUE ("bankReference");
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT ratings_one_from_each_side UNIQUE ("fromUserId", "dealId");
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT rentals_never_overlap EXCLUDE USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]'::text) WITH &&) WHERE ((status = ANY (ARRAY['confirmed'::text, 'active'::text])));
CREATE UNIQUE INDEX "IDX_03ca24a063791e58245df79ab9" ON public.cases USING btree ("subjectId", reason) WHERE ((status = 'open'::text) AND (kind = 'dispute'::text));
CREATE INDEX "IDX_05aef0f15824d19b6dca706aa7" ON public.ratings USING btree ("toUserId", id);
CREATE UNIQUE INDEX "IDX_0766238a16248daa73869b3f01" ON public.documents USING btree ("userId", type);
CREATE INDEX "IDX_0bdae17731e7c6323e4d32c8b3" ON public.rentals USING btree ("renterId", id);
CREATE UNIQUE INDEX "IDX_0cf1842dd388f9e0ed06fccbb5" ON public.cases USING btree ("subjectId", kind, "reporterId") WHERE ((status = 'open'::text) AND (kind <> 'dispute'::text));
CREATE INDEX "IDX_0e45d4be0dd67f05a5c7bf1399" ON public.invitations USING btree ("bookingId");
CREATE UNIQUE INDEX "IDX_0fdff105c760d06efbbbbc10ee" ON public.share_links USING btree ("makerId", "tripId") WHERE ("revokedAt" IS NULL);
CREATE INDEX "IDX_148e242bbc096f6680e90dba98" ON public.status_changes USING btree ("subjectId");
CREATE INDEX "IDX_1522e4df81368fd2f83d90fc9a" ON public.notifications USING btree ("userId", id);
CREATE INDEX "IDX_164fa3a4452a36011407a2355f" ON public.trip_parts USING btree ("fromGovernorateId", "toGovernorateId", "departAt", "tripId", "fromPlaceId", "toPlaceId");
CREATE INDEX "IDX_1ae390ca9794f8a4379ff14215" ON public.ledger_entries USING btree ("createdAt") WHERE (("toAccount" = 'fee'::text) OR ("fromAccount" = 'fee'::text));
CREATE INDEX "IDX_1afc0dfeb63d6a0ce676fad76b" ON public.trip_parts USING btree ("fromGovernorateId", "toGovernorateId", date, price, "departAt", "tripId", "fromPlaceId", "toPlaceId");
CREATE INDEX "IDX_23825b71e39eedbbf43a5e71e4" ON public.service_requests USING btree ("requesterId", id);
CREATE INDEX "IDX_2f754f120d12687762edc8e2b1" ON public.ended_tracks USING btree ("purgeAt");
CREATE INDEX "IDX_30ea2de3d67f6fc363e519a9f6" ON public.trips USING btree ("driverId", "departAt", id) WHERE ("endedAt" IS NULL);
CREATE INDEX "IDX_3181c20281c4013e907ca4ef88" ON public.top_ups USING btree (status, id) WHERE (gateway = 'transfer'::text);
CREATE INDEX "IDX_32c5c042d6f5f413458cbe321d" ON public.audit_entries USING btree ("subjectId") WHERE (details ? 'reason'::text);
CREATE INDEX "IDX_32cb7c077380a65c9f24955720" ON public.vehicles USING btree ("ownerId", id);
CREATE INDEX "IDX_33a5ba4d8dae91f141afc82cfd" ON public.trips USING btree ("remindAt") WHERE ("remindAt" IS NOT NULL);
CREATE INDEX "IDX_34d0fcb29322016232d77ed6a1" ON public.cases USING btree ("subjectId");
CREATE INDEX "IDX_362fa2b46aaac49f50c0ebd82e" ON public.cases USING btree ("againstId", id);
CREATE INDEX "IDX_364d592d2f40e17efc3ee543c7" ON public.cars USING btree ("cityPlaceId", "dailyRate", id) WHERE active;
CREATE INDEX "IDX_36b98a9005015c3534e35041ca" ON public.transactions USING btree ("userId", id);
CREATE INDEX "IDX_38779faba7c3e23904eab7446a" ON public.files USING btree ("createdAt") WHERE ("usedBy" = '{}'::uuid[]);
CREATE INDEX "IDX_3d9cd4dd2474362413e0598997" ON public.top_ups USING btree ("userId", id) WHERE (status = 'pending'::text);
CREATE INDEX "IDX_481fc60b788a032c230a516d44" ON public.service_requests USING btree ("driverId") WHERE (status = 'accepted'::text);
CREATE INDEX "IDX_4cb17a0534b3c7dbe5ff3b9511" ON public.transactions USING btree ("refId") WHERE ((type = 'payment'::text) OR (purpose = 'operator_refund'::text));
CREATE INDEX "IDX_50762206f116cd47d1c3fec396" ON public.sessions USING btree ("expiresAt");
CREATE INDEX "IDX_514ed1a3554ec103f89d249447" ON public.cars USING btree ("cityPlaceId", "ratingAvg", id) WHERE active;
CREATE INDEX "IDX_52dd3720231ee3ac7ec1d88e50" ON public.rentals USING btree ("ownerId", id);
CREATE INDEX "IDX_57de40bc620f456c7311aa3a1e" ON public.sessions USING btree ("userId");
CREATE INDEX "IDX_57e15f9fd6e1427fe6561db27b" ON public.trips USING btree ("driverId", "endedAt", id) WHERE ("endedAt" IS NOT NULL);
CREATE INDEX "IDX_5c099c976c8478c7a6f271c638" ON public.top_ups USING btree ("expiresAt") WHERE (status = 'pending'::text);
CREATE INDEX "IDX_5f8981becda3e3067122445c59" ON public.holds USING btree ("payerId") WHERE ("endedAt" IS NULL);
CREATE INDEX "IDX_609d3050849e29a93b48f92cda" ON public.car_reservations USING btree ("carId", "endDate");
CREATE INDEX "IDX_61b74b1662d216d4107480a65b" ON public.withdrawals USING btree (status, id);
CREATE INDEX "IDX_68005d772ce0742302a74561c8" ON public.service_requests USING btree ("dueAt") WHERE ("dueAt" IS NOT NULL);
CREATE INDEX "IDX_69a3b27d564f688198dc5ee526" ON public.trip_parts USING btree ("fromPlaceId", "toPlaceId", "departAt", "tripId");
CREATE INDEX "IDX_69cdd42dc83e6208402de6acef" ON public.idempotency_keys USING btree ("expiresAt");
CREATE INDEX "IDX_6a7f5f223039dc04fae6506a2e" ON public.ratings USING btree ("carId", id) WHERE ("carId" IS NOT NULL);
CREATE INDEX "IDX_6d8d43b60acc2daa87e2d1d42d" ON public.notifications USING btree ("userId") WHERE ("readAt" IS NULL);
CREATE INDEX "IDX_6ec03cbeb5ed4a8035eac77ebb" ON public.bookings USING btree ("remindAt") WHERE ("remindAt" IS NOT NULL);
CREATE INDEX "IDX_6f517603a25801e3303e4bceb5" ON public.bookings USING btree ("passengerId", id);
CREATE INDEX "IDX_76f395f1481dec5e6e8ff55148" ON public.trip_parts USING btree ("fromPlaceId", "toPlaceId", date, "ratingRank", "departAt", "tripId");
CREATE INDEX "IDX_79e228b7d5b00ca0fde08cf952" ON public.cars USING btree ("ratingAvg", id) WHERE active;
CREATE INDEX "IDX_7a37bee408b3093f28eabd0272" ON public.rentals USING btree ("renterId") WHERE ((status = ANY (ARRAY['requested'::text, 'confirmed'::text, 'active'::text])) OR ("claimBy" IS NOT NULL));
CREATE INDEX "IDX_7ec526a9d46d17cecec5a5d8c0" ON public.sign_in_codes USING btree ("expiresAt");
CREATE INDEX "IDX_82c2a0fe27a0e7d34c22e6c665" ON public.cars USING btree ("dailyRate", id) WHERE active;
CREATE INDEX "IDX_8cce748010da1128fa1ce60622" ON public.trips USING btree ("closesAt") WHERE ("endedAt" IS NULL);
CREATE INDEX "IDX_90a3d419e6469cca8804f63808" ON public.trips USING btree ("driverId", id);
CREATE INDEX "IDX_9a4c4425bd760e9664ec5c7475" ON public.cases USING btree ("reporterId");
CREATE INDEX "IDX_9e6c6f77fef0901245aa9532e1" ON public.bookings USING btree ("createdAt");
CREATE INDEX "IDX_a0babf8d7c28a10b3d8342ab83" ON public.service_requests USING btree (date, id) WHERE (status = 'open'::text);
CREATE INDEX "IDX_a15662f3b36f14cf8fafa74df4" ON public.idempotency_keys USING gin ("mentionedIds") WITH (fastupdate=off) WHERE ("mentionedIds" IS NOT NULL);
CREATE INDEX "IDX_a23484d1055e34d75b25f61679" ON public.files USING btree ("ownerId");
CREATE INDEX "IDX_a30f9e0f5bb957a656828e75fd" ON public.cases USING btree (kind, id) WHERE (status = 'open'::text);
CREATE INDEX "IDX_a36619653bafdc45c627ce26b9" ON public.messages USING btree ("recipientId", "dealId") WHERE ("readAt" IS NULL);
CREATE INDEX "IDX_a648d504bbc6c95be490128341" ON public.bookings USING btree ("answerBy") WHERE (status = 'pending'::text);
CREATE INDEX "IDX_aa1dd8ed7e815a2e76c5979be7" ON public.offers USING btree ("driverId", id);
CREATE UNIQUE INDEX "IDX_ad6f99f481ade6788c1e50d8ca" ON public.invitations USING btree ("companionId", "bookingId");
CREATE INDEX "IDX_b3656078063dedcf8fa27fe494" ON public.rate_counts USING btree ("resetsAt");
CREATE INDEX "IDX_b6356bd150b966e208aedede2a" ON public.cars USING btree ("ownerId", id);
CREATE INDEX "IDX_b959548d706240a4d9c2ba3634" ON public.cases USING btree ("tripId") WHERE (status = 'open'::text);
CREATE INDEX "IDX_bada6a06e649a5e68fa697da74" ON public.rentals USING btree ("carId", status);
CREATE INDEX "IDX_bbbd9b9222c72244967e927952" ON public.strikes USING btree ("userId", id);
CREATE INDEX "IDX_bcd09f0c4a2bf25f7ff4e5c483" ON public.cases USING btree (status, id);
CREATE UNIQUE INDEX "IDX_c1c480b2b68895fa40b2b91d23" ON public.messages USING btree ("senderId", "dealId", "clientId");
CREATE INDEX "IDX_c36ffc6e9f2ac344b9ff5e01ea" ON public.bookings USING btree ("driverId") WHERE (status = 'pending'::text);
CREATE INDEX "IDX_c555df321eea2775ec2d597241" ON public.ride_alerts USING btree ("userId");
CREATE INDEX "IDX_cb6c2a4ab3683e0c58a2462ca4" ON public.documents USING btree (id) WHERE (status = 'pending'::text);
CREATE INDEX "IDX_ce6a0180568e5a4ff571d024f2" ON public.trip_parts USING btree ("fromPlaceId", "toPlaceId", date, price, "departAt", "tripId");
CREATE UNIQUE INDEX "IDX_cfb0ea57a7925d03163f7d79f1" ON public.ride_alerts USING btree (date, "originPlaceId", "destPlaceId", "userId");
CREATE INDEX "IDX_d02da7fe6b0c1f14f0ef7320d7" ON public.rentals USING btree ("createdAt");
CREATE INDEX "IDX_d0971ce60a026ac354aca12599" ON public.withdrawals USING btree ("userId", id);
CREATE INDEX "IDX_d56855324cc38db9bde9a4a1f5" ON public.trip_parts USING btree ("fromGovernorateId", "toGovernorateId", date, "ratingRank", "departAt", "tripId", "fromPlaceId", "toPlaceId");
CREATE INDEX "IDX_e0bdf0843c6debde9ecfa44389" ON public.rentals USING btree ("dueAt") WHERE ("dueAt" IS NOT NULL);
CREATE INDEX "IDX_e33f0b046a54956d011b3d377e" ON public.bookings USING btree ("tripId");
CREATE INDEX "IDX_e47745723c6f8f7a953912fb1e" ON public.offers USING btree ("requestId", id);
CREATE INDEX "IDX_e7e4ce4c6a3ce580d10d02a1f0" ON public.ride_alerts USING btree ("expiresAt");
CREATE INDEX "IDX_edd48ef833c8d908b64f439654" ON public.audit_entries USING btree ("operatorId", id);
CREATE INDEX "IDX_f38e78501992110d207575915d" ON public.second_erasures USING btree ("dueAt");
CREATE INDEX "IDX_f7114d9250361dea36e72ae1e5" ON public.transactions USING btree ("userId", "reportableUntil") WHERE ("reportableUntil" IS NOT NULL);
CREATE INDEX "IDX_f93622588b1477cb90503cbf71" ON public.messages USING btree ("dealId", id);
CREATE INDEX "IDX_faed96fb17a2b342e3141c49e2" ON public.rentals USING btree ("ownerId") WHERE ((status = ANY (ARRAY['requested'::text, 'confirmed'::text, 'active'::text])) OR ("claimBy" IS NOT NULL));
CREATE UNIQUE INDEX bookings_one_live ON public.bookings USING btree ("passengerId", "tripId") WHERE (status = ANY (ARRAY['pending'::text, 'accepted'::text]));
CREATE UNIQUE INDEX offers_one_live_from_each_driver ON public.offers USING btree ("driverId", "requestId") WHERE (status = 'sent'::text);
CREATE INDEX top_ups_with_reason ON public.top_ups USING btree ("userId") WHERE (reason IS NOT NULL);
CREATE INDEX users_search ON public.users USING gin (public.plain_spelling((name || phone)) public.gin_trgm_ops);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_ledger_change();
ALTER TABLE ONLY public.trip_parts
    ADD CONSTRAINT "FK_01cb7a45b7a4d5c271c33539bbe" FOREIGN KEY ("tripId") REFERENCES public.trips(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "FK_0e45d4be0dd67f05a5c7bf1399c" FOREIGN KEY ("bookingId") REFERENCES public.bookings(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT "FK_12227dbae682655c03d4b440f18" FOREIGN KEY ("originPlaceId") REFERENCES public.places(id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT "FK_24b917263c58115e2916a55c7d8" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "FK_2db9cf2b3ca111742793f6c37ce" FOREIGN KEY ("senderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.service_requests
    ADD CONSTRAINT "FK_2e2827d970e3b50b322cee2ab3f" FOREIGN KEY ("requesterId") REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "FK_3936ecf4b5912e8d282ca0587f7" FOREIGN KEY ("companionId") REFERENCES public.users(id);
ALTER TABLE ONLY public.cases
    ADD CONSTRAINT "FK_3eee3cf58394cba157e8ba48259" FOREIGN KEY ("resolvedById") REFERENCES public.operators(id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT "FK_41790929a94170fda1fdb58cd41" FOREIGN KEY ("tripId") REFERENCES public.trips(id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT "FK_47d29c3034515e528090ef90db6" FOREIGN KEY ("renterId") REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT "FK_4ca17ef51b9c9b17d45f451ff09" FOREIGN KEY ("destPlaceId") REFERENCES public.places(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT "FK_4ddbabffcf7921575886059d5c0" FOREIGN KEY ("passengerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT "FK_532c1e03cfd882396b98defd8d2" FOREIGN KEY ("reservedBy") REFERENCES public.operators(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.ride_alerts
    ADD CONSTRAINT "FK_6c60c60d70e6a0523bf7660ffed" FOREIGN KEY ("destPlaceId") REFERENCES public.places(id);
ALTER TABLE ONLY public.cases
    ADD CONSTRAINT "FK_781fa6f033a3b29e1243d3ec0df" FOREIGN KEY ("againstId") REFERENCES public.users(id);
ALTER TABLE ONLY public.cars
    ADD CONSTRAINT "FK_788a9cbd47049e093e913c6dfe0" FOREIGN KEY ("cityPlaceId") REFERENCES public.places(id);
ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT "FK_79a3949e02a4652fb2b2a0ccd4e" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.rentals
    ADD CONSTRAINT "FK_7e07037bddbd4c16a105cbd904f" FOREIGN KEY ("carId") REFERENCES public.cars(id);
ALTER TABLE ONLY public.cases
    ADD CONSTRAINT "FK_9a4c4425bd760e9664ec5c74755" FOREIGN KEY ("reporterId") REFERENCES public.users(id);
ALTER TABLE ONLY public.ride_alerts
    ADD CONSTRAINT "FK_9b9b14812245fff7a8dfc303ec6" FOREIGN KEY ("originPlaceId") REFERENCES public.places(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "FK_ac3b87ac27e7a7c3c8623d4fd88" FOREIGN KEY ("driverId") REFERENCES public.users(id);
ALTER TABLE ONLY public.vehicles
    ADD CONSTRAINT "FK_c0a0d32b2ae04801d6e5b9e5c80" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.top_ups
    ADD CONSTRAINT "FK_c1e88187ac2925298c7527e4a8f" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.ride_alerts
    ADD CONSTRAINT "FK_c555df321eea2775ec2d5972415" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.blocked_dates
    ADD CONSTRAINT "FK_cf2447de64510176bb8ef689fc8" FOREIGN KEY ("carId") REFERENCES public.cars(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT "FK_d8984f7385cfd19ceea501adb72" FOREIGN KEY ("operatorId") REFERENCES public.operators(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT "FK_e300b5c2e3fefa9d6f8a3f25975" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT "FK_e33f0b046a54956d011b3d377ef" FOREIGN KEY ("tripId") REFERENCES public.trips(id);
ALTER TABLE ONLY public.car_reservations
    ADD CONSTRAINT "FK_e478f7a77f50954a0a51f2082fd" FOREIGN KEY ("carId") REFERENCES public.cars(id);
ALTER TABLE ONLY public.cars
    ADD CONSTRAINT "FK_f011a88b8b052ffd0db75c1ad44" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT "FK_f1d8c3473dc910170bd67a76558" FOREIGN KEY ("toUserId") REFERENCES public.users(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "FK_f548818d46a1315d4e1d5e62da5" FOREIGN KEY ("recipientId") REFERENCES public.users(id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT "FK_f624028d330d7cfb58c69b7afd7" FOREIGN KEY ("makerId") REFERENCES public.users(id);
ALTER TABLE ONLY public.strikes
    ADD CONSTRAINT "FK_f6daafe81fb37334533263b0a4b" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT "FK_fb79c9671239d9dae540eaa5131" FOREIGN KEY ("requestId") REFERENCES public.service_requests(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT "FK_fc5a8911f85074a660a4304baa1" FOREIGN KEY ("driverId") REFERENCES public.users(id);
ALTER TABLE ONLY public.ratings
    ADD CONSTRAINT "FK_fd94d05641b3a6bdabf02aca740" FOREIGN KEY ("fromUserId") REFERENCES public.users(id);
ALTER TABLE ONLY public.service_requests
    ADD CONSTRAINT "FK_fe94d111699c9e6b41c13105a5d" FOREIGN KEY ("driverId") REFERENCES public.users(id);
