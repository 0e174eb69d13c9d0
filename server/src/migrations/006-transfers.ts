export const transfers = `
create table transfers (
  like document_template including all,
  from_id uuid not null,
  to_id uuid not null check (to_id <> from_id),
  lines jsonb not null,
  status text not null check (status in ('sent', 'received')),
  received_by uuid,
  loss_reason text,
  foreign key (org_id, from_id) references warehouses,
  foreign key (org_id, to_id) references warehouses
);

create table stock_counts (
  like document_template including all,
  warehouse_id uuid not null,
  reason text not null,
  lines jsonb not null,
  foreign key (org_id, warehouse_id) references warehouses
);
`;
