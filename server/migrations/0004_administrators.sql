-- Up Migration

-- The console's search forgives accents.
create extension if not exists unaccent;

-- Not accounts: an administrator exists before any site or employee does, and cannot sign in on a handset.
create table administrators (
  id uuid primary key default gen_random_uuid(),
  number text not null check (btrim(number) <> ''),
  name text not null check (btrim(name) <> ''),
  password_hash text not null,
  disabled boolean not null default false,
  last_address text,
  -- Raising this ends every session.
  credential_version integer not null default 1
);
create unique index administrators_number on administrators (lower(number));

create table administrator_sessions (
  token_hash bytea primary key,
  administrator_id uuid not null references administrators,
  credential_version integer not null,
  started_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);

create table administrator_log (
  number bigint primary key generated always as identity,
  id uuid not null unique default gen_random_uuid(),
  at timestamptz not null default now(),
  -- Null for a change made by a command on the server.
  administrator_id uuid references administrators,
  summary text not null,
  details text[] not null default '{}'
);

create trigger append_only before update or delete or truncate on administrator_log
  for each statement execute function refuse_change();

-- Whoever has left the company must not be able to sign in, whether a form or a roster import said so.
create function disable_account_of_leaver() returns trigger language plpgsql as $$
begin
  update accounts set disabled = true where employee_id = new.id;
  return null;
end $$;

create trigger disable_account after update of active on employees
  for each row when (old.active and not new.active) execute function disable_account_of_leaver();

-- An account's record lists its tunnels, so handsets must be sent both accounts again when a tunnel changes hands.
create function stamp_superintendents() returns trigger language plpgsql as $$
begin
  update accounts set changed_in = default where id in (old.superintendent_id, new.superintendent_id);
  return null;
end $$;

create trigger stamp_superintendents after insert or update of superintendent_id on tunnels
  for each row execute function stamp_superintendents();
