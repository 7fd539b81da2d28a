-- Conventions:
-- * Amounts are integer cents and percentages integer basis points. A virtual column beside each
--   gives the API's two-decimal text, for queries that build a reply as JSON.
-- * Timestamps are fixed-width RFC 3339 text in UTC, so they compare as text.
-- * NOCASE and LIKE fold only ASCII, so the server fills the *_key (uniqueness), sort_* and
--   search_text columns with normalized text.

-- The last `updated_at` given to a write transaction, in microseconds since the epoch.
CREATE TABLE write_clock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_microseconds INTEGER NOT NULL
) STRICT;
INSERT INTO write_clock VALUES (1, 0);

CREATE TABLE store_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    store_id TEXT NOT NULL,
    store_name TEXT NOT NULL DEFAULT 'Granel',
    time_zone TEXT NOT NULL DEFAULT 'Europe/Madrid',
    proforma_basis_points INTEGER NOT NULL DEFAULT 0 CHECK (proforma_basis_points BETWEEN 0 AND 10000),
    price_mode TEXT NOT NULL DEFAULT 'percent' CHECK (price_mode IN ('percent', 'rates')),
    abandoned_cart_minutes INTEGER NOT NULL DEFAULT 60 CHECK (abandoned_cart_minutes >= 0),
    updated_at TEXT NOT NULL
) STRICT;
INSERT INTO store_settings (id, store_id, updated_at)
VALUES (1, lower(hex(randomblob(16))), '2000-01-01T00:00:00.000000Z');

CREATE TABLE users (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    username TEXT NOT NULL,
    username_key TEXT NOT NULL UNIQUE,
    email TEXT NOT NULL,
    email_key TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL CHECK (role IN ('admin', 'shop_manager')),
    password_hash TEXT NOT NULL,
    two_factor_enabled INTEGER NOT NULL CHECK (two_factor_enabled IN (0, 1)),
    disabled INTEGER NOT NULL DEFAULT 0 CHECK (disabled IN (0, 1)),
    created_at TEXT NOT NULL
) STRICT;

