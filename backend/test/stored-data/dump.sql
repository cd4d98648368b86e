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
    resolution text,
    "answerBy" timestamp with time zone NOT NULL,
    "confirmedAt" timestamp with time zone,
    "endedAt" timestamp with time zone,
    "claimBy" timestamp with time zone,
    "alertsSent" text[] NOT NULL,
    "dueAt" timestamp with time zone,
    complaints jsonb DEFAULT '[]'::jsonb NOT NULL,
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
    "departAt" timestamp with time zone NOT NULL,
    "arriveAt" timestamp with time zone NOT NULL,
    price integer NOT NULL,
    "fromGovernorateId" text NOT NULL,
    "toGovernorateId" text NOT NULL,
    date date NOT NULL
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
    reference text,
    reason text,
    "decidedAt" timestamp with time zone,
    CONSTRAINT withdrawals_amount_positive CHECK ((amount > 0))
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.audit_entries VALUES
	('01a2eda6-c0f8-725f-a2c5-ac26b975a95f', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'document.approved', '01a2eda6-c08e-722d-8fc0-1a6f3121efd7', '{"type": "national_id_front", "userId": "01a2eda6-abd6-74eb-bdd2-780663d9c206"}'),
	('01a2eda6-c196-7019-be1b-c2b11897e510', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'document.approved', '01a2eda6-c136-7472-9f8f-28172abc085a', '{"type": "national_id_back", "userId": "01a2eda6-abd6-74eb-bdd2-780663d9c206"}'),
	('01a2eda6-c26b-7479-9743-c5196b8758fa', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'document.approved', '01a2eda6-c1c2-747e-b2f9-70c4323213e7', '{"type": "selfie", "userId": "01a2eda6-abd6-74eb-bdd2-780663d9c206"}'),
	('01a2eda6-c31b-7418-9612-f5d25f41e89f', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'document.approved', '01a2eda6-c2c1-71dc-ae5c-96fca7541dba', '{"type": "driving_licence", "userId": "01a2eda6-abd6-74eb-bdd2-780663d9c206"}'),
	('01a2eda6-c3cb-742f-bab7-81c41a5bf549', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'document.approved', '01a2eda6-c375-74ae-a5af-f1daaef884e5', '{"type": "vehicle_licence", "userId": "01a2eda6-abd6-74eb-bdd2-780663d9c206"}'),
	('01a2eda6-c3e8-7469-be3b-e2a1002e59e3', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'price_guide.changed', NULL, '{"wearPerKm": 200, "fuelPerLitre": 2400, "litresPer100Km": 7.5}'),
	('01a2eda6-c427-723d-a56f-f42bef16f35e', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'user.suspended', '01a2eda6-c3f2-7163-869a-f195b5480c28', '{}'),
	('01a2eda6-c6d8-7291-9003-4e6a12626dbf', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'operator.added', '01a2eda6-c4c2-7578-b98d-47a12f276874', '{"email": "rania@example.com"}'),
	('01a2eda6-c704-728d-aa3c-a54ccc83c1c3', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', 'user.suspended', '01a2eda6-c6e0-77de-8165-b9fd42e297b5', '{"reason": "A forged licence"}');
INSERT INTO public.blocked_dates VALUES
	('01a2eda6-b66e-712e-97d3-7b1c1860f8cb', '2027-03-22');
INSERT INTO public.bookings VALUES
	('01a2eda6-aeaa-7626-85f7-5bfb830c7608', '2027-03-01 06:00:00+00', '01a2eda6-ad8c-7686-922b-05de4091dea8', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'accepted', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 250, 75000, '01a2eda6-aeaa-7626-85f7-5c29c10ec55e', NULL, '2027-03-01 18:00:00+00', '2027-03-03 06:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, NULL, NULL),
	('01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '2027-03-01 06:00:00+00', '01a2eda6-ad50-708c-aac3-8c953235d82d', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'completed', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-01 08:00:00+00', '2027-03-01 10:42:00+00', 250, 75000, '01a2eda6-ae04-7197-a12f-c291a70d1d76', 20000, '2027-03-01 08:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, 'arrived', NULL, '2027-03-01 06:00:00+00'),
	('01a2eda6-af0a-77ce-bb1a-1c62473d724e', '2027-03-01 06:00:00+00', '01a2eda6-adc8-7648-8506-aadd3f172e8a', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'cancelled', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-06 08:00:00+00', '2027-03-06 10:42:00+00', 250, 75000, '01a2eda6-af0a-77ce-bb1a-22d11eae4891', 0, '2027-03-01 18:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, 'trip_cancelled', NULL, '2027-03-01 06:00:00+00'),
	('01a2eda6-ae59-70ca-9284-c102ba6230ef', '2027-03-01 06:00:00+00', '01a2eda6-ad6d-751a-86f0-1af533bc6989', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'accepted', 3, 'معي حقيبة', 0, 1, 'cairo', 'alexandria', '2027-03-02 08:00:00+00', '2027-03-02 10:42:00+00', 250, 75000, '01a2eda6-ae59-70ca-9284-c47acc2b5b4c', NULL, '2027-03-01 18:00:00+00', NULL, '2027-03-01 06:00:00+00', NULL, NULL, NULL, NULL),
	('01a2eda6-b199-731c-8985-27863654a5cd', '2027-03-02 08:00:00+00', '01a2eda6-ada0-7687-9d94-7fb938ec2ea9', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'pending', 2, '', 0, 1, 'cairo', 'alexandria', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 250, 50000, '01a2eda6-b199-731c-8985-29ad82f80b6e', NULL, '2027-03-02 20:00:00+00', '2027-03-02 18:00:00+00', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.car_reservations VALUES
	('01a2eda6-afdd-7168-8111-8a251e9d587e', '01a2eda6-afb6-73cd-baaf-48453e181054', '2027-03-02', '2027-03-03', 'rented'),
	('01a2eda6-b023-73d8-a926-c7f87b7a0872', '01a2eda6-b014-729d-b9ce-b6062c2873a4', '2027-03-02', '2027-03-03', 'rented'),
	('01a2eda6-b047-7747-ad87-9a0ba24806db', '01a2eda6-b037-70c9-955e-31987c87761c', '2027-03-02', '2027-03-03', 'rented'),
	('01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-b067-767c-82cf-97e9daf1f5a4', '2027-03-02', '2027-03-03', 'rented'),
	('01a2eda6-b579-71b9-9da8-26a9230af9c1', '01a2eda6-b067-767c-82cf-97e9daf1f5a4', '2027-03-04', '2027-03-04', 'requested'),
	('01a2eda6-b6af-721f-83f0-4f045d9919be', '01a2eda6-b66e-712e-97d3-7b1c1860f8cb', '2027-03-05', '2027-03-06', 'requested');
INSERT INTO public.cars VALUES
	('01a2eda6-afb6-73cd-baaf-48453e181054', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2eda6-b014-729d-b9ce-b6062c2873a4', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2eda6-b037-70c9-955e-31987c87761c', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2eda6-b067-767c-82cf-97e9daf1f5a4', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2eda6-b0a3-72a8-82f7-7c25300fd636', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 0, 0, NULL),
	('01a2eda6-b0cc-763c-b5f6-db5b55b2c1e5', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, true, false, true, 4, 1, NULL),
	('01a2eda6-b66e-712e-97d3-7b1c1860f8cb', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai Elantra', 2022, 5, 'automatic', NULL, '{}', NULL, '{/files/01a2eda6-b5b0-717d-baf0-d3b72c306ff6}', 'ق ن د 9753', 'cairo', '9 Road 9, Maadi', 1000, 500, '09:00', '21:00', 1, 200, 0, false, false, true, 0, 0, NULL);
INSERT INTO public.cases VALUES
	('01a2eda6-b162-76bb-8c2e-65740a23f46f', '2027-03-02 08:00:00+00', 'sos', 'emergency', 'open', 'trip', '01a2eda6-ad6d-751a-86f0-1af533bc6989', '01a2eda6-ad6d-751a-86f0-1af533bc6989', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', NULL, '', '{"lat": 30.46, "lon": 31.18}', NULL, NULL, NULL),
	('01a2eda6-b4bf-722f-a6c7-3cc68f5b6830', '2027-03-02 08:00:00+00', 'dispute', 'owner_no_show', 'open', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', NULL, '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'That is not how it happened.', NULL, NULL, NULL, NULL),
	('01a2eda6-c4ab-736a-8a6c-289b62d34e9c', '2027-03-02 08:00:00+00', 'report', 'payment', 'open', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-ad50-708c-aac3-8c953235d82d', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'He asked for cash as well.', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES
	('01a2eda6-b886-7148-b8db-aab5a47eadb6', '2027-03-02 08:00:00+00', '01a2eda6-abed-7129-8d03-ca386f08f071', 'selfie', '/files/01a2eda6-b886-7148-b8db-ad69891ea765', 'pending', NULL, NULL),
	('01a2eda6-b8bd-7346-829d-983c907dbfac', '2027-03-02 08:00:00+00', '01a2eda6-abed-7129-8d03-ca386f08f071', 'national_id_front', '/files/01a2eda6-b8bd-7346-829d-9f3dc0f0498a', 'pending', NULL, NULL),
	('01a2eda6-c08e-722d-8fc0-1a6f3121efd7', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'national_id_front', '/files/01a2eda6-c08f-720e-b041-4c116621115f', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2eda6-c136-7472-9f8f-28172abc085a', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'national_id_back', '/files/01a2eda6-c136-7472-9f8f-2d648a975568', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2eda6-c1c2-747e-b2f9-70c4323213e7', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'selfie', '/files/01a2eda6-c1c2-747e-b2f9-7543d57686cb', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2eda6-c2c1-71dc-ae5c-96fca7541dba', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'driving_licence', '/files/01a2eda6-c2c1-71dc-ae5c-9870d27d073a', 'approved', NULL, '2027-03-02 08:00:00+00'),
	('01a2eda6-c375-74ae-a5af-f1daaef884e5', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'vehicle_licence', '/files/01a2eda6-c375-74ae-a5af-f485b1922f24', 'approved', NULL, '2027-03-02 08:00:00+00');
INSERT INTO public.ended_tracks VALUES
	('01a2eda6-ad50-708c-aac3-8c953235d82d', '2027-03-31 06:00:00+00'),
	('01a2eda6-adc8-7648-8506-aadd3f172e8a', '2027-03-31 06:00:00+00');
INSERT INTO public.files VALUES
	('01a2eda6-b1f7-753b-9bd8-3408e3965330', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b07e-7401-b0cd-c86d19db129e}'),
	('01a2eda6-b2af-72dc-8144-0ec9e9e90928', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b0b4-779e-9931-72d62923a719}'),
	('01a2eda6-b32c-75fb-9b68-4d810c02a0a0', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b0e3-70c9-a323-42429aef9c76}'),
	('01a2eda6-b3b0-702e-a6b8-fb816db74bc2', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b0b4-779e-9931-72d62923a719}'),
	('01a2eda6-b43a-76c3-95d6-8d64f8047672', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b0e3-70c9-a323-42429aef9c76}'),
	('01a2eda6-b5b0-717d-baf0-d3b72c306ff6', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', NULL, '{01a2eda6-b66e-712e-97d3-7b1c1860f8cb}'),
	('01a2eda6-b6f8-7399-8609-7f9e3d0e9e14', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{01a2eda6-b047-7747-ad87-9a0ba24806db}'),
	('01a2eda6-b783-7046-8948-4eb796c42bbf', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206,01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f}', '{}'),
	('01a2eda6-b886-7148-b8db-ad69891ea765', '2027-03-02 08:00:00+00', '01a2eda6-abed-7129-8d03-ca386f08f071', '{01a2eda6-abed-7129-8d03-ca386f08f071}', '{01a2eda6-b886-7148-b8db-aab5a47eadb6}'),
	('01a2eda6-b8bd-7346-829d-9f3dc0f0498a', '2027-03-02 08:00:00+00', '01a2eda6-abed-7129-8d03-ca386f08f071', '{01a2eda6-abed-7129-8d03-ca386f08f071}', '{01a2eda6-b8bd-7346-829d-983c907dbfac}'),
	('01a2eda6-c08f-720e-b041-4c116621115f', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206}', '{01a2eda6-c08e-722d-8fc0-1a6f3121efd7}'),
	('01a2eda6-c136-7472-9f8f-2d648a975568', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206}', '{01a2eda6-c136-7472-9f8f-28172abc085a}'),
	('01a2eda6-c1c2-747e-b2f9-7543d57686cb', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206}', '{01a2eda6-c1c2-747e-b2f9-70c4323213e7}'),
	('01a2eda6-c2c1-71dc-ae5c-9870d27d073a', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206}', '{01a2eda6-c2c1-71dc-ae5c-96fca7541dba}'),
	('01a2eda6-c375-74ae-a5af-f485b1922f24', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{01a2eda6-abd6-74eb-bdd2-780663d9c206}', '{01a2eda6-c375-74ae-a5af-f1daaef884e5}');
INSERT INTO public.holds VALUES
	('01a2eda6-acce-77f1-aad6-de82fd07afd5', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac62-715d-98d8-f593ea26535d', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-acf2-716d-bf5a-33e09bb00ed0', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, '2027-03-01 06:00:00+00'),
	('01a2eda6-ae94-759b-bbe6-66d8bdaa7a04', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000, NULL),
	('01a2eda6-ae59-70ca-9284-c47acc2b5b4c', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-aee2-7359-bbd2-3a540b1ffb8d', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000, NULL),
	('01a2eda6-aeaa-7626-85f7-5c29c10ec55e', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-ae04-7197-a12f-c291a70d1d76', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, '2027-03-01 06:00:00+00'),
	('01a2eda6-ae39-77fc-bb25-659849c94527', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000, '2027-03-01 06:00:00+00'),
	('01a2eda6-af0a-77ce-bb1a-22d11eae4891', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, '2027-03-01 06:00:00+00'),
	('01a2eda6-af2c-761f-9a23-18063061aa65', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000, '2027-03-01 06:00:00+00'),
	('01a2eda6-afde-718d-9146-3782e7b99698', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, NULL),
	('01a2eda6-afe6-737e-9957-3dd206c1c2e5', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b024-7669-a0f3-78b44ee0b10b', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, NULL),
	('01a2eda6-b024-7669-a0f3-8acc422646e1', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b048-70bc-bcfd-06551a5cd2c0', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, NULL),
	('01a2eda6-b048-70bc-bcfd-150a2b13118b', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b07e-7401-b0cd-cc29d1512605', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, NULL),
	('01a2eda6-b080-75da-9ac7-0c44ab48bd60', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b0b5-773b-9cb0-882894d64d35', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b0e4-70a3-b679-a099fad10bc3', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b199-731c-8985-29ad82f80b6e', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2eda6-b199-731c-8985-27863654a5cd', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL),
	('01a2eda6-b0b4-779e-9931-773406800a82', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, '2027-03-02 08:00:00+00'),
	('01a2eda6-b0e3-70c9-a323-46c12be5968b', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, '2027-03-02 08:00:00+00'),
	('01a2eda6-b579-71b9-9da8-26a9230af9c1', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 100000, NULL),
	('01a2eda6-b6b0-706e-b1c9-c310f9d269ba', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000, NULL),
	('01a2eda6-b6b2-72fd-a5fb-e9a70aae50eb', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000, NULL);
INSERT INTO public.idempotency_keys VALUES
	('01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '1', 'ir5bO5IG9ZLO8ghogK2NTanMoboWiTPwKgD0zXL1TLs=', '{"id":"01a2eda6-b955-70df-a385-134e4ca28119","userId":"01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f","amount":20000,"status":"pending","gateway":"local","reference":"9G8YHS3B99","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '2027-03-03 08:00:00+00'),
	('01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '2', 'ir5bO5IG9ZLO8ghogK2NTanMoboWiTPwKgD0zXL1TLs=', '{"id":"01a2eda6-b97d-7473-b415-507d0d7a92a9","userId":"01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f","amount":20000,"status":"pending","gateway":"local","reference":"G7TMAM786J","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '2027-03-03 08:00:00+00'),
	('01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '3', 'ir5bO5IG9ZLO8ghogK2NTanMoboWiTPwKgD0zXL1TLs=', '{"id":"01a2eda6-b99c-7097-9c26-504fb9d415eb","userId":"01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f","amount":20000,"status":"pending","gateway":"local","reference":"8M2CPAPDC5","transferTo":null,"reason":null,"createdAt":"2027-03-02T10:00:00.000+02:00"}', '2027-03-03 08:00:00+00');
INSERT INTO public.invitations VALUES
	('01a2eda6-ae25-71a0-b26d-c1f6b6b7dabe', '2027-03-01 06:00:00+00', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'f3a6354150cee44431f6d6fcc60c81ed', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', '01a2eda6-ae39-77fc-bb25-659849c94527'),
	('01a2eda6-ae71-74dc-992f-6e0c88151a82', '2027-03-01 06:00:00+00', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '67792d358386d2cd18300e276f4f8bc8', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', '01a2eda6-ae94-759b-bbe6-66d8bdaa7a04'),
	('01a2eda6-aec4-70d9-93bb-c1144bc7f49e', '2027-03-01 06:00:00+00', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', 'bad465024882e074129084dfb982741f', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', '01a2eda6-aee2-7359-bbd2-3a540b1ffb8d'),
	('01a2eda6-af1d-774b-b1bd-01f528844c6f', '2027-03-01 06:00:00+00', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '56d02ec987abdb6b38dfd80242c3046d', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', '01a2eda6-af2c-761f-9a23-18063061aa65'),
	('01a2eda6-af90-76b8-9bd5-4da0f8396ea2', '2027-03-01 06:00:00+00', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', 'd6f7e6ee3ed44893b3faf74c4cd201e5', NULL, NULL);
INSERT INTO public.ledger_entries VALUES
	('01a2eda6-abc5-73d9-bd09-46d63a27950c', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abc4-708c-a94f-2d4e40f2ede1', 'top_up', NULL, 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 10000000),
	('01a2eda6-abdd-73bc-a977-190758939117', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abdc-7063-ad9c-13a6c27e281d', 'top_up', NULL, 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 1000000),
	('01a2eda6-abe5-7389-affd-2d6eabfd5f84', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abe4-738a-a7c7-e025b0937424', 'top_up', NULL, 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 1000000),
	('01a2eda6-abea-71dc-91c0-a41ae0db9ab4', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abea-71dc-91c0-a2b40821e489', 'top_up', NULL, 'spendable', '01a2eda6-abe7-72bb-8a7f-87247ef88e88', 500000),
	('01a2eda6-abf6-70a4-a397-735cb7ca4fe4', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abf6-70a4-a397-6c0f19761297', 'top_up', NULL, 'spendable', '01a2eda6-abed-7129-8d03-ca386f08f071', 500000),
	('01a2eda6-acce-77f1-aad6-e30b1a497dcd', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac62-715d-98d8-f593ea26535d', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-acf2-716d-bf5a-34cdbab7a5ec', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-ad09-77b3-91db-fd1777a709f2', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 45000),
	('01a2eda6-ad0a-7375-ba5f-69b5e91f3604', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'fee', NULL, 5000),
	('01a2eda6-ae06-702a-a083-0c56787fa075', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 75000),
	('01a2eda6-ae39-77fc-bb25-6a5dea02c6e7', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000),
	('01a2eda6-ae3e-70ad-ad94-28212fbcd671', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 25000),
	('01a2eda6-ae5b-763b-a764-bf9e2d0214b2', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 75000),
	('01a2eda6-ae94-759b-bbe6-68582bbd70c8', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000),
	('01a2eda6-ae95-74a1-bf03-0846bf212fa5', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 25000),
	('01a2eda6-aeac-7748-aadf-b4a563823f6e', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 75000),
	('01a2eda6-aee2-7359-bbd2-3f9e00364348', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000),
	('01a2eda6-aee6-713a-8261-7d4b50934bae', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 25000),
	('01a2eda6-af0b-71bd-b54c-e36ae019ef9d', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 75000),
	('01a2eda6-af2d-73cc-8726-d801cdacbda7', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000),
	('01a2eda6-af30-7618-9e32-b258acbe6fd5', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 25000),
	('01a2eda6-af71-73af-8ce8-3aabde58a24c', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 36000),
	('01a2eda6-af71-73af-8ce8-3dd6fb07df4e', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'fee', NULL, 4000),
	('01a2eda6-af71-73af-8ce8-4db5cfdf7be0', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 10000),
	('01a2eda6-af73-7790-9697-1cfd9e848df4', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 18000),
	('01a2eda6-af73-7790-9697-221820fdff6b', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'fee', NULL, 2000),
	('01a2eda6-af73-7790-9697-318c8564c298', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 5000),
	('01a2eda6-af82-7160-b811-87558ca15909', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-af83-758a-9d66-af991f80c97e', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'held', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'spendable', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 25000),
	('01a2eda6-afdf-732e-bc03-0a5795eff515', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-afe7-74a8-afa8-66ba8c220f59', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b024-7669-a0f3-7c19bb21c048', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b024-7669-a0f3-8fe197336dc7', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b048-70bc-bcfd-082c05e035c3', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b048-70bc-bcfd-1ba674751010', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b07e-7401-b0cd-d15877c6e34f', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b080-75da-9ac7-11893f636d9b', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b0b4-779e-9931-787b0c52a4ae', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b0b5-773b-9cb0-8ffc89949f9b', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b0e4-70a3-b679-942d8c604308', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b0e4-70a3-b679-a7ecf7ab4b69', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b19a-7439-9e00-7d425908b37d', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2eda6-b199-731c-8985-27863654a5cd', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b408-70a8-ac35-ba2ba03b4085', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 180000),
	('01a2eda6-b408-70a8-ac35-bfac2575b46a', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'fee', NULL, 20000),
	('01a2eda6-b48c-72c8-8ecc-f5aba6ab72c3', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'spendable', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 180000),
	('01a2eda6-b48c-72c8-8ecc-fab39c008c84', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'fee', NULL, 20000),
	('01a2eda6-b579-71b9-9da8-2bd328c04bae', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 100000),
	('01a2eda6-b6b1-7334-a2a9-173fe52897cb', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 200000),
	('01a2eda6-b6b2-72fd-a5fb-eff44329903e', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'held', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 50000),
	('01a2eda6-b9bf-74aa-95ac-eea49ffe34cb', '2027-03-02 08:00:00+00', 'top_up', 'top_up', '01a2eda6-b955-70df-a385-134e4ca28119', 'top_up', NULL, 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 20000),
	('01a2eda6-b9da-7170-95fa-eff7191801cc', '2027-03-02 08:00:00+00', 'withdrawal', 'withdrawal', '01a2eda6-b9d4-755a-98a1-62bbbe870c5f', 'spendable', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'payout', NULL, 10000);
INSERT INTO public.messages VALUES
	('01a2eda6-b182-754b-968b-e341751f47c3', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '1', 'حمدًا لله على السلامة 🙏', '2027-03-02 08:00:00+00', NULL),
	('01a2eda6-b18e-75b8-a1cd-21f05d2b8f4f', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '1', 'حمدًا لله على السلامة 🙏', '2027-03-02 08:00:00+00', NULL);
INSERT INTO public.migrations VALUES
	(1, 1799000000000, 'Extensions1799000000000'),
	(2, 1799279179223, 'Foundation1799279179223'),
	(3, 1799279180000, 'AppendOnlyLedger1799279180000'),
	(4, 1799279190000, 'UserSearch1799279190000'),
	(5, 1799280499206, 'Ratings1799280499206'),
	(6, 1799280506864, 'Cases1799280506864'),
	(7, 1799280524748, 'Cars1799280524748'),
	(8, 1799280542790, 'Trips1799280542790'),
	(9, 1799280702123, 'Messages1799280702123'),
	(10, 1799280703690, 'DocumentsAndPayments1799280703690'),
	(11, 1799280732070, 'PriceGuide1799280732070'),
	(12, 1799280749483, 'ServiceRequests1799280749483'),
	(13, 1799280756078, 'Bookings1799280756078'),
	(14, 1799280797999, 'OperatorIndexes1799280797999'),
	(15, 1799280808848, 'Rentals1799280808848'),
	(16, 1799280983559, 'Tracking1799280983559'),
	(17, 1799281042328, 'Search1799281042328'),
	(18, 1799281156421, 'ActivityIndexes1799281156421'),
	(19, 1799281609766, 'RentalComplaints1799281609766'),
	(20, 1799281679627, 'SecondErasure1799281679627'),
	(21, 1799282769518, 'PhotoUses1799282769518'),
	(22, 1799282985909, 'SuspendedNumbers1799282985909');
INSERT INTO public.notifications VALUES
	('01a2eda6-ac95-754d-a571-697ba7118e0f', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'offer_received', '{"details": {"to": "alexandria", "from": "cairo", "amount": 50000}, "subject": {"id": "01a2eda6-ac62-715d-98d8-f593ea26535d", "kind": "service_request"}}', NULL),
	('01a2eda6-acd3-734d-80e2-dec553b763c3', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'offer_accepted', '{"details": {"to": "alexandria", "from": "cairo"}, "subject": {"id": "01a2eda6-ac62-715d-98d8-f593ea26535d", "kind": "service_request"}}', NULL),
	('01a2eda6-ace3-7114-a03e-2097c32db322', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'offer_received', '{"details": {"to": "alexandria", "from": "cairo", "amount": 50000}, "subject": {"id": "01a2eda6-ac6d-72ec-9a98-cce69c8d8848", "kind": "service_request"}}', NULL),
	('01a2eda6-acf7-71db-aee2-5f710db7f96d', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'offer_accepted', '{"details": {"to": "alexandria", "from": "cairo"}, "subject": {"id": "01a2eda6-ac6d-72ec-9a98-cce69c8d8848", "kind": "service_request"}}', NULL),
	('01a2eda6-ad0e-768f-933a-ae92daa77f71', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'job_paid', '{"details": {"to": "alexandria", "from": "cairo", "amount": 45000}, "subject": {"id": "01a2eda6-ac6d-72ec-9a98-cce69c8d8848", "kind": "service_request"}}', NULL),
	('01a2eda6-ad0f-743f-a13f-e74c557349d5', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'job_completed', '{"details": {"to": "alexandria", "from": "cairo", "amount": 50000}, "subject": {"id": "01a2eda6-ac6d-72ec-9a98-cce69c8d8848", "kind": "service_request"}}', NULL),
	('01a2eda6-ad24-7789-8fad-d9a49cd4d111', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'offer_received', '{"details": {"to": "alexandria", "from": "cairo", "amount": 50000}, "subject": {"id": "01a2eda6-ac51-7556-a97e-df9bf8cc4d55", "kind": "service_request"}}', NULL),
	('01a2eda6-ae0a-7778-a9cf-5c96aa4de520', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-ae41-753e-a2e2-0bf3284f8c5f', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-ae5d-74c0-a216-85af51005837', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae59-70ca-9284-c102ba6230ef", "kind": "booking"}}', NULL),
	('01a2eda6-ae96-722b-b8e5-89b2b8037e00', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae59-70ca-9284-c102ba6230ef", "kind": "booking"}}', NULL),
	('01a2eda6-aeaf-7117-aa77-fbab2c226b4f', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-03T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-aeaa-7626-85f7-5bfb830c7608", "kind": "booking"}}', NULL),
	('01a2eda6-aee9-71be-9c74-55b82aaa5a39', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-03T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-aeaa-7626-85f7-5bfb830c7608", "kind": "booking"}}', NULL),
	('01a2eda6-af0d-76b9-a443-2fa2e72fb3e1', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'booking_made', '{"details": {"seats": 3, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-af0a-77ce-bb1a-1c62473d724e", "kind": "booking"}}', NULL),
	('01a2eda6-af31-742f-acdb-9ad98352c52e', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'companion_paid', '{"details": {"seats": 3, "refund": 25000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-af0a-77ce-bb1a-1c62473d724e", "kind": "booking"}}', NULL),
	('01a2eda6-af54-770d-b589-8f862fa440e8', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-af55-71b7-aaf2-104cd1345a59', '2027-03-01 06:00:00+00', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-af74-74b9-919a-6265c66feae8', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'ride_completed', '{"details": {"paid": 40000, "seats": 3, "refund": 10000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-af75-75d2-95cb-6970a6b185e1', '2027-03-01 06:00:00+00', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'ride_completed', '{"details": {"paid": 20000, "seats": 3, "refund": 5000, "departAt": "2027-03-01T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-af84-7794-bab7-79638e8092cf', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'ride_cancelled', '{"details": {"paid": 0, "seats": 3, "refund": 50000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-af0a-77ce-bb1a-1c62473d724e", "kind": "booking"}}', NULL),
	('01a2eda6-af84-7794-bab7-7de6b3d826a5', '2027-03-01 06:00:00+00', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'ride_cancelled', '{"details": {"paid": 0, "seats": 3, "refund": 25000, "departAt": "2027-03-06T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-af0a-77ce-bb1a-1c62473d724e", "kind": "booking"}}', NULL),
	('01a2eda6-b000-76e4-958b-a7b6586e875b', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-afdd-7168-8111-8a251e9d587e", "kind": "rental"}}', NULL),
	('01a2eda6-b02e-72ea-9f9c-aba1edf3c9d7', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b023-73d8-a926-c7f87b7a0872", "kind": "rental"}}', NULL),
	('01a2eda6-b04c-73ba-ac28-875e4ed75c55', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b047-7747-ad87-9a0ba24806db", "kind": "rental"}}', NULL),
	('01a2eda6-b089-7678-b66f-a9e23f0214f9', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b07e-7401-b0cd-c86d19db129e", "kind": "rental"}}', NULL),
	('01a2eda6-b0bc-72c1-b84c-f156f3272e4c', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b0f7-7766-a2b4-434cc96831d2', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_booked', '{"details": {"dates": "2027-03-02/2027-03-03", "answerBy": "2027-03-01T20:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b14f-71b6-8968-6daf1aaee8dd', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae59-70ca-9284-c102ba6230ef", "kind": "booking"}}', NULL),
	('01a2eda6-b14f-71b6-8968-738515c1035c', '2027-03-02 08:00:00+00', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'ride_started', '{"details": {"seats": 3, "departAt": "2027-03-02T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-ae59-70ca-9284-c102ba6230ef", "kind": "booking"}}', NULL),
	('01a2eda6-b186-751c-880c-7961f66b5589', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'new_message', '{"details": {}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-b190-73ec-aa54-798167b2ee9f', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'new_message', '{"details": {}, "subject": {"id": "01a2eda6-ae04-7197-a12f-bcc7e2eb116f", "kind": "booking"}}', NULL),
	('01a2eda6-b19b-779d-970f-720307f7e9ae', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'booking_requested', '{"details": {"seats": 2, "departAt": "2027-03-04T10:00:00.000+02:00", "toPlaceId": "alexandria", "fromPlaceId": "cairo"}, "subject": {"id": "01a2eda6-b199-731c-8985-27863654a5cd", "kind": "booking"}}', NULL),
	('01a2eda6-b24e-74b4-971a-73fd862fd69c', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b07e-7401-b0cd-c86d19db129e", "kind": "rental"}}', NULL),
	('01a2eda6-b264-7606-ae2c-f395f8d6b00d', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b07e-7401-b0cd-c86d19db129e", "kind": "rental"}}', NULL),
	('01a2eda6-b267-75db-a599-9721d3cb97b0', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b07e-7401-b0cd-c86d19db129e", "kind": "rental"}}', NULL),
	('01a2eda6-b2d3-730f-8b26-4b3a8cf1f2a2', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b2f7-70bc-8ec5-0a0a4c2e5dce', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b2f8-7445-820f-7308b4524ef2', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b361-7229-8683-6e75902b0735', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b37d-719a-b938-e72bff1fb895', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b37e-7129-ba5a-c8320b581c72', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_started', '{"details": {"dates": "2027-03-02/2027-03-03", "returnAt": "2027-03-03T21:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b3e3-7480-b3c1-916c72b9b942', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_return_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b414-76eb-8ba3-c9df399bc82b', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_returned', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b414-76eb-8ba3-cc206dc8f07c', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_paid', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2eda6-b0b4-779e-9931-72d62923a719", "kind": "rental"}}', NULL),
	('01a2eda6-b466-707c-8ee9-b094843e1ed2', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_return_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b494-7488-9846-7a0c4cfd9217', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_returned', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b494-7488-9846-7f8cd807aa80', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_paid', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 180000}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b4c3-767c-983c-eb4bce94c4fb', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_disputed', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b023-73d8-a926-c7f87b7a0872", "kind": "rental"}}', NULL),
	('01a2eda6-b4fe-7428-a384-272e250d2172', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_claim_made', '{"details": {"dates": "2027-03-02/2027-03-03", "amount": 20000, "answerBy": "2027-03-04T10:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b52b-76fd-a9c9-7f8add4fe977', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rating_received', '{"details": {}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b55d-7651-80fb-20e9bf330c52', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rating_received', '{"details": {}, "subject": {"id": "01a2eda6-b0e3-70c9-a323-42429aef9c76", "kind": "rental"}}', NULL),
	('01a2eda6-b57e-72a6-b5e0-2405da881e1e', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_extension_requested', '{"details": {"dates": "2027-03-02/2027-03-03", "endDate": "2027-03-04"}, "subject": {"id": "01a2eda6-b07e-7401-b0cd-c86d19db129e", "kind": "rental"}}', NULL),
	('01a2eda6-b6bd-737e-88ae-0db20d8678c0', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental_requested', '{"details": {"dates": "2027-03-05/2027-03-06", "answerBy": "2027-03-02T22:00:00.000+02:00"}, "subject": {"id": "01a2eda6-b6af-721f-83f0-4f045d9919be", "kind": "rental"}}', NULL),
	('01a2eda6-b737-74ab-a1bc-3a8f21a3d91c', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental_handover_recorded', '{"details": {"dates": "2027-03-02/2027-03-03"}, "subject": {"id": "01a2eda6-b047-7747-ad87-9a0ba24806db", "kind": "rental"}}', NULL),
	('01a2eda6-c267-7668-80fb-20d9b6686c09', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'identity_verified', '{"details": {}, "subject": {"id": "01a2eda6-c1c2-747e-b2f9-70c4323213e7", "kind": "document"}}', NULL),
	('01a2eda6-c31a-742a-92c7-70facde92253', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'licence_verified', '{"details": {}, "subject": {"id": "01a2eda6-c2c1-71dc-ae5c-96fca7541dba", "kind": "document"}}', NULL),
	('01a2eda6-c3ca-745b-b592-a35c1bf5d083', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'driver_verified', '{"details": {}, "subject": {"id": "01a2eda6-c375-74ae-a5af-f1daaef884e5", "kind": "document"}}', NULL),
	('01a2eda6-c705-70ef-8d41-5c4d2b0d6628', '2027-03-02 08:00:00+00', '01a2eda6-c6e0-77de-8165-b9fd42e297b5', 'account_suspended', '{"details": {}, "subject": {"id": "01a2eda6-c6e0-77de-8165-b9fd42e297b5", "kind": "user"}}', NULL);
INSERT INTO public.offers VALUES
	('01a2eda6-ac91-723b-a830-bbf3a54f0d23', '2027-03-01 06:00:00+00', '01a2eda6-ac62-715d-98d8-f593ea26535d', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 500, 'I have a van', 'accepted'),
	('01a2eda6-ace2-72e9-95b0-39e22a980f6d', '2027-03-01 06:00:00+00', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 500, 'I have a van', 'accepted'),
	('01a2eda6-ad21-7200-9fa4-88f3e9a558fa', '2027-03-01 06:00:00+00', '01a2eda6-ac51-7556-a97e-df9bf8cc4d55', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 500, 'I have a van', 'sent');
INSERT INTO public.operator_sessions VALUES
	('01a2eda6-bffc-72bd-9cdf-f454df99b892', '2027-03-02 08:00:00+00', '01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', '2027-03-02 20:00:00+00');
INSERT INTO public.operators VALUES
	('01a2eda6-b9f2-723a-b1d6-fe03ee9306f0', '2027-03-02 08:00:00+00', 'operator@example.com', 'Operator', '686eb415f25ac1a224b19f9f262bab1b:55ef2fb940bc9ffd3cade596dde5270bbbe5fdaa509bfdf85304cae8a0087d24', NULL),
	('01a2eda6-c4c2-7578-b98d-47a12f276874', '2027-03-02 08:00:00+00', 'rania@example.com', 'Rania', '2aaeaf341d0bc97a392598b6eb23bdca:de38d67d169af45b1c8f95ef93eb0967c6a7a29e8ced0dbe43d5d71426e72a6b', NULL);
INSERT INTO public.payment_sessions VALUES
	('G7TMAM786J', 20000, 'pending', NULL),
	('8M2CPAPDC5', 20000, 'pending', NULL),
	('9G8YHS3B99', 20000, 'done', NULL);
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
	('01a2eda6-c3e7-7276-9810-8ef38e4fa867', '2027-03-02 08:00:00+00', 2400, 7.5, 200);
INSERT INTO public.rate_counts VALUES
	('lub2TGc2N27lagr+xkZGdMs/CIX+KlXX+JXpsc0+484=', 1, '2027-03-03 08:00:00+00'),
	('MfSN2qtuGtzL4PO5sIgeT4UB3+R/CS+xT7OVes757D0=', 1, '2027-03-03 08:00:00+00'),
	('XMTKO2lp+HeKAYylxYQj9Bw7Bf5YnRssMBSCIG/FFnQ=', 1, '2027-03-03 08:00:00+00'),
	('+u75/RJvnI71d2wLJR/oSg6ClaY3X+B0ipbPuKkf1dE=', 6, '2027-03-03 08:00:00+00'),
	('n4LZr4qezosxWl6td9zcvlU4DSzPrDu0o12vAKQAlcc=', 7, '2027-03-03 08:00:00+00'),
	('L0aunS/uwrh2coH3JsC+7S3EzI+Z1EwsD7aObLvnw5Q=', 2, '2027-03-02 09:00:00+00'),
	('JT8DnDWat9NX5cPfA1rOdAkX11BOXH4HPulJjPA7IMA=', 2, '2027-03-03 08:00:00+00'),
	('rZuA59EeFKSNUapoQPDD6omo7OPQob+2d7OQbXz5KQA=', 1, '2027-03-02 09:00:00+00'),
	('fAL7f8AJK6we3QYZnnFxcJzg8hVJmyCGK+Z9tqXihi8=', 1, '2027-03-02 09:00:00+00'),
	('RkflY+yrwqWtDl6Zf858XITUeQwyf50YH3iktNMPH1A=', 3, '2027-03-03 08:00:00+00'),
	('c7y+Nj2TPGMkZcWKG8MSzvZL5xC5anvvvX0oSf4RIoc=', 1, '2027-03-03 08:00:00+00'),
	('n7oxSeu9z2yViFCmC7vfLiyohhwW9uIVY6JC9jdfZik=', 1, '2027-03-03 08:00:00+00'),
	('Jr08rvaIgwkyOkJU46l/6BlfwssaiwerYJ/WWZBRgW0=', 0, '2027-03-02 08:15:00+00'),
	('iE/8UKHhoiPMXgsWgXGRaprSk3NrR3eisEXhSVWa+qc=', 13, '2027-03-02 09:00:00+00'),
	('utx6RSu2xkDmf5New9phCCfQxFWiwdYOySdToWrT3GA=', 5, '2027-03-03 08:00:00+00'),
	('r3biTkzLmvAaKwd48dmi1ZnL4vAuTiOHwTaqhwKcLG4=', 1, '2027-03-03 08:00:00+00'),
	('3NIVl/CAJPE9kCuelk+szvshfWlMG4An3tZCBDlGdWE=', 1, '2027-03-03 08:00:00+00'),
	('Y1v8YocgVSAe7L3qSbXO8ODYIaoGZsS6CShAqUaqXt8=', 1, '2027-03-03 08:00:00+00'),
	('ER4vh5Aojx3PFAyce+TCdr9oSBXUdfqhhauQ4TPZdHU=', 1, '2027-03-03 08:00:00+00'),
	('a4qsU8PImQHfzcPz1uYC/pHcwo71e7SRpDQQmd4I+K0=', 1, '2027-03-02 08:01:00+00'),
	('3D10bLZvdk1NJCDdPtDABJBa79NK3WPo1hp/LFuG3vs=', 1, '2027-03-02 08:01:00+00'),
	('vlwPgfyQ0J9Ag44qSc5aQh138xVShdd3BGkfZUJqig0=', 1, '2027-03-03 08:00:00+00'),
	('R/d0j5Wku0sDVqrcXGUeN3dN4pW3e5b/OJFhmjD4B9c=', 5, '2027-03-03 08:00:00+00'),
	('YOKqunxQklwWWf0fuxYY5n7eI2ii2OHFX59JLfyFXp0=', 1, '2027-03-03 08:00:00+00'),
	('TqFRETZ/vrRwEFKVZH0YJJpRApnNj+1BFlIWWoPKZPI=', 1, '2027-03-03 08:00:00+00'),
	('Pm1JUGAMy+A/482+iqzJBCrA0ZWsxaAjR9lSiaC7vGc=', 1, '2027-03-03 08:00:00+00'),
	('+WPvjo9fftBitjPIn0fCWAExZXe7tlwTtthzuEnBanY=', 1, '2027-03-03 08:00:00+00'),
	('IlBr4XY8Ub9J7FPmOMWtOgcLIe6odcB9MGkLGbXBmHs=', 1, '2027-03-03 08:00:00+00');
INSERT INTO public.ratings VALUES
	('01a2eda6-b526-758c-b027-1cbeb0eeddd4', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-b0cc-763c-b5f6-db5b55b2c1e5', 4, 'تعامل محترم'),
	('01a2eda6-b55a-7688-b224-b85ad5457d97', '2027-03-02 08:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', NULL, 4, 'تعامل محترم');
INSERT INTO public.rentals VALUES
	('01a2eda6-afdd-7168-8111-8a251e9d587e', '2027-03-01 06:00:00+00', '01a2eda6-afb6-73cd-baaf-48453e181054', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2eda6-afde-718d-9146-3782e7b99698}', '01a2eda6-afe6-737e-9957-3dd206c1c2e5', NULL, NULL, NULL, false, NULL, '{}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-03 07:00:00+00', '[]'),
	('01a2eda6-b07e-7401-b0cd-c86d19db129e', '2027-03-01 06:00:00+00', '01a2eda6-b067-767c-82cf-97e9daf1f5a4', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'active', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2eda6-b07e-7401-b0cd-cc29d1512605}', '01a2eda6-b080-75da-9ac7-0c44ab48bd60', '{"id": "01a2eda6-b579-71b9-9da8-26a9230af9c1", "amount": 100000, "endDate": "2027-03-04", "answerBy": "2027-03-02T22:00:00.000+02:00", "startDate": "2027-03-04"}', '{"id": "01a2eda6-b24c-7050-a409-67f5af795534", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b1f7-753b-9bd8-3408e3965330"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', NULL, false, NULL, '{}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-02 20:00:00+00', '[]'),
	('01a2eda6-b023-73d8-a926-c7f87b7a0872', '2027-03-01 06:00:00+00', '01a2eda6-b014-729d-b9ce-b6062c2873a4', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2eda6-b024-7669-a0f3-78b44ee0b10b}', '01a2eda6-b024-7669-a0f3-8acc422646e1', NULL, NULL, NULL, false, NULL, '{owner_no_show}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', NULL, '[{"by": "renter", "note": "That is not how it happened.", "reason": "owner_no_show", "photoUrls": []}]'),
	('01a2eda6-b047-7747-ad87-9a0ba24806db', '2027-03-01 06:00:00+00', '01a2eda6-b037-70c9-955e-31987c87761c', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'confirmed', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 0, 0, '{01a2eda6-b048-70bc-bcfd-06551a5cd2c0}', '01a2eda6-b048-70bc-bcfd-150a2b13118b', NULL, '{"id": "01a2eda6-b731-76ab-9261-86ead63382b0", "note": "", "status": "pending", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b6f8-7399-8609-7f9e3d0e9e14"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', NULL, false, NULL, '{}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', NULL, NULL, '{remind_pickup}', '2027-03-03 07:00:00+00', '[]'),
	('01a2eda6-b0b4-779e-9931-72d62923a719', '2027-03-01 06:00:00+00', '01a2eda6-b0a3-72a8-82f7-7c25300fd636', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'returned', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 200000, 180000, '{01a2eda6-b0b4-779e-9931-773406800a82}', '01a2eda6-b0b5-773b-9cb0-882894d64d35', NULL, '{"id": "01a2eda6-b2d1-752e-a509-1ddf63a9c5f2", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b2af-72dc-8144-0ec9e9e90928"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', '{"id": "01a2eda6-b3e1-727c-b12e-35330d4c4ddd", "note": "", "status": "confirmed", "answerBy": "2027-03-03T10:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b3b0-702e-a6b8-fb816db74bc2"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', false, NULL, '{}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', '2027-03-02 08:00:00+00', '2027-03-04 08:00:00+00', '{remind_pickup}', '2027-03-04 08:00:00+00', '[]'),
	('01a2eda6-b0e3-70c9-a323-42429aef9c76', '2027-03-01 06:00:00+00', '01a2eda6-b0cc-763c-b5f6-db5b55b2c1e5', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'returned', NULL, '2027-03-02', '2027-03-03', 2, '2027-03-02 07:00:00+00', '2027-03-03 19:00:00+00', 200000, 200000, 180000, '{01a2eda6-b0e3-70c9-a323-46c12be5968b}', '01a2eda6-b0e4-70a3-b679-a099fad10bc3', NULL, '{"id": "01a2eda6-b35f-70c3-9068-4f5209024501", "note": "", "status": "confirmed", "answerBy": "2027-03-03T09:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b32c-75fb-9b68-4d810c02a0a0"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', '{"id": "01a2eda6-b465-7452-8aa0-1e6aba53d904", "note": "", "status": "confirmed", "answerBy": "2027-03-03T10:00:00.000+02:00", "odometer": 50000, "photoUrls": ["/files/01a2eda6-b43a-76c3-95d6-8d64f8047672"], "recordedAt": "2027-03-02T10:00:00.000+02:00", "recordedBy": "owner", "fuelPercent": 100}', false, '{"note": "Half a tank", "paid": 0, "amount": 20000, "status": "pending", "extraKm": 0, "answerBy": "2027-03-04T10:00:00.000+02:00", "lateDays": 0, "photoUrls": [], "fuelAmount": 20000, "lateAmount": 0, "damageAmount": 0, "extraKmAmount": 0}', '{}', NULL, '2027-03-01 18:00:00+00', '2027-03-01 06:00:00+00', '2027-03-02 08:00:00+00', '2027-03-04 08:00:00+00', '{remind_pickup}', '2027-03-04 08:00:00+00', '[]'),
	('01a2eda6-b6af-721f-83f0-4f045d9919be', '2027-03-02 08:00:00+00', '01a2eda6-b66e-712e-97d3-7b1c1860f8cb', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '{"year": 2022, "model": "Hyundai Elantra", "plate": "ق ن د 9753", "cityPlaceId": "cairo", "handoverAddress": "9 Road 9, Maadi"}', '{"dailyKm": 200, "deposit": 500, "minDays": 1, "dailyRate": 1000, "pickupTime": "09:00", "returnTime": "21:00", "extraKmRate": 0}', 'requested', NULL, '2027-03-05', '2027-03-06', 2, '2027-03-05 07:00:00+00', '2027-03-06 19:00:00+00', 200000, 0, 0, '{01a2eda6-b6b0-706e-b1c9-c310f9d269ba}', '01a2eda6-b6b2-72fd-a5fb-e9a70aae50eb', NULL, NULL, NULL, false, NULL, '{}', NULL, '2027-03-02 20:00:00+00', NULL, NULL, NULL, '{}', '2027-03-02 20:00:00+00', '[]');
INSERT INTO public.ride_alerts VALUES
	('01a2eda6-afa9-777c-a25c-b136fdb26e5a', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'cairo', 'aswan', '2027-03-07', 1, '2027-03-07 22:00:00+00');
INSERT INTO public.second_erasures VALUES
	('01a2eda6-c3f2-7163-869a-f195b5480c28', '2027-03-02 08:10:00+00');
INSERT INTO public.service_requests VALUES
	('01a2eda6-ac28-72ae-a9f9-385554e2c4d6', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'open', NULL, NULL, NULL, NULL, '2027-03-02 22:00:00+00', NULL, NULL),
	('01a2eda6-ac51-7556-a97e-df9bf8cc4d55', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'open', NULL, NULL, NULL, NULL, '2027-03-02 22:00:00+00', NULL, NULL),
	('01a2eda6-ac62-715d-98d8-f593ea26535d', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'accepted', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 500, '01a2eda6-acce-77f1-aad6-de82fd07afd5', NULL, '2027-03-05 22:00:00+00', NULL, NULL),
	('01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'cairo', 'alexandria', '2027-03-02', 'A fridge and two chairs', 600, 'done', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 500, '01a2eda6-acf2-716d-bf5a-33e09bb00ed0', NULL, NULL, '2027-03-01 06:00:00+00', 0);
INSERT INTO public.sessions VALUES
	('01a2eda6-abcf-70ac-92c1-30428789379a', '2027-03-01 06:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '2027-08-28 06:00:00+00'),
	('01a2eda6-abde-7119-8df9-abb1077b12ed', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '2027-08-28 06:00:00+00'),
	('01a2eda6-abe6-73f3-bc6c-b6c24bbc361e', '2027-03-01 06:00:00+00', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', '2027-08-28 06:00:00+00'),
	('01a2eda6-abeb-775f-930a-dc34230f1fa1', '2027-03-01 06:00:00+00', '01a2eda6-abe7-72bb-8a7f-87247ef88e88', '2027-08-28 06:00:00+00'),
	('01a2eda6-abf9-7325-b7d9-4e5fea8a7d0c', '2027-03-01 06:00:00+00', '01a2eda6-abed-7129-8d03-ca386f08f071', '2027-08-28 06:00:00+00'),
	('01a2eda6-c6e7-72ef-8947-e0bb501088e0', '2027-03-02 08:00:00+00', '01a2eda6-c6e0-77de-8165-b9fd42e297b5', '2027-08-29 08:00:00+00');
INSERT INTO public.share_links VALUES
	('01a2eda6-b16a-7445-b9e3-5f282817bb1a', '2027-03-02 08:00:00+00', '01a2eda6-ad6d-751a-86f0-1af533bc6989', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'b364442f675db9c408d75093977d6ba5', NULL);
INSERT INTO public.sign_in_codes VALUES
	('W7E6/betM85GKjvVLQWumpJvD/31TPb1JSfzzix3pAU=', 'eu0RNjmiMx5D5lfaHxCcEBz/22nBqbCHJ08Qp7pCAzI=', '2027-03-02 08:05:00+00', 0, NULL);
INSERT INTO public.status_changes VALUES
	('01a2eda6-accd-728a-ae6b-10d2aca8bad5', '2027-03-01 06:00:00+00', '01a2eda6-ac91-723b-a830-bbf3a54f0d23', 'accepted'),
	('01a2eda6-acd2-737c-85c2-3f09f62a9961', '2027-03-01 06:00:00+00', '01a2eda6-ac62-715d-98d8-f593ea26535d', 'accepted'),
	('01a2eda6-acf1-7529-b9b5-ca38ab8dc415', '2027-03-01 06:00:00+00', '01a2eda6-ace2-72e9-95b0-39e22a980f6d', 'accepted'),
	('01a2eda6-acf6-7353-9138-01cd3992db87', '2027-03-01 06:00:00+00', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', 'accepted'),
	('01a2eda6-ad0d-71fd-aa7e-fed16af022f1', '2027-03-01 06:00:00+00', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', 'done'),
	('01a2eda6-ad52-730a-b23d-716d00545d36', '2027-03-01 06:00:00+00', '01a2eda6-ad50-708c-aac3-8c953235d82d', 'posted'),
	('01a2eda6-ad6f-753a-81c1-92564978278c', '2027-03-01 06:00:00+00', '01a2eda6-ad6d-751a-86f0-1af533bc6989', 'posted'),
	('01a2eda6-ad8c-7686-922b-0b4efd7650d2', '2027-03-01 06:00:00+00', '01a2eda6-ad8c-7686-922b-05de4091dea8', 'posted'),
	('01a2eda6-ada1-7640-b329-e7c39d44aeb0', '2027-03-01 06:00:00+00', '01a2eda6-ada0-7687-9d94-7fb938ec2ea9', 'posted'),
	('01a2eda6-adb4-70df-8129-80d49dda1f48', '2027-03-01 06:00:00+00', '01a2eda6-adb3-717a-b8d3-d5a718dda0c4', 'posted'),
	('01a2eda6-adc9-771f-be7e-218e35d5e32a', '2027-03-01 06:00:00+00', '01a2eda6-adc8-7648-8506-aadd3f172e8a', 'posted'),
	('01a2eda6-af52-7626-9c16-eadd5e201563', '2027-03-01 06:00:00+00', '01a2eda6-ad50-708c-aac3-8c953235d82d', 'started'),
	('01a2eda6-af6c-736d-ba1a-67fa9764e0b0', '2027-03-01 06:00:00+00', '01a2eda6-ad50-708c-aac3-8c953235d82d', 'completed'),
	('01a2eda6-af6f-760f-9d84-ed7d05bc4ee0', '2027-03-01 06:00:00+00', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', 'completed'),
	('01a2eda6-af7f-751f-a091-6bf1a4d2b48c', '2027-03-01 06:00:00+00', '01a2eda6-adc8-7648-8506-aadd3f172e8a', 'cancelled'),
	('01a2eda6-af81-75ad-bfbd-fccc84489221', '2027-03-01 06:00:00+00', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', 'cancelled'),
	('01a2eda6-aff7-74df-85eb-fe9e49f212ce', '2027-03-01 06:00:00+00', '01a2eda6-afdd-7168-8111-8a251e9d587e', 'requested'),
	('01a2eda6-affe-764e-9403-94f950cf6ea1', '2027-03-01 06:00:00+00', '01a2eda6-afdd-7168-8111-8a251e9d587e', 'confirmed'),
	('01a2eda6-b02c-77ea-b2da-cce057873fca', '2027-03-01 06:00:00+00', '01a2eda6-b023-73d8-a926-c7f87b7a0872', 'requested'),
	('01a2eda6-b02e-72ea-9f9c-a4ccdd943a98', '2027-03-01 06:00:00+00', '01a2eda6-b023-73d8-a926-c7f87b7a0872', 'confirmed'),
	('01a2eda6-b04a-7170-87e9-f089d8a422fa', '2027-03-01 06:00:00+00', '01a2eda6-b047-7747-ad87-9a0ba24806db', 'requested'),
	('01a2eda6-b04b-70de-ad10-dffb01d70e38', '2027-03-01 06:00:00+00', '01a2eda6-b047-7747-ad87-9a0ba24806db', 'confirmed'),
	('01a2eda6-b083-7140-9878-99f71de1378a', '2027-03-01 06:00:00+00', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'requested'),
	('01a2eda6-b085-724c-9c76-ffff4a6a8062', '2027-03-01 06:00:00+00', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'confirmed'),
	('01a2eda6-b0b8-75f3-8eae-db6ba6a5f3ec', '2027-03-01 06:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'requested'),
	('01a2eda6-b0bb-779c-8e10-b70ee0a7ddaf', '2027-03-01 06:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'confirmed'),
	('01a2eda6-b0e7-71b5-b926-5b431b3d919e', '2027-03-01 06:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'requested'),
	('01a2eda6-b0f4-76ec-b867-59c5ef5323dd', '2027-03-01 06:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'confirmed'),
	('01a2eda6-b14b-76ba-8d6f-ad0551b37e5a', '2027-03-02 08:00:00+00', '01a2eda6-ad6d-751a-86f0-1af533bc6989', 'started'),
	('01a2eda6-b24d-70da-ba51-e7833397307c', '2027-03-02 08:00:00+00', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'handover_recorded'),
	('01a2eda6-b262-713c-b780-9a170082e592', '2027-03-02 08:00:00+00', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'active'),
	('01a2eda6-b2d2-74db-bd90-d4a78e3946ce', '2027-03-02 08:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'handover_recorded'),
	('01a2eda6-b2f5-74f9-b460-3c05a3f7a283', '2027-03-02 08:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'active'),
	('01a2eda6-b360-704b-88ba-802f82f761f7', '2027-03-02 08:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'handover_recorded'),
	('01a2eda6-b37c-7676-b9ee-e1e3618bf602', '2027-03-02 08:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'active'),
	('01a2eda6-b3e2-7012-8f06-f22dc69af6a9', '2027-03-02 08:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'return_recorded'),
	('01a2eda6-b40e-770e-9b91-235e285c60dc', '2027-03-02 08:00:00+00', '01a2eda6-b0b4-779e-9931-72d62923a719', 'returned'),
	('01a2eda6-b465-7452-8aa0-201b3a5fa950', '2027-03-02 08:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'return_recorded'),
	('01a2eda6-b492-7438-87a5-355209eafeb4', '2027-03-02 08:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'returned'),
	('01a2eda6-b4c2-775f-a235-7932b8316eca', '2027-03-02 08:00:00+00', '01a2eda6-b023-73d8-a926-c7f87b7a0872', 'owner_no_show'),
	('01a2eda6-b4fd-7118-a46b-0ba705b54323', '2027-03-02 08:00:00+00', '01a2eda6-b0e3-70c9-a323-42429aef9c76', 'claim_made'),
	('01a2eda6-b57b-732f-957a-1ceb5e57b286', '2027-03-02 08:00:00+00', '01a2eda6-b07e-7401-b0cd-c86d19db129e', 'extension_requested'),
	('01a2eda6-b6b9-7019-8ce0-a0fc42261c45', '2027-03-02 08:00:00+00', '01a2eda6-b6af-721f-83f0-4f045d9919be', 'requested'),
	('01a2eda6-b733-72da-b2f9-dba52e6b532d', '2027-03-02 08:00:00+00', '01a2eda6-b047-7747-ad87-9a0ba24806db', 'handover_recorded'),
	('01a2eda6-b9be-709b-88e6-6155afd1b796', '2027-03-02 08:00:00+00', '01a2eda6-b955-70df-a385-134e4ca28119', 'done'),
	('01a2eda6-c0f3-739e-a92d-cd8fa41b9fb2', '2027-03-02 08:00:00+00', '01a2eda6-c08e-722d-8fc0-1a6f3121efd7', 'approved'),
	('01a2eda6-c194-77ad-9197-6e7610668330', '2027-03-02 08:00:00+00', '01a2eda6-c136-7472-9f8f-28172abc085a', 'approved'),
	('01a2eda6-c259-76cc-bdca-e4e7dbcb100f', '2027-03-02 08:00:00+00', '01a2eda6-c1c2-747e-b2f9-70c4323213e7', 'approved'),
	('01a2eda6-c317-71ae-9ba5-701c9e7af506', '2027-03-02 08:00:00+00', '01a2eda6-c2c1-71dc-ae5c-96fca7541dba', 'approved'),
	('01a2eda6-c3c4-70c3-8815-9e597b3cdc5f', '2027-03-02 08:00:00+00', '01a2eda6-c375-74ae-a5af-f1daaef884e5', 'approved');
INSERT INTO public.strikes VALUES
	('01a2eda6-af85-7318-a88a-85f936fa1774', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', '{"id": "01a2eda6-adc8-7648-8506-aadd3f172e8a", "kind": "trip"}', true, NULL);
INSERT INTO public.suspended_numbers VALUES
	('MprgoclRxdc47hP4KbiF4Ot2uWjbUcEDKeqbMcnFoIs=');
INSERT INTO public.top_ups VALUES
	('01a2eda6-b97d-7473-b415-507d0d7a92a9', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 20000, 'pending', 'local', 'G7TMAM786J', NULL, '2027-03-02 09:00:00+00'),
	('01a2eda6-b955-70df-a385-134e4ca28119', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 20000, 'done', 'local', '9G8YHS3B99', NULL, '2027-03-02 09:00:00+00'),
	('01a2eda6-b99c-7097-9c26-504fb9d415eb', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 20000, 'pending', 'transfer', '8M2CPAPDC5', NULL, NULL);
INSERT INTO public.transactions VALUES
	('01a2eda6-abc5-73d9-bd09-48405f7292de', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abc4-708c-a94f-2d4e40f2ede1', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'topup', 10000000, 'done', NULL),
	('01a2eda6-abdd-73bc-a977-1e6cf37a6df1', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abdc-7063-ad9c-13a6c27e281d', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'topup', 1000000, 'done', NULL),
	('01a2eda6-abe5-7389-affd-32571008b45d', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abe4-738a-a7c7-e025b0937424', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'topup', 1000000, 'done', NULL),
	('01a2eda6-abea-71dc-91c0-ab58c01ece26', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abea-71dc-91c0-a2b40821e489', '01a2eda6-abe7-72bb-8a7f-87247ef88e88', 'topup', 500000, 'done', NULL),
	('01a2eda6-abf6-70a4-a397-75502bd55483', '2027-03-01 06:00:00+00', 'top_up', 'top_up', '01a2eda6-abf6-70a4-a397-6c0f19761297', '01a2eda6-abed-7129-8d03-ca386f08f071', 'topup', 500000, 'done', NULL),
	('01a2eda6-acce-77f1-aad6-e5ef8e2f5cdd', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac62-715d-98d8-f593ea26535d', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-acf2-716d-bf5a-3bba611775f0', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-ad0a-7375-ba5f-6c4c23926e79', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'payment', 50000, 'done', NULL),
	('01a2eda6-ad0a-7375-ba5f-71db7a55a8e9', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'fee', 5000, 'done', NULL),
	('01a2eda6-ad0a-7375-ba5f-752d182f1003', '2027-03-01 06:00:00+00', 'service', 'service_request', '01a2eda6-ac6d-72ec-9a98-cce69c8d8848', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'earning', 45000, 'done', '2027-03-03 06:00:00+00'),
	('01a2eda6-ae06-702a-a083-1201712f7527', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 75000, 'done', NULL),
	('01a2eda6-ae39-77fc-bb25-6ebd4713c99d', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'hold', 25000, 'done', NULL),
	('01a2eda6-ae3e-70ad-ad94-2f23bcc43237', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'release', 25000, 'done', NULL),
	('01a2eda6-ae5b-763b-a764-c1a746c334c0', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 75000, 'done', NULL),
	('01a2eda6-ae94-759b-bbe6-6f361070069e', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'hold', 25000, 'done', NULL),
	('01a2eda6-ae95-74a1-bf03-0ffc2239bfbd', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae59-70ca-9284-c102ba6230ef', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'release', 25000, 'done', NULL),
	('01a2eda6-aeac-7748-aadf-b9c525b952ea', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 75000, 'done', NULL),
	('01a2eda6-aee2-7359-bbd2-4225da413356', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'hold', 25000, 'done', NULL),
	('01a2eda6-aee6-713a-8261-82a7695852c9', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-aeaa-7626-85f7-5bfb830c7608', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'release', 25000, 'done', NULL),
	('01a2eda6-af0c-74ac-aebb-49516e06e8d6', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 75000, 'done', NULL),
	('01a2eda6-af2d-73cc-8726-dd90b237d107', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'hold', 25000, 'done', NULL),
	('01a2eda6-af30-7618-9e32-b6749e77f541', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'release', 25000, 'done', NULL),
	('01a2eda6-af71-73af-8ce8-434dce44e826', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'payment', 40000, 'done', NULL),
	('01a2eda6-af71-73af-8ce8-44b8bdec1c7b', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'fee', 4000, 'done', NULL),
	('01a2eda6-af71-73af-8ce8-4858f2aba8f2', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'earning', 36000, 'done', '2027-03-03 10:42:00+00'),
	('01a2eda6-af71-73af-8ce8-519afd9dba3d', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'release', 10000, 'done', NULL),
	('01a2eda6-af73-7790-9697-26f8c04ce26e', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'payment', 20000, 'done', NULL),
	('01a2eda6-af73-7790-9697-288a7bdf5fd7', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'fee', 2000, 'done', NULL),
	('01a2eda6-af73-7790-9697-2e1aa67daae1', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'earning', 18000, 'done', '2027-03-03 10:42:00+00'),
	('01a2eda6-af73-7790-9697-361e468ad6ac', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-ae04-7197-a12f-bcc7e2eb116f', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'release', 5000, 'done', NULL),
	('01a2eda6-af82-7160-b811-8a91c6e063d0', '2027-03-01 06:00:00+00', 'seats', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'refund', 50000, 'done', NULL),
	('01a2eda6-af83-758a-9d66-b2cc7660b4b8', '2027-03-01 06:00:00+00', 'companion_seat', 'booking', '01a2eda6-af0a-77ce-bb1a-1c62473d724e', '01a2eda6-abe1-754c-aa51-85fa3e66aa25', 'refund', 25000, 'done', NULL),
	('01a2eda6-afdf-732e-bc03-0fa7df33b8db', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-afe8-7520-8cf8-cebb352959cd', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-afdd-7168-8111-8a251e9d587e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b024-7669-a0f3-827bd9185da8', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b024-7669-a0f3-907407a70cc1', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b023-73d8-a926-c7f87b7a0872', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b048-70bc-bcfd-0c196cea996b', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b048-70bc-bcfd-1f6f8377741a', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b047-7747-ad87-9a0ba24806db', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b07e-7401-b0cd-d58036821587', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b080-75da-9ac7-15cc655fbe07', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b0b4-779e-9931-7c88ac94f9aa', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b0b5-773b-9cb0-9319977400fa', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b0e4-70a3-b679-9a14ea06b8c4', '2027-03-01 06:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b0e4-70a3-b679-a9bb3f46946b', '2027-03-01 06:00:00+00', 'deposit', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b19a-7439-9e00-8110eed36041', '2027-03-02 08:00:00+00', 'seats', 'booking', '01a2eda6-b199-731c-8985-27863654a5cd', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b408-70a8-ac35-c030fa250ad4', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'payment', 200000, 'done', NULL),
	('01a2eda6-b408-70a8-ac35-c5951fb38a7c', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'fee', 20000, 'done', NULL),
	('01a2eda6-b408-70a8-ac35-cb59e07cd81c', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0b4-779e-9931-72d62923a719', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'earning', 180000, 'done', '2027-03-04 08:00:00+00'),
	('01a2eda6-b48c-72c8-8ecc-fcf140b424ba', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'payment', 200000, 'done', NULL),
	('01a2eda6-b48c-72c8-8ecd-016a24208928', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'fee', 20000, 'done', NULL),
	('01a2eda6-b48c-72c8-8ecd-0498384c9c64', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b0e3-70c9-a323-42429aef9c76', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'earning', 180000, 'done', '2027-03-04 08:00:00+00'),
	('01a2eda6-b579-71b9-9da8-2c9a3a88d8fd', '2027-03-02 08:00:00+00', 'extension', 'rental', '01a2eda6-b07e-7401-b0cd-c86d19db129e', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 100000, 'done', NULL),
	('01a2eda6-b6b1-7334-a2a9-1b0b2b237cb8', '2027-03-02 08:00:00+00', 'rental', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 200000, 'done', NULL),
	('01a2eda6-b6b2-72fd-a5fb-f3df34a28a59', '2027-03-02 08:00:00+00', 'deposit', 'rental', '01a2eda6-b6af-721f-83f0-4f045d9919be', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'hold', 50000, 'done', NULL),
	('01a2eda6-b9bf-74aa-95ac-f2aecc3c3a55', '2027-03-02 08:00:00+00', 'top_up', 'top_up', '01a2eda6-b955-70df-a385-134e4ca28119', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'topup', 20000, 'done', NULL),
	('01a2eda6-b9da-7170-95fa-f2530e5cec3a', '2027-03-02 08:00:00+00', 'withdrawal', 'withdrawal', '01a2eda6-b9d4-755a-98a1-62bbbe870c5f', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 'withdrawal', 10000, 'pending', NULL);
INSERT INTO public.trip_locations VALUES
	('01a2eda6-ad6d-751a-86f0-1af533bc6989', 120264960, 30.46, 31.18, '2027-03-02 08:00:00+00');
INSERT INTO public.trip_parts VALUES
	('01a2eda6-ad8c-7686-922b-05de4091dea8', 0, 1, 'cairo', 'alexandria', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 250, 'cairo-governorate', 'alexandria-governorate', '2027-03-03'),
	('01a2eda6-ada0-7687-9d94-7fb938ec2ea9', 0, 1, 'cairo', 'alexandria', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 250, 'cairo-governorate', 'alexandria-governorate', '2027-03-04'),
	('01a2eda6-adb3-717a-b8d3-d5a718dda0c4', 0, 1, 'cairo', 'tanta', '2027-03-05 08:00:00+00', '2027-03-05 09:16:00+00', 107, 'cairo-governorate', 'gharbia-governorate', '2027-03-05'),
	('01a2eda6-adb3-717a-b8d3-d5a718dda0c4', 0, 2, 'cairo', 'alexandria', '2027-03-05 08:00:00+00', '2027-03-05 10:58:00+00', 250, 'cairo-governorate', 'alexandria-governorate', '2027-03-05'),
	('01a2eda6-adb3-717a-b8d3-d5a718dda0c4', 1, 2, 'tanta', 'alexandria', '2027-03-05 09:16:00+00', '2027-03-05 10:58:00+00', 143, 'gharbia-governorate', 'alexandria-governorate', '2027-03-05');
INSERT INTO public.trips VALUES
	('01a2eda6-ada0-7687-9d94-7fb938ec2ea9', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'open', NULL, '01a2eda6-ad96-716b-869a-c109fbba2e82', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-04 08:00:00+00', '2027-03-04 10:42:00+00', 6, '{6}', 250, '{250}', NULL, 0, 859, false, '', 'medium', false, false, false, false, false, false, '2027-03-04 06:00:00+00', '2027-03-04 11:00:00+00', NULL, NULL),
	('01a2eda6-adb3-717a-b8d3-d5a718dda0c4', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'open', NULL, '01a2eda6-adaa-740d-b110-231896bf2488', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 101, "minutes": 76, "placeId": "tanta", "meetingPoint": "موقف المعرض"}, {"km": 237, "minutes": 178, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-05 08:00:00+00', '2027-03-05 10:58:00+00', 6, '{6,6}', 250, '{107,143}', NULL, 0, 943, true, '', 'medium', false, false, false, false, false, false, '2027-03-05 06:00:00+00', '2027-03-05 11:00:00+00', NULL, NULL),
	('01a2eda6-ad8c-7686-922b-05de4091dea8', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'open', NULL, '01a2eda6-ad7f-77fd-b2d8-8ee68b388609', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-03 08:00:00+00', '2027-03-03 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, '2027-03-03 06:00:00+00', '2027-03-03 11:00:00+00', NULL, NULL),
	('01a2eda6-ad6d-751a-86f0-1af533bc6989', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'started', NULL, '01a2eda6-ad61-75e9-8490-d9b0500779ed', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-02 08:00:00+00', '2027-03-02 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-02 22:42:00+00', '2027-03-02 08:00:00+00', NULL),
	('01a2eda6-ad50-708c-aac3-8c953235d82d', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'completed', NULL, '01a2eda6-ad36-755f-a2fb-5b39f766163e', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-01 08:00:00+00', '2027-03-01 10:42:00+00', 6, '{3}', 250, '{250}', 800, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-01 22:42:00+00', '2027-03-01 06:00:00+00', '2027-03-01 06:00:00+00'),
	('01a2eda6-adc8-7648-8506-aadd3f172e8a', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'cancelled', NULL, '01a2eda6-adc0-7628-8da8-396832544166', '{"make": "Hyundai", "year": 2021, "color": "Silver", "model": "Elantra", "plate": "س ص ع 1234", "seats": 8}', 'cairo', 'alexandria', '[{"km": 0, "minutes": 0, "placeId": "cairo", "meetingPoint": "Ramses Station"}, {"km": 216, "minutes": 162, "placeId": "alexandria", "meetingPoint": ""}]', '2027-03-06 08:00:00+00', '2027-03-06 10:42:00+00', 6, '{3}', 250, '{250}', NULL, 0, 859, true, '', 'medium', false, false, false, false, false, false, NULL, '2027-03-06 11:00:00+00', NULL, '2027-03-01 06:00:00+00');
INSERT INTO public.users VALUES
	('01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', '2027-03-01 06:00:00+00', '+201090000001', 'منى حسن', 'customer@mail.example', NULL, 'verified', true, false, 'male', 4, 1, 'push-token-of-customer', false, NULL, NULL),
	('01a2eda6-abe1-754c-aa51-85fa3e66aa25', '2027-03-01 06:00:00+00', '+201090000003', 'سلمى عادل', 'companion@mail.example', NULL, 'verified', false, false, 'male', 0, 0, 'push-token-of-companion', false, NULL, NULL),
	('01a2eda6-abe7-72bb-8a7f-87247ef88e88', '2027-03-01 06:00:00+00', '+201090000004', 'Tarek Fahmy', 'stranger@mail.example', NULL, 'verified', true, true, 'male', 0, 0, 'push-token-of-stranger', false, NULL, NULL),
	('01a2eda6-abed-7129-8d03-ca386f08f071', '2027-03-01 06:00:00+00', '+201090000005', 'Nour Samir', 'newcomer@mail.example', NULL, 'pending', false, false, NULL, 0, 0, 'push-token-of-newcomer', false, NULL, NULL),
	('01a2eda6-abd6-74eb-bdd2-780663d9c206', '2027-03-01 06:00:00+00', '+201090000002', 'Karim Shawky', 'provider@mail.example', NULL, 'verified', true, true, 'male', 4, 1, 'push-token-of-provider', false, NULL, NULL),
	('01a2eda6-c3f2-7163-869a-f195b5480c28', '2027-03-02 08:00:00+00', NULL, '', NULL, NULL, 'none', false, false, NULL, 0, 0, NULL, false, '2027-03-02 08:00:00+00', '2027-03-02 08:00:00+00'),
	('01a2eda6-c6e0-77de-8165-b9fd42e297b5', '2027-03-02 08:00:00+00', '+201090000007', 'Person 7', NULL, NULL, 'none', false, false, NULL, 0, 0, NULL, false, '2027-03-02 08:00:00+00', NULL);
INSERT INTO public.vehicles VALUES
	('01a2eda6-ad36-755f-a2fb-5b39f766163e', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-ad61-75e9-8490-d9b0500779ed', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-ad7f-77fd-b2d8-8ee68b388609', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-ad96-716b-869a-c109fbba2e82', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-adaa-740d-b110-231896bf2488', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-adc0-7628-8da8-396832544166', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 8),
	('01a2eda6-af97-71cd-93e7-d22e16b19c3a', '2027-03-01 06:00:00+00', '01a2eda6-abd6-74eb-bdd2-780663d9c206', 'Hyundai', 'Elantra', 2021, 'Silver', 'س ص ع 1234', 5);
INSERT INTO public.wallets VALUES
	('01a2eda6-abe7-72bb-8a7f-87247ef88e88', 500000, 0),
	('01a2eda6-abed-7129-8d03-ca386f08f071', 500000, 0),
	('01a2eda6-abe1-754c-aa51-85fa3e66aa25', 930000, 50000),
	('01a2eda6-abd6-74eb-bdd2-780663d9c206', 1459000, 0),
	('01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 7870000, 1650000),
	('01a2eda6-c3f2-7163-869a-f195b5480c28', 0, 0),
	('01a2eda6-c6e0-77de-8165-b9fd42e297b5', 0, 0);
INSERT INTO public.withdrawals VALUES
	('01a2eda6-b9d4-755a-98a1-62bbbe870c5f', '2027-03-02 08:00:00+00', '01a2eda6-abb0-71a9-9ca0-7e99c3db8a6f', 10000, 'bank', 'EG380019000500000000263180002', 'requested', false, '2027-03-02 08:00:00+00', NULL, NULL, NULL);
SELECT pg_catalog.setval('public.migrations_id_seq', 22, true);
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
CREATE INDEX "IDX_79e228b7d5b00ca0fde08cf952" ON public.cars USING btree ("ratingAvg", id) WHERE active;
CREATE INDEX "IDX_7a37bee408b3093f28eabd0272" ON public.rentals USING btree ("renterId") WHERE ((status = ANY (ARRAY['requested'::text, 'confirmed'::text, 'active'::text])) OR ("claimBy" IS NOT NULL));
CREATE INDEX "IDX_7ec526a9d46d17cecec5a5d8c0" ON public.sign_in_codes USING btree ("expiresAt");
CREATE INDEX "IDX_82c2a0fe27a0e7d34c22e6c665" ON public.cars USING btree ("dailyRate", id) WHERE active;
CREATE INDEX "IDX_8cce748010da1128fa1ce60622" ON public.trips USING btree ("closesAt") WHERE ("endedAt" IS NULL);
CREATE INDEX "IDX_90a3d419e6469cca8804f63808" ON public.trips USING btree ("driverId", id);
CREATE INDEX "IDX_9a4c4425bd760e9664ec5c7475" ON public.cases USING btree ("reporterId");
CREATE INDEX "IDX_9e6c6f77fef0901245aa9532e1" ON public.bookings USING btree ("createdAt");
CREATE INDEX "IDX_a0babf8d7c28a10b3d8342ab83" ON public.service_requests USING btree (date, id) WHERE (status = 'open'::text);
CREATE INDEX "IDX_a23484d1055e34d75b25f61679" ON public.files USING btree ("ownerId");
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
