export function convertNullable<Value>(value: Value | null, convert: (value: Value) => Value): Value | null {
  return value === null ? null : convert(value);
}
