export const keysAtCommit = `
-- Foreign keys are checked at commit, so that a write may save its rows in any order.
do $$
declare key record;
begin
  for key in
    select conrelid::regclass as owner, conname from pg_constraint
    where contype = 'f' and connamespace = current_schema()::regnamespace
  loop
    execute format('alter table %s alter constraint %I initially deferred', key.owner, key.conname);
  end loop;
end $$;
`;
