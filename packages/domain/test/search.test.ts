import { describe, expect, it } from 'vitest';

import { matchesSearch, sortByName } from '../src';

const sortNames = (names) => sortByName(names.map((name) => ({ name }))).map(({ name }) => name);

describe('matchesSearch', () => {
  it.each([
    ['шер', 'Шерзод'],
    ['шер', 'Sherzod'],
    ['oktam', 'Oʻktam'],
    ['oktam', 'Ўктам'],
    ["o'ktam", 'O‘ktam'],
    ['Кодиров', 'Qodirov'],
    ['aliyev', 'Алиев'],
    ['hasan', 'Хасан'],
    ['yoqub', 'Ёқуб'],
    ['karimov  anvar', 'Anvar Karimov'],
    ['5-20', 'Щебень 5–20'],
    ['  ', 'Anvar'],
  ])('finds by %j the name %j', (query, name) => {
    expect(matchesSearch(name, query)).toBe(true);
  });

  it.each([
    ['anvar', 'Шерзод'],
    ['anvar aliyev', 'Anvar Karimov'],
    ['.*', 'Anvar'],
  ])('does not find by %j the name %j', (query, name) => {
    expect(matchesSearch(name, query)).toBe(false);
  });

  it('matches a decomposed letter', () => {
    expect(matchesSearch('Е\u0308қуб', 'ёқуб')).toBe(true);
  });

  it.each(['Aliyev Oʻktam', 'Yelena', 'Хўжаев'])('finds %s after every keystroke', (name) => {
    const prefixes = [...name].map((_, index) => name.slice(0, index + 1));

    expect(prefixes.filter((prefix) => !matchesSearch(name, prefix))).toEqual([]);
  });
});

describe('sortByName', () => {
  it('orders Cyrillic names alphabetically, whatever their case', () => {
    expect(sortNames(['Яков', 'анвар', 'Ёқуб', 'Борис'])).toEqual(['анвар', 'Борис', 'Ёқуб', 'Яков']);
  });

  it('orders numbers in names by value', () => {
    expect(sortNames(['Gravel 20', 'Gravel 5'])).toEqual(['Gravel 5', 'Gravel 20']);
  });

  it('does not reorder its argument', () => {
    const items = [{ name: 'B' }, { name: 'A' }];

    sortByName(items);

    expect(items).toEqual([{ name: 'B' }, { name: 'A' }]);
  });
});
