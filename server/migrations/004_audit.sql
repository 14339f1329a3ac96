CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  -- Who acted, as they were known then. Null for the provider's commands and for strangers.
  user_id text REFERENCES users,
  user_email text,
  user_name text,
  action text COLLATE "C" NOT NULL,
  details jsonb NOT NULL,
  occurred_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_events_by_time ON audit_events (tenant_id, occurred_at, id);
CREATE INDEX audit_events_by_action ON audit_events (tenant_id, action);
CREATE INDEX audit_events_by_user ON audit_events (user_id);
CREATE INDEX audit_events_by_subject ON audit_events ((details ->> 'userId'));
