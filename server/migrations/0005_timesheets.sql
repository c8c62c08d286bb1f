-- Up Migration

-- Only timesheets read this table. No handset is sent it, and no roll knows of it.
create table corrections (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('add', 'count', 'setAside', 'takeBack')),
  -- The In or Out that was added, or the one that the correction is about.
  employee_id uuid not null references employees,
  tunnel_id uuid not null references tunnels,
  direction text not null check (direction in ('in', 'out')),
  at timestamptz not null,
  -- A punch or a sighting.
  record_id uuid check ((record_id is not null) = (kind in ('count', 'setAside'))),
  takes_back uuid unique references corrections check ((takes_back is not null) = (kind = 'takeBack')),
  reason text not null check (btrim(reason) <> ''),
  author_id uuid not null references administrators,
  made_at timestamptz not null default now()
);
create index on corrections (employee_id, at);

create trigger append_only before update or delete or truncate on corrections
  for each statement execute function refuse_change();

create view standing_corrections as
select * from corrections
where kind <> 'takeBack' and not exists (select from corrections later where later.takes_back = corrections.id);

create view account_names as
select accounts.id, full_name as name from accounts join employees on employees.id = employee_id;

-- Who was clocked at a site in a period.
create index on punches (tunnel_id, at) include (employee_id);
create index on sightings (tunnel_id, at);
create index on corrections (tunnel_id, at);

alter table leave_requests add column decided_by uuid references administrators;
create index on leave_requests (start_date) where status = 'pending';

alter table alarms add column acknowledged_by_administrator uuid references administrators;
create index on alarms (raised_at) where acknowledged_at is null;
