-- Up Migration

-- The columns that every uploaded record has. The tables below copy them, and this one is then dropped.
create table record (
  id uuid primary key,
  handset_id uuid,
  sequence bigint check (sequence >= 0),
  time_in_doubt boolean not null default false,
  flags text[] not null default '{}',
  uploaded_by uuid not null,
  received_at timestamptz not null default now(),
  changed_in xid8 not null default pg_current_xact_id()
);
create index on record (changed_in);

create table visits (
  like record including all,
  site_id uuid not null references sites,
  kind text not null check (kind in ('external', 'employee')),
  employee_id uuid references employees,
  host_id uuid references employees,
  name text not null,
  company text not null,
  vehicle text,
  signature_svg text,
  in_at timestamptz not null,
  signed_in_by uuid not null references accounts,
  expected_out_at timestamptz not null,
  extended_by uuid references accounts,
  out_at timestamptz,
  signed_out_by uuid references accounts,
  out_received_at timestamptz,
  closes uuid[],
  check (expected_out_at > in_at),
  check (case kind when 'employee' then employee_id is not null else signature_svg is not null end),
  check ((out_at is null) = (signed_out_by is null))
);
create index on visits (site_id, in_at);
create index on visits (out_at);

create table call_outs (
  like record including all,
  tunnel_id uuid not null references tunnels,
  state text not null check (state in ('open', 'cleared', 'cancelled')),
  started_at timestamptz not null,
  own_started_at timestamptz not null,
  started_by uuid not null references accounts,
  cleared_at timestamptz,
  cleared_by uuid references accounts,
  silent_handsets json,
  cancelled_at timestamptz,
  cancelled_by uuid references accounts,
  reopened_at timestamptz,
  reopened_by uuid references accounts,
  merged_into uuid references call_outs,
  -- The call-out whose clear or cancellation ended this one too.
  ended_with uuid references call_outs,
  contested boolean not null default false,
  check ((state = 'cleared') = (cleared_at is not null and cleared_by is not null)),
  check ((state = 'cancelled') = (cancelled_at is not null and cancelled_by is not null)),
  check (reopened_at is null or state = 'cleared'),
  constraint one_open_call_out_per_tunnel
    exclude (tunnel_id with =) where (state = 'open' and merged_into is null) deferrable initially deferred
);
create index on call_outs (tunnel_id, coalesce(reopened_at, cancelled_at, 'infinity'));
create index on call_outs (merged_into);

-- In the next three tables, needed_until is the end of the trip underground that the record belongs to, and
-- 'infinity' until that trip is finished and a day old. See roll/settle.js.
-- is_in_long_trip marks the few records that are over a day older than the end of their trip. See roll/movements.js.

create function is_long_before(trip_end timestamptz, made_at timestamptz) returns boolean language sql immutable
  return nullif(trip_end, 'infinity') - made_at > interval '24 hours';

create table punches (
  like record including all,
  employee_id uuid not null references employees,
  tunnel_id uuid not null references tunnels,
  direction text not null check (direction in ('in', 'out')),
  at timestamptz not null,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  accuracy_m double precision check (accuracy_m >= 0),
  geo_status text not null check (geo_status in ('accepted', 'rejected', 'noFix')),
  used_mouth_fix boolean not null default false,
  mocked boolean not null default false,
  match_score double precision,
  without_open_in boolean not null default false,
  roll_entry_id uuid,
  captured_by uuid not null references accounts,
  closes uuid[],
  needed_until timestamptz not null default 'infinity',
  is_in_long_trip boolean generated always as (is_long_before(needed_until, least(at, received_at))) stored,
  check (roll_entry_id is null or direction = 'out')
);
create index on punches (employee_id, at);
create index on punches (employee_id, tunnel_id, at);
create index on punches (tunnel_id, needed_until);
create index on punches (tunnel_id, needed_until) where is_in_long_trip;

create table sightings (
  like record including all,
  tunnel_id uuid not null references tunnels,
  employee_id uuid references employees,
  -- No foreign key: a visitor stays on the roll even when the gate's record is late or was refused.
  visit_id uuid,
  -- Typed at the tunnel, for a visitor whose sign-in had not reached the handset.
  name text,
  direction text not null check (direction in ('in', 'out')),
  at timestamptz not null,
  reason text,
  captured_by uuid not null references accounts,
  closes uuid[],
  needed_until timestamptz not null default 'infinity',
  is_in_long_trip boolean generated always as (is_long_before(needed_until, least(at, received_at))) stored,
  check (num_nonnulls(employee_id, visit_id) = 1)
);
create index on sightings (visit_id) where name is not null;
create index on sightings (employee_id, at);
create index on sightings (tunnel_id, needed_until);
create index on sightings (tunnel_id, needed_until) where is_in_long_trip;

