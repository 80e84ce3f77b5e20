import { createPageReader } from '../../src/sync/pageReader';

/** The server has three pages, after the cursors 0, 10 and 20. */
function createReader({ failingCursor } = {}) {
  const requestedCursors = [];
  async function getSyncPage(cursor) {
    requestedCursors.push(cursor);
    if (cursor === failingCursor) throw new Error(`page ${cursor} failed`);
    return { cursor: cursor + 10, hasMore: cursor < 20 };
  }
  return { readPage: createPageReader({ getSyncPage }), requestedCursors };
}

it('requests the next page before it is asked for', async () => {
  const { readPage, requestedCursors } = createReader();

  await readPage(0);

  expect(requestedCursors).toEqual([0, 10]);
});

it('requests each page once, and none after the last', async () => {
  const { readPage, requestedCursors } = createReader();

  for (const cursor of [0, 10, 20]) await readPage(cursor);

  expect(requestedCursors).toEqual([0, 10, 20]);
});

it('discards the page that it read ahead when the pull starts again', async () => {
  const { readPage } = createReader();
  await readPage(10);

  expect(await readPage(0)).toEqual({ cursor: 10, hasMore: true });
});

it('fails only when the failed page is asked for', async () => {
  const { readPage } = createReader({ failingCursor: 10 });
  await readPage(0);

  await expect(readPage(10)).rejects.toThrow('page 10 failed');
});
