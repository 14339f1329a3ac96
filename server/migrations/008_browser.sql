CREATE TABLE web_tickets (
  ticket_hash bytea PRIMARY KEY,
  session_id text NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- The only address that redeems it.
  redeem_url text NOT NULL,
  sealed_target bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX web_tickets_by_session ON web_tickets (session_id);

-- The cookies that tickets buy.
CREATE TABLE web_passes (
  pass_hash bytea PRIMARY KEY,
  session_id text NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX web_passes_by_session ON web_passes (session_id);

-- Company apps' HttpOnly cookies, which never reach the phone.
CREATE TABLE web_cookies (
  session_id text NOT NULL REFERENCES sessions ON DELETE CASCADE,
  origin text NOT NULL,
  -- A hash of the cookie's name and path.
  slot bytea NOT NULL,
  sealed_cookie bytea NOT NULL,
  PRIMARY KEY (session_id, origin, slot)
);

CREATE TABLE signing_keys (
  tenant_id text PRIMARY KEY REFERENCES tenants,
  sealed_key bytea NOT NULL
);

CREATE TABLE openid_records (
  id_hash bytea PRIMARY KEY,
  uid_hash bytea,
  session_id text REFERENCES sessions ON DELETE CASCADE,
  grant_id text,
  sealed_payload bytea NOT NULL,
  consumed boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX openid_records_by_uid ON openid_records (uid_hash);
CREATE INDEX openid_records_by_session ON openid_records (session_id);
CREATE INDEX openid_records_by_grant ON openid_records (grant_id);

CREATE TABLE bookmarks (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  url text NOT NULL,
  title text NOT NULL,
  UNIQUE (user_id, url)
);
CREATE INDEX bookmarks_by_title ON bookmarks (user_id, title, id);
