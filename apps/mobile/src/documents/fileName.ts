const APOSTROPHES = /['`‘’ʻʼ]/g;
const LATIN_OR_CYRILLIC_WORD = /[0-9a-z\u0400-\u04ff]+/gi;
/** Keeps a name of two-byte letters under the 255 bytes that file systems allow. */
const MAX_PART_LENGTH = 40;

function sanitizePart(part: string): string {
  const words = part.replace(APOSTROPHES, '').slice(0, MAX_PART_LENGTH).match(LATIN_OR_CYRILLIC_WORD);
  return words?.join('-') ?? '';
}

/** Returns a name of letters, digits, `-` and `_`, so that users' text cannot form a path or break a URI. */
export function buildPdfFileName(parts: readonly string[]): string {
  return `${parts.map(sanitizePart).filter(Boolean).join('_')}.pdf`;
}
