-- Emailed codes, for two-step sign-in and the storefront's password reset. `account_key` names a
-- staff user or an email. It is not a foreign key: an email that is not on file gets the same rows.
CREATE TABLE verification_codes (
    id TEXT PRIMARY KEY,
    account_key TEXT NOT NULL,
    code_hash TEXT NOT NULL,
    expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE verification_failures (
    account_key TEXT NOT NULL,
    expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX verification_failures_by_account ON verification_failures (account_key, expires_at);
