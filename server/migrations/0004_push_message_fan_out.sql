-- The range of customer ids that have not been given the message yet. Empty once it is complete.
ALTER TABLE push_messages ADD COLUMN next_customer_id INTEGER NOT NULL DEFAULT 1;
ALTER TABLE push_messages ADD COLUMN last_customer_id INTEGER NOT NULL DEFAULT 0;
CREATE INDEX push_messages_incomplete ON push_messages (id) WHERE next_customer_id <= last_customer_id;
