CREATE TABLE mail_signatures (
  user_id text PRIMARY KEY REFERENCES users,
  signature text NOT NULL
);

-- Keeps a retry from sending a mail twice. It holds nothing of the mail but a salted digest.
CREATE TABLE mail_sends (
  user_id text NOT NULL REFERENCES users,
  client_id_hash bytea NOT NULL,
  digest bytea NOT NULL,
  state text NOT NULL DEFAULT 'sending' CHECK (state IN ('sending', 'sent', 'unsure')),
  started_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, client_id_hash)
);

-- A mail that went out while its copy could not be put in Sent, until it can.
CREATE TABLE mail_unfiled_copies (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  message_id text NOT NULL,
  draft_id text,
  sealed_source bytea NOT NULL,
  sent_at timestamptz NOT NULL,
  next_try_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX mail_unfiled_copies_by_user ON mail_unfiled_copies (user_id);
