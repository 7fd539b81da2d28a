-- In these tables, `idempotency_key` is prefixed with the id of the user who sent it.

ALTER TABLE product_images ADD COLUMN request_hash BLOB;
CREATE UNIQUE INDEX product_images_by_idempotency_key ON product_images (idempotency_key);

CREATE TABLE brand_documents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    brand_id INTEGER NOT NULL REFERENCES brands,
    title TEXT NOT NULL,
    sort_title TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('catalogue', 'rates', 'terms')),
    file_name TEXT NOT NULL UNIQUE, -- served under /documents/
    size_bytes INTEGER NOT NULL CHECK (size_bytes > 0),
    idempotency_key TEXT UNIQUE,
    request_hash BLOB,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX brand_documents_by_brand ON brand_documents (brand_id, sort_title);

CREATE TABLE banners (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    file_name TEXT NOT NULL, -- served under /media/
    target_type TEXT NOT NULL CHECK (target_type IN ('product', 'category', 'url')),
    target TEXT NOT NULL,
    product_id INTEGER AS (iif(target_type = 'product', target, NULL)) STORED REFERENCES products,
    category_id INTEGER AS (iif(target_type = 'category', target, NULL)) STORED REFERENCES categories,
    placement TEXT NOT NULL CHECK (placement IN ('app', 'web', 'both')),
    position INTEGER NOT NULL CHECK (position >= 0),
    idempotency_key TEXT UNIQUE,
    request_hash BLOB,
    updated_at TEXT NOT NULL
) STRICT;

-- Every file that a record refers to. `directory` is relative to the data directory.
CREATE VIEW stored_files (directory, file_name) AS
SELECT 'media', file_name FROM product_images
UNION ALL SELECT 'media', thumbnail_file_name FROM product_images
UNION ALL SELECT 'media', file_name FROM banners
UNION ALL SELECT 'documents', file_name FROM brand_documents;
