const nameCollator = new Intl.Collator('ru', { numeric: true });

export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareNames(left.name, right.name));
}
