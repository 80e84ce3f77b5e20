/** Returns the records that a picker offers: the active ones, and any that the form already has. */
export function getSelectableRecords<Item extends { id: string; active: boolean; isCounted: boolean }>(
  records: readonly Item[] | undefined,
  selectedIds: readonly (string | null)[],
): Item[] {
  return (records ?? []).filter(
    ({ id, active, isCounted }) => (active && isCounted) || selectedIds.includes(id),
  );
}
