export const notices = `
create table notices (
  like dated_template including all,
  matter jsonb not null,
  document_table text not null,
  document_id uuid not null,
  customer_id uuid,
  warehouse_id uuid,
  seen_by uuid,
  check ((seen_by is null) = (finished_at is null))
);
`;
