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
create index on stock_moves (org_id, warehouse_id, product_id, happened_at);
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

update stock set moved_at = (
  select max(happened_at) from stock_moves as move
  where (move.org_id, move.warehouse_id, move.product_id)
    = (stock.org_id, stock.warehouse_id, stock.product_id)
);
`;
