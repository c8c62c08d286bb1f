-- Up Migration

create extension if not exists btree_gist;

-- Each row that handsets follow names the transaction that last changed it. See feed/README.md.
create function stamp_change() returns trigger language plpgsql as $$
begin
  new.changed_in := pg_current_xact_id();
  return new;
end $$;

create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null check (btrim(name) <> ''),
  time_zone text not null,
  geofence jsonb not null default '[]' check (jsonb_array_length(geofence) not in (1, 2)),
  tolerance_m integer not null default 30 check (tolerance_m >= 0),
  changed_in xid8 not null default pg_current_xact_id()
);
create unique index sites_name on sites (lower(name));

create table crews (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  name text not null check (btrim(name) <> ''),
  changed_in xid8 not null default pg_current_xact_id(),
  unique (id, site_id)
);
create unique index crews_name on crews (site_id, lower(name));

create table employees (
  id uuid primary key default gen_random_uuid(),
  number text not null check (btrim(number) <> ''),
  full_name text not null check (btrim(full_name) <> ''),
  home_site_id uuid not null references sites,
  crew_id uuid,
  active boolean not null default true,
  is_contractor boolean not null default false,
  changed_in xid8 not null default pg_current_xact_id(),
  constraint employees_crew_is_at_home_site foreign key (crew_id, home_site_id) references crews (id, site_id)
);
create unique index employees_number on employees (lower(number));
create index on employees (crew_id);
create index on employees (changed_in);

create table leave_types (
  id uuid primary key default gen_random_uuid(),
  name text not null unique check (btrim(name) <> ''),
  active boolean not null default true,
  changed_in xid8 not null default pg_current_xact_id()
);
create unique index leave_types_name on leave_types (lower(name));

create trigger stamp before update on sites for each row execute function stamp_change();
create trigger stamp before update on crews for each row execute function stamp_change();
create trigger stamp before update on employees for each row execute function stamp_change();
create trigger stamp before update on leave_types for each row execute function stamp_change();
