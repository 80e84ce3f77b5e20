const NUMBER_SIGN = /^(?:№|#|no\.?|n[°º]?)/;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const ID_PREFIX = /^[0-9a-f]{8}$/;

/** Letters that are typed in place of a hexadecimal digit, most of them on a Cyrillic keyboard. */
const HEX_DIGIT_BY_LETTER: Readonly<Record<string, string>> = {
  а: 'a',
  б: 'b',
  в: 'b',
  с: 'c',
  д: 'd',
  е: 'e',
  ф: 'f',
  о: '0',
  з: '3',
  o: '0',
  i: '1',
  l: '1',
};

/**
 * Returns the short reference that documents print, such as `3F9A-12C4`.
 * It is the start of `entryId`, so it exists offline and the primary key index finds it.
 */
export function getEntryReference(entryId: string): string {
  return `${entryId.slice(0, 4)}-${entryId.slice(4, 8)}`.toUpperCase();
}

/** Returns the entry id prefix that a typed reference stands for, or null if `text` is not a reference. */
export function parseEntryReference(text: string): string | null {
  const characters = text.trim().toLowerCase().replace(NUMBER_SIGN, '').replace(SEPARATORS, '');
  const idPrefix = Array.from(characters, (character) => HEX_DIGIT_BY_LETTER[character] ?? character).join(
    '',
  );
  return ID_PREFIX.test(idPrefix) ? idPrefix : null;
}
