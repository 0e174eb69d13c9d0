export const decimals = `
-- 1.0 kept every amount in hundredths, whatever the currency.
alter table orgs add column decimals integer not null default 2 check (decimals between 0 and 4);
alter table orgs alter column decimals drop default;
`;
