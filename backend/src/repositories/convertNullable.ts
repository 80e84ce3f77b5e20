export function convertNullable(value: number | null, convert: (value: number) => number): number | null {
  return value === null ? null : convert(value);
}
