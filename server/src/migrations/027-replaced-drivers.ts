export const replacedDrivers = `
alter table warehouses add replaced_drivers jsonb not null default '[]';
`;
