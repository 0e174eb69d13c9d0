export const access = `
alter table orgs
  add country text,
  add address text not null default '',
  add tax_number text not null default '';

-- A link that has ended is kept until it expires, so that a form sent twice can be recognised.
-- created_by is null for the operator's links, and for those of 1.0.
alter table invites
  add created_by uuid references users initially deferred,
  add used_by uuid references users initially deferred,
  add status text not null default 'open' check (status in ('open', 'used', 'withdrawn'));
alter table password_resets
  add id uuid not null default gen_random_uuid(),
  add created_by uuid references users initially deferred,
  add status text not null default 'open' check (status in ('open', 'used', 'withdrawn'));

update invites set status = 'withdrawn'
where org_id in (select org_id from members where is_admin and not active);
update password_resets set status = 'withdrawn'
where org_id in (select org_id from members where is_admin and not active);

-- Each person has their own photo under an id, so nobody can take a colleague's id first.
alter table photos drop constraint photos_pkey, add primary key (org_id, id, user_id);

drop table sign_in_attempts;
create table tallies (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table usual_addresses (
  email text not null,
  address text not null,
  expires_at timestamptz not null,
  primary key (email, address)
);

-- Apart from the members, since every phone pulls a member that changes.
create table last_syncs (
  org_id uuid not null,
  user_id uuid not null,
  at timestamptz not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references members initially deferred
);
`;
