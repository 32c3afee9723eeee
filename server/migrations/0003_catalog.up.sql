CREATE TYPE service_period AS ENUM ('day', 'week', 'month', 'once');
CREATE TYPE gift_type AS ENUM ('credit', 'bill', 'subscription', 'data');

CREATE TABLE services (
    code text PRIMARY KEY,
    position integer NOT NULL,
    category text NOT NULL,
    name_en text NOT NULL,
    name_ar text NOT NULL,
    description_en text NOT NULL,
    description_ar text NOT NULL,
    price_fils bigint NOT NULL CHECK (price_fils >= 0),
    period service_period NOT NULL,
    line_types text[] NOT NULL,
    unit_kind unit_kind,
    unit_amount bigint CHECK (unit_amount > 0),
    keywords text[] NOT NULL DEFAULT '{}',
    -- A withdrawn service is no longer sold. Its row stays for the lines that still have it.
    withdrawn boolean NOT NULL DEFAULT false,
    CHECK ((unit_kind IS NULL) = (unit_amount IS NULL))
);

CREATE TABLE offers (
    code text PRIMARY KEY,
    position integer NOT NULL,
    device_name_en text NOT NULL,
    device_name_ar text NOT NULL,
    device_kind text NOT NULL,
    list_price_fils bigint NOT NULL CHECK (list_price_fils > 0),
    discount_pct integer NOT NULL CHECK (discount_pct BETWEEN 1 AND 100),
    commitment_months integer NOT NULL CHECK (commitment_months >= 0),
    postpaid_only boolean NOT NULL,
    valid_until date NOT NULL,
    terms_en text NOT NULL,
    terms_ar text NOT NULL,
    keywords text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE faqs (
    code text PRIMARY KEY,
    position integer NOT NULL,
    category text NOT NULL,
    question_en text NOT NULL,
    question_ar text NOT NULL,
    answer_en text NOT NULL,
    answer_ar text NOT NULL,
    action_key text,
    keywords text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE stores (
    code text PRIMARY KEY,
    name_en text NOT NULL,
    name_ar text NOT NULL,
    city_en text NOT NULL,
    city_ar text NOT NULL,
    address_en text NOT NULL,
    address_ar text NOT NULL,
    phone text,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    time_zone text NOT NULL,
    facilities text[] NOT NULL,
    hours jsonb NOT NULL -- [{"day": 0, "open": "09:00", "close": "21:00"}]
);

CREATE TABLE store_special_hours (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    store_code text REFERENCES stores ON DELETE CASCADE, -- NULL applies to all stores.
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    intervals jsonb NOT NULL, -- [{"open": "10:00", "close": "16:00"}]; empty means closed.
    label_en text NOT NULL,
    label_ar text NOT NULL
);

-- One row per gift type, and one per bundle size for data gifts.
CREATE TABLE gift_tariffs (
    gift_type gift_type NOT NULL,
    data_mb bigint NOT NULL, -- 0 unless gift_type is 'data'.
    price_fils bigint NOT NULL CHECK (price_fils >= 0), -- 0 unless gift_type is 'data'.
    fee_fils bigint NOT NULL CHECK (fee_fils >= 0),
    validity_days integer NOT NULL, -- 0 unless gift_type is 'data'.
    PRIMARY KEY (gift_type, data_mb),
    CHECK (CASE gift_type WHEN 'data' THEN data_mb >= 100 AND validity_days > 0 ELSE data_mb = 0 END)
);

-- One row. Every catalog write increments it, which invalidates each replica's cached responses.
CREATE TABLE catalog_revision (revision bigint PRIMARY KEY);
INSERT INTO catalog_revision VALUES (0);
