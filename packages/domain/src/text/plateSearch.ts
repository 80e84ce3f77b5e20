// Search transliterates by sound, but a plate is typed by the shape of its letters: `КВ` stands for `KB`.
// prettier-ignore
const LATIN_BY_HOMOGLYPH: Readonly<Record<string, string>> = {
  А: 'A', В: 'B', Е: 'E', К: 'K', М: 'M', Н: 'H', О: 'O', Р: 'P', С: 'C', Т: 'T', У: 'Y', Х: 'X',
};
const LATIN_PLATE = /^[A-Z\s]*\d[A-Z\d\s]*$/;

/** Returns `query` as a part of a truck plate in Latin letters, or `null` if it cannot be one. */
export function parsePlateQuery(query: string): string | null {
  const plate = Array.from(query.toUpperCase(), (letter) => LATIN_BY_HOMOGLYPH[letter] ?? letter).join('');
  return LATIN_PLATE.test(plate) ? plate : null;
}

/** Returns the stored form of a typed plate, which is the same on either keyboard. */
export function normalizePlate(text: string): string {
  return parsePlateQuery(text) ?? text.toUpperCase();
}
