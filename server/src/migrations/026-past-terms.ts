export const pastTerms = `
alter table purchase_orders add past_terms jsonb not null default '[]';
`;
