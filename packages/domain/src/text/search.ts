// Russian and Uzbek Cyrillic letters, as the Uzbek Latin alphabet writes them without apostrophes.
// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', ғ: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'y', к: 'k',
  қ: 'q', л: 'l', м: 'm', н: 'n', о: 'o', ў: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'x',
  ҳ: 'h', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'yu', я: 'ya',
};

const APOSTROPHES = /['`´‘’ʻʼ]/g;

/**
 * Returns `text` in the form that search compares: lower-case Latin without apostrophes. Letters that
 * the alphabets spell in more than one way are merged, so `Кодиров` matches `Qodirov` and `Алиев` `Aliyev`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(/[\u0400-\u04ff]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter)
    .replace(/q/g, 'k')
    .replace(/x/g, 'h')
    .replace(/ye/g, 'e')
    .replace(/[–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getSearchTerms(query: string): string[] {
  return (
    normalizeSearchText(query)
      .split(' ')
      // A final `y` may be the start of a `ye` that normalization removed: `aliy` must match `Aliyev`.
      .map((term) => term.replace(/y$/, ''))
      .filter((term) => term !== '')
  );
}

/** Returns whether `text` contains every word of `query`. An empty query matches everything. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return getSearchTerms(query).every((term) => normalizedText.includes(term));
}