create table roll_entries (
  like record including all,
  call_out_id uuid not null references call_outs,
  tunnel_id uuid not null references tunnels,
  employee_id uuid references employees,
  visit_id uuid,
  out_at timestamptz,
  method text not null check (method in ('face', 'manual')),
  marked_by uuid not null references accounts,
  undone_at timestamptz,
  undone_by uuid references accounts,
  closes uuid[],
  needed_until timestamptz not null default 'infinity',
  is_in_long_trip boolean generated always as (is_long_before(needed_until, least(out_at, received_at))) stored,
  check (num_nonnulls(employee_id, visit_id) = 1),
  check ((undone_at is null) = (undone_by is null))
);
create index on roll_entries (call_out_id);
create index on roll_entries (tunnel_id, needed_until);
create index on roll_entries (tunnel_id, needed_until) where is_in_long_trip;

create table leave_requests (
  like record including all,
  employee_id uuid not null references employees,
  filed_by uuid not null references accounts,
  type text not null references leave_types (name),
  start_date date not null,
  end_date date not null,
  reason text,
  status text not null check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  withdrawn_at timestamptz,
  withdrawn_by uuid references accounts,
  decided_at timestamptz,
  decision_reason text,
  check (end_date >= start_date),
  constraint leave_does_not_overlap
    exclude using gist (employee_id with =, daterange(start_date, end_date, '[]') with &&)
    where (status in ('pending', 'approved'))
);
create index on leave_requests (employee_id);

-- A replaced or deleted template keeps its row, without the vector, so that a late copy cannot bring it back.
create table face_templates (
  like record including all,
  employee_id uuid not null references employees,
  vector json,
  version integer not null,
  model_id text not null,
  enrolled_at timestamptz not null,
  enrolled_by uuid not null references accounts,
  consent_at timestamptz,
  retired_at timestamptz,
  check ((vector is null) = (retired_at is not null)),
  constraint one_template_per_employee
    exclude (employee_id with =) where (retired_at is null) deferrable initially deferred
);
create index on face_templates (employee_id);

drop table record;

create table alarms (
  id uuid primary key default gen_random_uuid(),
  call_out_id uuid not null references call_outs,
  tunnel_id uuid not null references tunnels,
  kind text not null check (kind in ('contested', 'enteredClosed')),
  people jsonb not null check (jsonb_array_length(people) > 0),
  raised_at timestamptz not null default now(),
  acknowledged_at timestamptz,
  -- Null when an administrator acknowledged it.
  acknowledged_by uuid references accounts,
  changed_in xid8 not null default pg_current_xact_id()
);
create index on alarms (call_out_id);
create index on alarms (changed_in);

-- Tells the handsets of a site, or of whoever leads a crew, to drop a record.
create table removals (
  id uuid primary key default gen_random_uuid(),
  route text not null,
  record_id uuid not null,
  site_id uuid references sites,
  crew_id uuid references crews,
  removed_at timestamptz not null default now(),
  changed_in xid8 not null default pg_current_xact_id()
);
create index on removals (changed_in);

create function announce_retired_template() returns trigger language plpgsql as $$
begin
  insert into removals (route, record_id, site_id)
  select 'face-templates', new.id, home_site_id from employees where id = new.employee_id;
  return null;
end $$;

create function move_records_with_employee() returns trigger language plpgsql as $$
begin
  if new.home_site_id <> old.home_site_id then
    with moved as (
      update face_templates set changed_in = default where employee_id = new.id and retired_at is null returning id
    )
    insert into removals (route, record_id, site_id) select 'face-templates', id, old.home_site_id from moved;
  end if;
  if new.crew_id is distinct from old.crew_id then
    with moved as (update leave_requests set changed_in = default where employee_id = new.id returning id)
    insert into removals (route, record_id, crew_id) select 'leave-requests', id, old.crew_id from moved;
  end if;
  return null;
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed', tg_op, tg_table_name;
end $$;

create trigger announce after update of retired_at on face_templates
  for each row execute function announce_retired_template();
create trigger move_records after update of home_site_id, crew_id on employees
  for each row execute function move_records_with_employee();
create trigger never_edited
  before delete or update of employee_id, tunnel_id, direction, at, lat, lng, accuracy_m, geo_status, captured_by
  on punches for each statement execute function refuse_change();

create trigger stamp before update on visits for each row execute function stamp_change();
create trigger stamp before update on call_outs for each row execute function stamp_change();
create trigger stamp before update on leave_requests for each row execute function stamp_change();
create trigger stamp before update on face_templates for each row execute function stamp_change();
create trigger stamp before update on alarms for each row execute function stamp_change();

-- Settling a trip lowers needed_until, and is no news to a handset.
create trigger stamp before update on punches
  for each row when (new.needed_until >= old.needed_until) execute function stamp_change();
create trigger stamp before update on sightings
  for each row when (new.needed_until >= old.needed_until) execute function stamp_change();
create trigger stamp before update on roll_entries
  for each row when (new.needed_until >= old.needed_until) execute function stamp_change();
