import { findEntriesByReference, searchEntries } from '../../src/database/queries/entrySearch';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

const SALE_ID = '3eba10c4-7d2e-4b6a-9c1f-0a5d8e7b6c43';

function arrangeSales(salesFields) {
  const api = createFakeApi();
  const references = { productId: api.addRecord('product').id, accountId: api.addRecord('account').id };
  for (const fields of salesFields) {
    api.addRecord('entry', {
      kind: 'sale',
      division: 'crusher',
      qty: 1,
      price: 100,
      ...references,
      ...fields,
    });
  }
  return api;
}

async function searchSales(salesFields, query) {
  const phone = await startSignedInPhone(arrangeSales(salesFields));
  return (await phone.read(searchEntries, query)).items;
}

async function explainQuery(database, runQuery, query) {
  const steps = [];
  const getAllAsync = async (source, parameters) => {
    steps.push(...(await database.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, parameters)));
    return [];
  };
  await runQuery({ getAllAsync }, query);
  return steps.map(({ detail }) => detail);
}

describe('searchEntries', () => {
  it.each(['417', '30a417kb', '30 A 417 KB', '417 КВ', '30а417кв'])(
    'finds a truck plate by "%s"',
    async (query) => {
      const entries = await searchSales(
        [{ vehiclePlate: '30 A 417 KB' }, { vehiclePlate: '01 654 TBA' }],
        query,
      );

      expect(entries).toMatchObject([{ vehiclePlate: '30 A 417 KB' }]);
    },
  );

  it('finds a plate that was entered in Cyrillic by its Latin letters', async () => {
    expect(await searchSales([{ vehiclePlate: '30 н 417 кв' }], '30H417KB')).toHaveLength(1);
  });

  it('finds a note by Cyrillic words that could also be a plate', async () => {
    expect(await searchSales([{ note: '2 tonna' }, { note: '2 qop' }], '2 тонна')).toMatchObject([
      { note: '2 tonna' },
    ]);
  });

  it('finds a Cyrillic note by all of the Latin words, in any order', async () => {
    const entries = await searchSales(
      [{ note: 'Мактаб учун, Ўктам ака' }, { note: 'Ўктам' }],
      'oktam maktab',
    );

    expect(entries).toMatchObject([{ note: 'Мактаб учун, Ўктам ака' }]);
  });

  it.each([
    ['5%', '5% off'],
    ['t_5', 'pit_5'],
  ])('reads "%s" as text, not as a pattern', async (query, expectedNote) => {
    const entries = await searchSales([{ note: '5% off' }, { note: 'pit_5' }, { note: 'pit 50' }], query);

    expect(entries).toMatchObject([{ note: expectedNote }]);
  });

  it('finds nothing for a query without words', async () => {
    expect(await searchSales([{ note: 'Bridge' }], " ' ")).toEqual([]);
  });

  it('leaves out deleted entries', async () => {
    const api = arrangeSales([{ id: SALE_ID, note: 'Bridge' }]);
    api.deleteRecord('entry', SALE_ID);
    const phone = await startSignedInPhone(api);

    expect((await phone.read(searchEntries, 'bridge')).items).toEqual([]);
  });

  it('returns every match once over its pages', async () => {
    const phone = await startSignedInPhone(arrangeSales(Array(60).fill({ note: 'Bridge' })));

    const firstPage = await phone.read(searchEntries, 'bridge');
    const secondPage = await phone.read(searchEntries, 'bridge', firstPage.nextCursor);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([60, 60]);
  });

  it('scans only the search index, without sorting', async () => {
    const phone = await startSignedInPhone(createFakeApi());

    expect(await phone.read(explainQuery, searchEntries, 'bridge')).toEqual([
      'SCAN entries USING INDEX entries_with_search_text',
    ]);
  });
});

describe('findEntriesByReference', () => {
  it('finds the one sale with the typed reference', async () => {
    const phone = await startSignedInPhone(
      arrangeSales([{ id: SALE_ID }, { id: SALE_ID.replace('c4-', 'c5-') }]),
    );

    expect(await phone.read(findEntriesByReference, '№ 3ева 10с4')).toMatchObject([{ id: SALE_ID }]);
  });

  it('finds a deleted sale', async () => {
    const api = arrangeSales([{ id: SALE_ID }]);
    api.deleteRecord('entry', SALE_ID);
    const phone = await startSignedInPhone(api);

    expect(await phone.read(findEntriesByReference, '3EBA-10C4')).toMatchObject([{ deleted: true }]);
  });

  it('looks the reference up in the index of ids', async () => {
    const phone = await startSignedInPhone(createFakeApi());

    expect(await phone.read(explainQuery, findEntriesByReference, '3EBA-10C4')).toEqual([
      expect.stringMatching(/^SEARCH entries USING INDEX .* \(id>\? AND id<\?\)$/),
    ]);
  });
});
