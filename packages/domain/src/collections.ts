/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `record` with `changes` applied. A change whose value is `undefined` counts as omitted. */
export function applyChanges<Target extends object>(
  record: Target,
  changes: Partial<NoInfer<Target>>,
): Target {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedChanges) };
}

export function hasChangedField<Fields>(
  before: Fields,
  after: Fields,
  fieldNames: readonly (keyof Fields)[],
): boolean {
  return fieldNames.some((fieldName) => before[fieldName] !== after[fieldName]);
}
