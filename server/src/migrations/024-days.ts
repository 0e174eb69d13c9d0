export const days = `
create extension if not exists unaccent;

alter table orders add deliver_on date;

create index on orders (org_id, number);
create index on ious (org_id, number);
create index on payments (org_id, number);
create index on refunds (org_id, number);
create index on adjustments (org_id, number);
create index on sales_returns (org_id, number);
create index on recoveries (org_id, number);
create index on purchase_orders (org_id, number);
create index on receipts (org_id, number);
create index on purchase_returns (org_id, number);
create index on transfers (org_id, number);
create index on stock_counts (org_id, number);
create index on damage_notes (org_id, number);
create index on van_loads (org_id, number);
`;
