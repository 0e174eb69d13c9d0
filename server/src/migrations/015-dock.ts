export const dock = `
alter table receipts
  add turned_away jsonb not null default '[]',
  add replacement_id uuid;
create index on receipts (org_id, supplier_id, lower(delivery_note));

-- A receipt that closed its order short gave the order its own time.
alter table purchase_orders add closing_receipt_id uuid;
update purchase_orders as purchase set closing_receipt_id = receipt.id
from receipts as receipt
where receipt.org_id = purchase.org_id and receipt.purchase_order_id = purchase.id
  and receipt.created_at = purchase.closed_at;
`;
