export const buying = `
alter table suppliers add cover_days integer check (cover_days > 0);

create table supplier_invoices (
  like document_template including all,
  supplier_id uuid not null,
  invoice_number text not null,
  day date not null,
  amount_cents bigint not null check (amount_cents >= 0),
  includes_deposits boolean not null,
  covers jsonb not null,
  voided_at timestamptz,
  voided_by uuid,
  void_reason text,
  replaced_by_id uuid,
  foreign key (org_id, supplier_id) references suppliers initially deferred
);
create index on supplier_invoices (org_id, supplier_id, created_at, id);
create unique index on supplier_invoices (org_id, supplier_id, lower(invoice_number))
  where voided_at is null;

alter table receipts
  add invoice_id uuid,
  add foreign key (org_id, invoice_id) references supplier_invoices initially deferred;
create index on receipts (org_id, created_at, id) where invoice_id is null and reversal_id is null;

alter table purchase_returns
  add invoice_id uuid,
  add foreign key (org_id, invoice_id) references supplier_invoices initially deferred;

-- 1.0 bought by the unit, and only an order's lines had a cost.
create function with_costs(org uuid, lines jsonb, order_id uuid) returns jsonb language sql as $$
  select coalesce(jsonb_agg(line || jsonb_build_object(
    'caseSize', null,
    'caseCostCents', null,
    'costCents', case when ordered."productId" is not null then ordered."costCents" else (
      select cost_cents from products where org_id = org and id = (line ->> 'productId')::uuid
    ) end
  ) order by place), '[]')
  from jsonb_array_elements(lines) with ordinality as given(line, place)
  left join jsonb_to_recordset((
    select purchase.lines from purchase_orders as purchase where org_id = org and id = order_id
  )) as ordered("productId" text, "costCents" bigint) on ordered."productId" = line ->> 'productId'
$$;
update purchase_orders set lines = with_costs(org_id, lines, id);
update receipts set lines = with_costs(org_id, lines, purchase_order_id);
update purchase_returns set lines = with_costs(org_id, lines, purchase_order_id);
drop function with_costs;

update products set supplier_id = latest.supplier_id
from (
  select distinct on (org_id, "productId") org_id, "productId", supplier_id
  from receipts, jsonb_to_recordset(lines) as line("productId" uuid, qty bigint)
  where reversal_id is null and qty > 0
  order by org_id, "productId", created_at desc
) as latest
where (products.org_id, products.id) = (latest.org_id, "productId") and products.supplier_id is null;
`;
