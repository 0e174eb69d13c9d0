export const movingIn = `
alter table products
  add item_number text not null default '',
  add supplier_id uuid,
  add case_price_cents bigint check (case_price_cents >= 0),
  add case_cost_cents bigint check (case_cost_cents >= 0),
  add case_packaging_type_id uuid,
  add foreign key (org_id, supplier_id) references suppliers initially deferred,
  add foreign key (org_id, case_packaging_type_id) references packaging_types initially deferred;
create index on products (org_id, lower(item_number));

alter table customers
  add customer_number text not null default '',
  add address text not null default '',
  add driver_note text not null default '',
  add archived boolean not null default false;
create index on customers (org_id, lower(customer_number));

alter table suppliers add archived boolean not null default false;
alter table routes add archived boolean not null default false;
alter table packaging_types add archived boolean not null default false;
alter table warehouses add archived boolean not null default false;
`;