CREATE TABLE brands (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    sort_name TEXT NOT NULL,
    min_order_cents INTEGER NOT NULL DEFAULT 0 CHECK (min_order_cents >= 0),
    min_order TEXT AS (format('%d.%02d', min_order_cents / 100, min_order_cents % 100)),
    min_by_zone TEXT NOT NULL DEFAULT '{}' CHECK (json_type(min_by_zone) = 'object'),
    updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE categories (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    parent_id INTEGER REFERENCES categories,
    updated_at TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX categories_by_sibling_name ON categories (coalesce(parent_id, 0), name_key);

CREATE TABLE rates (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    sort_name TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;

-- Products, customers and orders are never deleted, so their ids need no AUTOINCREMENT.
CREATE TABLE products (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    sku TEXT NOT NULL,
    sku_key TEXT NOT NULL UNIQUE,
    ean TEXT,
    gtin TEXT UNIQUE, -- the EAN padded to 14 digits
    brand_id INTEGER NOT NULL REFERENCES brands,
    price_cents INTEGER NOT NULL CHECK (price_cents >= 0),
    price TEXT AS (format('%d.%02d', price_cents / 100, price_cents % 100)),
    stock INTEGER, -- NULL: not tracked; negative: backordered
    units_per_case INTEGER CHECK (units_per_case >= 1),
    status TEXT NOT NULL CHECK (status IN ('publish', 'draft')),
    sort_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    search_signature INTEGER NOT NULL, -- see text::build_search_signature
    updated_at TEXT NOT NULL
) STRICT;
-- The trailing columns let a filtered search scan the index alone.
CREATE INDEX products_by_name ON products (sort_name, id, search_signature, search_text, status);
CREATE INDEX products_by_brand ON products (brand_id, sort_name, id, search_signature, search_text, status);
CREATE INDEX products_by_updated_at ON products (updated_at);

CREATE TABLE product_categories (
    product_id INTEGER NOT NULL REFERENCES products,
    position INTEGER NOT NULL,
    category_id INTEGER NOT NULL REFERENCES categories,
    PRIMARY KEY (product_id, position),
    UNIQUE (category_id, product_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE product_rate_prices (
    product_id INTEGER NOT NULL REFERENCES products,
    rate_id INTEGER NOT NULL REFERENCES rates,
    price_cents INTEGER NOT NULL CHECK (price_cents >= 0),
    price TEXT AS (format('%d.%02d', price_cents / 100, price_cents % 100)),
    PRIMARY KEY (product_id, rate_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX product_rate_prices_by_rate ON product_rate_prices (rate_id);

CREATE TABLE product_images (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    product_id INTEGER NOT NULL REFERENCES products,
    file_name TEXT NOT NULL, -- served under /media/
    thumbnail_file_name TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    idempotency_key TEXT
) STRICT;
CREATE INDEX product_images_by_product ON product_images (product_id, position);

CREATE TABLE customers (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    company TEXT NOT NULL,
    email TEXT,
    email_key TEXT UNIQUE,
    customer_code TEXT,
    customer_code_key TEXT UNIQUE,
    phone TEXT,
    tax_id TEXT,
    address TEXT,
    status TEXT NOT NULL CHECK (status IN ('pending', 'active')),
    zone TEXT NOT NULL CHECK (zone IN ('peninsula', 'ceuta_melilla', 'baleares', 'canarias')),
    allowed_zones TEXT NOT NULL CHECK (json_type(allowed_zones) = 'array'),
    payment_method TEXT NOT NULL CHECK (payment_method IN ('card', 'transfer', 'proforma', 'cash_on_delivery')),
    rate_id INTEGER REFERENCES rates,
    password_hash TEXT, -- NULL until the customer sets a storefront password
    sort_company TEXT NOT NULL,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- Maintained by order transactions, so reading a customer never scans the order history.
    recent_product_ids TEXT NOT NULL DEFAULT '[]'
) STRICT;
CREATE INDEX customers_by_company ON customers (sort_company, id, search_text, status);
CREATE INDEX customers_by_status ON customers (status, sort_company, id, search_text);
CREATE INDEX customers_by_rate ON customers (rate_id);
CREATE INDEX customers_by_updated_at ON customers (updated_at);

CREATE TABLE brand_discounts (
    customer_id INTEGER NOT NULL REFERENCES customers,
    brand_id INTEGER NOT NULL REFERENCES brands,
    basis_points INTEGER NOT NULL CHECK (basis_points BETWEEN 0 AND 10000),
    percent TEXT AS (format('%d.%02d', basis_points / 100, basis_points % 100)),
    PRIMARY KEY (customer_id, brand_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE category_discounts (
    customer_id INTEGER NOT NULL REFERENCES customers,
    category_id INTEGER NOT NULL REFERENCES categories,
    basis_points INTEGER NOT NULL CHECK (basis_points BETWEEN 0 AND 10000),
    percent TEXT AS (format('%d.%02d', basis_points / 100, basis_points % 100)),
    PRIMARY KEY (customer_id, category_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE auth_sessions (
    -- Random, so a token issued before a restore cannot name a session created after it.
    id TEXT PRIMARY KEY,
    user_id INTEGER REFERENCES users,
    customer_id INTEGER REFERENCES customers,
    created_at TEXT NOT NULL,
    last_used_at TEXT NOT NULL,
    CHECK ((user_id IS NULL) <> (customer_id IS NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX auth_sessions_by_user ON auth_sessions (user_id);
CREATE INDEX auth_sessions_by_customer ON auth_sessions (customer_id);

CREATE TABLE orders (
    id INTEGER PRIMARY KEY,
    customer_id INTEGER NOT NULL REFERENCES customers,
    customer_name TEXT NOT NULL,
    customer_company TEXT NOT NULL,
    customer_tax_id TEXT,
    address TEXT,
    status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'processing', 'completed', 'cancelled')),
    zone TEXT NOT NULL CHECK (zone IN ('peninsula', 'ceuta_melilla', 'baleares', 'canarias')),
    payment_method TEXT NOT NULL CHECK (payment_method IN ('card', 'transfer', 'proforma', 'cash_on_delivery')),
    line_count INTEGER NOT NULL CHECK (line_count >= 1),
    subtotal_cents INTEGER NOT NULL CHECK (subtotal_cents >= 0),
    subtotal TEXT AS (format('%d.%02d', subtotal_cents / 100, subtotal_cents % 100)),
    proforma_basis_points INTEGER NOT NULL CHECK (proforma_basis_points BETWEEN 0 AND 10000),
    proforma_percent TEXT AS (format('%d.%02d', proforma_basis_points / 100, proforma_basis_points % 100)),
    proforma_cents INTEGER NOT NULL CHECK (proforma_cents >= 0),
    proforma_amount TEXT AS (format('%d.%02d', proforma_cents / 100, proforma_cents % 100)),
    total_cents INTEGER NOT NULL CHECK (total_cents = subtotal_cents - proforma_cents),
    total TEXT AS (format('%d.%02d', total_cents / 100, total_cents % 100)),
    author_type TEXT NOT NULL CHECK (author_type IN ('staff', 'customer')),
    author_id INTEGER NOT NULL,
    author_name TEXT NOT NULL,
    idempotency_key TEXT NOT NULL,
    request_hash BLOB NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    note TEXT NOT NULL,
    UNIQUE (idempotency_key, author_type, author_id)
) STRICT;
CREATE INDEX orders_by_created_at ON orders (created_at);
CREATE INDEX orders_by_status ON orders (status, created_at);
CREATE INDEX orders_by_customer ON orders (customer_id, created_at, id, status, updated_at);
CREATE INDEX orders_by_updated_at ON orders (updated_at);

-- A line is a copy taken when the order is placed, so `brand_id` is not a foreign key.
CREATE TABLE order_lines (
    order_id INTEGER NOT NULL REFERENCES orders,
    position INTEGER NOT NULL,
    product_id INTEGER NOT NULL REFERENCES products,
    name TEXT NOT NULL,
    sku TEXT NOT NULL,
    brand_id INTEGER NOT NULL,
    brand_name TEXT NOT NULL,
    qty INTEGER NOT NULL CHECK (qty >= 1),
    units_per_case INTEGER,
    list_price_cents INTEGER NOT NULL CHECK (list_price_cents >= 0),
    list_price TEXT AS (format('%d.%02d', list_price_cents / 100, list_price_cents % 100)),
    discount_basis_points INTEGER NOT NULL CHECK (discount_basis_points BETWEEN 0 AND 10000),
    discount_percent TEXT AS (format('%d.%02d', discount_basis_points / 100, discount_basis_points % 100)),
    price_source TEXT NOT NULL CHECK (price_source IN ('list', 'brand', 'category', 'rate')),
    unit_price_cents INTEGER NOT NULL CHECK (unit_price_cents >= 0),
    unit_price TEXT AS (format('%d.%02d', unit_price_cents / 100, unit_price_cents % 100)),
    line_total_cents INTEGER NOT NULL CHECK (line_total_cents = unit_price_cents * qty),
    line_total TEXT AS (format('%d.%02d', line_total_cents / 100, line_total_cents % 100)),
    stock_deducted INTEGER NOT NULL CHECK (stock_deducted IN (0, 1)),
    PRIMARY KEY (order_id, position)
) STRICT, WITHOUT ROWID;
