-- A customer has at most one cart, and an empty cart has no row.
CREATE TABLE carts (
    id INTEGER PRIMARY KEY REFERENCES customers,
    lines TEXT NOT NULL CHECK (json_array_length(lines) >= 1), -- [{productId, qty}]
    last_activity TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX carts_by_last_activity ON carts (last_activity);

CREATE TABLE tickets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    customer_id INTEGER NOT NULL REFERENCES customers,
    subject TEXT NOT NULL,
    search_text TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'pending', 'closed')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
-- The trailing columns let a search scan the index alone.
CREATE INDEX tickets_by_updated_at ON tickets (updated_at, id, search_text, customer_id);
CREATE INDEX tickets_by_status ON tickets (status, updated_at, id, search_text, customer_id);
CREATE INDEX tickets_by_customer ON tickets (customer_id, updated_at);

CREATE TABLE ticket_messages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    ticket_id INTEGER NOT NULL REFERENCES tickets,
    user_id INTEGER REFERENCES users,
    customer_id INTEGER REFERENCES customers,
    author_name TEXT NOT NULL,
    idempotency_key TEXT,
    request_hash BLOB NOT NULL,
    sent_at TEXT NOT NULL,
    body TEXT NOT NULL,
    record_json TEXT AS (json_object(
        'id', id, 'author', iif(user_id IS NULL, 'customer', 'staff'), 'authorName', author_name,
        'body', body, 'sentAt', sent_at)),
    CHECK ((user_id IS NULL) <> (customer_id IS NULL))
) STRICT;
CREATE INDEX ticket_messages_by_ticket ON ticket_messages (ticket_id);
CREATE UNIQUE INDEX ticket_messages_by_idempotency_key
    ON ticket_messages (idempotency_key, coalesce(user_id, 0), coalesce(customer_id, 0));

-- Answers the dashboard's daily sales from the index alone.
CREATE INDEX orders_by_sale_time ON orders (created_at, total_cents) WHERE status <> 'cancelled';
