export const stockFollowsGoods = `
alter table stock
  add reserved bigint not null default 0 check (reserved >= 0),
  add damaged bigint not null default 0 check (damaged >= 0),
  add counted_at timestamptz,
  add moved_at timestamptz;

alter table stock_moves
  add damaged bigint not null default 0,
  drop constraint stock_moves_qty_check,
  add check (qty <> 0 or damaged <> 0);
create index on stock_moves (org_id, warehouse_id, happened_at);
create index on stock_moves (org_id, warehouse_id, product_id, document_id, happened_at)
  where kind in ('orderCancel', 'orderRestored', 'notTaken');

-- Every counted shelf, also where the count matched and so left no row in the ledger.
create table count_marks (
  org_id uuid not null,
  warehouse_id uuid not null,
  product_id uuid not null,
  happened_at timestamptz not null,
  id bigint generated always as identity,
  qty bigint not null,
  kind text not null,
  document_id uuid not null,
  document_number text not null,
  user_id uuid not null,
  deliveries_apart uuid[] not null default '{}',
  primary key (org_id, warehouse_id, product_id, happened_at, id)
);

create table damage_notes (
  like document_template including all,
  warehouse_id uuid not null,
  action text not null check (action in ('markDamaged', 'markGood', 'writeOff')),
  reason text not null,
  lines jsonb not null,
  foreign key (org_id, warehouse_id) references warehouses initially deferred
);

alter table orders add taken_off jsonb not null default '[]';

alter table deliveries
  add former_driver_ids jsonb not null default '[]',
  add photo_by uuid,
  add not_taken jsonb not null default '[]',
  add came_back jsonb;
update deliveries set photo_by = driver_id where photo_id is not null;

alter table warehouses add former_driver_ids jsonb not null default '[]';
update warehouses as van set former_driver_ids = (
  select coalesce(jsonb_agg(distinct user_id), '[]') from (
    select user_id from stock_moves
    where (org_id, warehouse_id) = (van.org_id, van.id) and kind = 'order'
    union select created_by from van_loads as load
    join members on (members.org_id, members.id) = (load.org_id, created_by) and role = 'driver'
    where (load.org_id, van_id) = (van.org_id, van.id)
  ) as drivers where user_id is distinct from van.driver_id
) where type = 'van';

-- 1.0 took an order's goods out when it was placed. They stayed on the shelf until it was picked or
-- cancelled, and a count that is still on a phone saw them there. These rows say so.
insert into stock_moves (org_id, warehouse_id, product_id, qty, kind,
  document_id, document_number, user_id, happened_at)
select orders.org_id, warehouse_id, "productId", sign * qty, kind,
  orders.id, number, orders.created_by, at
from orders
left join deliveries on (deliveries.org_id, deliveries.id) = (orders.org_id, orders.id)
cross join lateral (select coalesce(deliveries.created_at, orders.finished_at) as until) as shelved
cross join jsonb_to_recordset(lines) as line("productId" uuid, qty bigint)
cross join lateral (values (1, 'orderUnpicked', orders.created_at), (-1, 'order', until))
  as move(sign, kind, at)
where mode = 'normal' and at is not null
  and (until is null or until > now() - interval '14 days')
order by orders.created_at, orders.id, sign desc;

update stock set qty = stock.qty + unpicked.qty, reserved = unpicked.qty
from (
  select org_id, warehouse_id, "productId" as product_id, sum(qty) as qty
  from orders, jsonb_to_recordset(lines) as line("productId" uuid, qty bigint)
  where status = 'submitted' group by 1, 2, 3
) as unpicked
where (stock.org_id, stock.warehouse_id, stock.product_id)
  = (unpicked.org_id, unpicked.warehouse_id, unpicked.product_id);

-- Two kinds of 1.0's counts may not be what was there, and so can't swallow a late move. A driver's
-- figure included their refused sales. And an open order's goods may have been picked offline.
insert into count_marks (org_id, warehouse_id, product_id, happened_at, qty, kind,
  document_id, document_number, user_id)
select counts.org_id, warehouse_id, "productId", created_at, "qtyCounted" - "qtyShown",
  'stockCount', counts.id, number, created_by
from stock_counts as counts
join members on (members.org_id, members.id) = (counts.org_id, created_by) and role <> 'driver'
cross join jsonb_to_recordset(lines) as line("productId" uuid, "qtyCounted" bigint, "qtyShown" bigint)
where not exists (
  select from orders, jsonb_to_recordset(orders.lines) as ordered("productId" uuid)
  where (orders.org_id, orders.warehouse_id, ordered."productId")
    = (counts.org_id, counts.warehouse_id, line."productId")
    and orders.status = 'submitted' and orders.created_at < counts.created_at
);

update stock set counted_at = (
  select max(happened_at) from count_marks
  where (org_id, warehouse_id, product_id) = (stock.org_id, stock.warehouse_id, stock.product_id)
);
update stock set moved_at = latest.at
from (
  select org_id, warehouse_id, product_id, max(happened_at) as at from stock_moves group by 1, 2, 3
) as latest
where (stock.org_id, stock.warehouse_id, stock.product_id)
  = (latest.org_id, latest.warehouse_id, latest.product_id);

alter table van_loads
  add damaged jsonb not null default '[]',
  drop constraint van_loads_status_check,
  add check (status in ('pending', 'approved', 'rejected', 'withdrawn'));
create index on van_loads (org_id, created_at) where rest = 'missing';

create function with_missing(lines jsonb) returns jsonb language sql as $$
  select coalesce(jsonb_agg(line || jsonb_build_object('qtyMissing',
    greatest(0, (line ->> 'qtyRequested')::bigint - (line ->> 'qtyScanned')::bigint))), '[]')
  from jsonb_array_elements(lines) as line
$$;
update van_loads set lines = with_missing(lines), empties = with_missing(empties)
where rest = 'missing';
drop function with_missing;

-- What a driver finds in a count of their own never covers what somebody else found missing.
alter table van_days rename missing to lost;
alter table van_days add lost_by_own_count bigint not null default 0;
update van_days as kept set lost = kept.lost - own.lost, lost_by_own_count = own.lost
from (
  select move.org_id, day, van_id, product_id, sum(-qty) as lost
  from van_moves as move
  join stock_counts as counts on (counts.org_id, counts.id) = (move.org_id, document_id)
  join members on (members.org_id, members.id) = (move.org_id, created_by) and role = 'driver'
  group by 1, 2, 3, 4
) as own
where (kept.org_id, kept.day, kept.van_id, kept.product_id)
  = (own.org_id, own.day, own.van_id, own.product_id);
alter table van_days add missing bigint not null generated always as (
  lost + case when lost > 0 then greatest(lost_by_own_count, 0) else lost_by_own_count end
) stored;
`;
