-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null unique references employees,
  role text not null check (role in ('supervisor', 'superintendent', 'gate', 'employee')),
  password_hash text not null,
  disabled boolean not null default false,
  -- Raising this ends every session, and every handset's leave to sign the account in offline.
  credential_version integer not null default 1,
  changed_in xid8 not null default pg_current_xact_id()
);
create index on accounts (changed_in);

create table account_sites (
  account_id uuid not null references accounts,
  site_id uuid not null references sites,
  primary key (account_id, site_id)
);

create table account_crews (
  account_id uuid not null references accounts,
  crew_id uuid not null references crews,
  primary key (account_id, crew_id)
);

create table tunnels (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  name text not null check (btrim(name) <> ''),
  superintendent_id uuid references accounts,
  changed_in xid8 not null default pg_current_xact_id()
);
create unique index tunnels_name on tunnels (site_id, lower(name));

create view accounts_with_rights as
select accounts.*,
  array(select site_id from account_sites where account_id = accounts.id order by 1) as site_ids,
  array(select crew_id from account_crews where account_id = accounts.id order by 1) as crew_ids,
  array(select id from tunnels where superintendent_id = accounts.id order by 1) as tunnel_ids
from accounts;

-- A handset may upload, days later, what an account recorded under a right that it has since lost.
create table rights_ever_held (
  account_id uuid not null references accounts,
  role text not null,
  site_id uuid not null references sites,
  lost_at timestamptz,
  primary key (account_id, role, site_id)
);

create table handsets (
  id uuid primary key,
  name text not null,
  secret_hash bytea not null,
  last_account_id uuid not null references accounts,
  -- Every site where someone could have clocked people in on it.
  clocking_site_ids uuid[] not null default '{}',
  last_heard_at timestamptz,
  -- At last_heard_at: the waiting records that could put a name on a roll, and all waiting records.
  pending integer check (pending >= 0),
  queued integer check (queued >= 0),
  revoked_at timestamptz,
  changed_in xid8 not null default pg_current_xact_id()
);

create table sign_ins (
  handset_id uuid not null references handsets,
  account_id uuid not null references accounts,
  first_at timestamptz not null default now(),
  primary key (handset_id, account_id)
);

create table sessions (
  token_hash bytea primary key,
  account_id uuid not null references accounts,
  handset_id uuid references handsets,
  credential_version integer not null,
  expires_at timestamptz not null
);

create table failed_sign_ins (
  key text primary key,
  failures integer not null,
  expires_at timestamptz not null
);

create function note_account_change() returns trigger language plpgsql as $$
begin
  if new.password_hash <> old.password_hash or new.disabled <> old.disabled then
    new.credential_version := old.credential_version + 1;
  end if;
  return new;
end $$;

create function note_rights() returns trigger language plpgsql as $$
begin
  update rights_ever_held set lost_at = now() where account_id = new.id and lost_at is null;
  insert into rights_ever_held (account_id, role, site_id)
  select id, role, site_id from accounts join account_sites on account_id = id where id = new.id and not disabled
  on conflict (account_id, role, site_id) do update set lost_at = null;
  return null;
end $$;

create function stamp_account() returns trigger language plpgsql as $$
begin
  update accounts set changed_in = default where id = coalesce(new.account_id, old.account_id);
  return null;
end $$;

create trigger note_change before update on accounts for each row execute function note_account_change();

-- At commit, because half-way through a change of both role and site an account has a right that it was never given.
create constraint trigger note_rights after update on accounts
  deferrable initially deferred for each row execute function note_rights();

create trigger stamp after insert or delete on account_sites for each row execute function stamp_account();
create trigger stamp after insert or delete on account_crews for each row execute function stamp_account();
create trigger stamp before update on accounts for each row execute function stamp_change();
create trigger stamp before update on tunnels for each row execute function stamp_change();
create trigger stamp before update on handsets for each row execute function stamp_change();
