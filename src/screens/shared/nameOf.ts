/** The search text of a list that is searched by name alone. */
export function nameOf(row: {name: string}): string {
  return row.name;
}
