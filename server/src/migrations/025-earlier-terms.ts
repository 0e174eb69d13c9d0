export const earlierTerms = `
alter table products add replaced_case_sizes jsonb not null default '[]';

-- Release 1.0 kept no earlier deposits, and an order with any of them may still wait on a phone.
-- An entry without a value stands for them all.
update packaging_types set replaced_deposits = jsonb_build_array(jsonb_build_object(
  'value', null,
  'until', to_char(now() at time zone 'UTC' + interval '14 days', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)) || replaced_deposits;
`;
