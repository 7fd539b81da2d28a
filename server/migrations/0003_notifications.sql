-- The staff user's toggles, keyed by notification kind, and `emailFallback`.
ALTER TABLE users ADD COLUMN notification_preferences TEXT NOT NULL
    DEFAULT '{"orders":true,"customers":true,"tickets":true,"emailFallback":true}';
-- The language of the user's emails: that of the last stream that the user opened.
ALTER TABLE users ADD COLUMN language TEXT NOT NULL DEFAULT 'en';
ALTER TABLE users ADD COLUMN last_fallback_email_at TEXT;
-- The user's highest notification id that retention has deleted. A lower cursor has a gap.
ALTER TABLE users ADD COLUMN purged_notification_id INTEGER NOT NULL DEFAULT 0;

-- Queries add the idle timeout, which depends on the clock.
CREATE VIEW enabled_sessions AS
SELECT auth_sessions.* FROM auth_sessions LEFT JOIN users ON users.id = user_id
WHERE users.disabled IS NOT TRUE;

-- One row per recipient. AUTOINCREMENT keeps ids increasing after retention empties the table.
CREATE TABLE notifications (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id INTEGER REFERENCES users,
    customer_id INTEGER REFERENCES customers,
    kind TEXT CHECK (kind IN ('orders', 'customers', 'tickets')),
    muted INTEGER NOT NULL CHECK (muted IN (0, 1)),
    read INTEGER NOT NULL DEFAULT 0 CHECK (read IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    event TEXT NOT NULL, -- JSON; the text is rendered in the reader's language
    CHECK ((user_id IS NULL) <> (customer_id IS NULL))
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, id, read, kind, updated_at)
    WHERE user_id IS NOT NULL;
CREATE INDEX notifications_by_customer ON notifications (customer_id, id) WHERE customer_id IS NOT NULL;

CREATE TABLE devices (
    session_id TEXT PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
    token TEXT NOT NULL UNIQUE,
    platform TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    language TEXT NOT NULL,
    bundle_id TEXT
) STRICT, WITHOUT ROWID;

-- A row that the relay has accepted stays, as the source of a notification's `pushed` field.
CREATE TABLE push_deliveries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    notification_id INTEGER NOT NULL REFERENCES notifications ON DELETE CASCADE,
    session_id TEXT NOT NULL REFERENCES devices ON DELETE CASCADE,
    channel TEXT NOT NULL CHECK (channel IN ('orders', 'customers', 'tickets', 'messages')),
    accepted INTEGER NOT NULL DEFAULT 0 CHECK (accepted IN (0, 1)),
    failure_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at TEXT NOT NULL
) STRICT;
CREATE INDEX push_deliveries_by_notification ON push_deliveries (notification_id, accepted);
CREATE INDEX push_deliveries_by_session ON push_deliveries (session_id, accepted);
CREATE INDEX push_deliveries_by_next_attempt ON push_deliveries (channel, next_attempt_at) WHERE accepted = 0;

-- Staff alerts that are not yet acknowledged, read, accepted by the relay or emailed.
CREATE TABLE email_deliveries (
    notification_id INTEGER PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    user_id INTEGER NOT NULL REFERENCES users,
    created_at TEXT NOT NULL
) STRICT;
CREATE INDEX email_deliveries_by_user ON email_deliveries (user_id, created_at);

CREATE TABLE push_messages (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    request_hash BLOB NOT NULL,
    user_id INTEGER NOT NULL REFERENCES users,
    customer_id INTEGER REFERENCES customers, -- NULL: all customers
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    recipient_count INTEGER NOT NULL,
    device_count INTEGER NOT NULL,
    -- The range of customer ids that have not been given the message yet. Empty once it is complete.
    next_customer_id INTEGER NOT NULL DEFAULT 1,
    last_customer_id INTEGER NOT NULL DEFAULT 0,
    sent_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX push_messages_incomplete ON push_messages (id) WHERE next_customer_id <= last_customer_id;
