export const countIndex = `
-- A dispatch asks whether the driver's van has been counted since.
create index on stock_counts (org_id, warehouse_id, recorded_at);
`;
