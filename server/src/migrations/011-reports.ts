export const reports = `
-- Sums per day in the company's time zone, so that no report opens the lines of every order.
create table customer_days (
  org_id uuid not null,
  day date not null,
  customer_id uuid not null,
  orders integer not null,
  sold_cents bigint not null,
  returned_cents bigint not null,
  primary key (org_id, day, customer_id)
);

create table product_days (
  org_id uuid not null,
  day date not null,
  product_id uuid not null,
  qty bigint not null,
  net_cents bigint not null,
  primary key (org_id, day, product_id)
);

create table packaging_days (
  org_id uuid not null,
  day date not null,
  customer_id uuid not null,
  type_id uuid not null,
  went_out bigint not null,
  came_back bigint not null,
  primary key (org_id, day, customer_id, type_id)
);

create table van_days (
  org_id uuid not null,
  day date not null,
  van_id uuid not null,
  product_id uuid not null,
  loaded bigint not null,
  sold bigint not null,
  returned bigint not null,
  unloaded bigint not null,
  missing bigint not null,
  difference bigint not null generated always as (loaded - sold + returned - unloaded) stored,
  primary key (org_id, day, van_id, product_id)
);

-- The vans' part of the ledger, under the day that each move counts on.
create table van_moves (
  org_id uuid not null,
  day date not null,
  van_id uuid not null,
  id bigint generated always as identity,
  product_id uuid not null,
  qty bigint not null,
  kind text not null,
  document_id uuid not null,
  document_number text not null,
  happened_at timestamptz not null,
  primary key (org_id, day, van_id, id)
);

create index on purchase_orders (org_id) where status = 'open' and cancelled_at is null;
`;
