import { describe, expect } from 'vitest';

import { buildError, getFigures, getLogItems } from '../support/apiClient';
import { createBooks } from '../support/books';
import { it } from '../support/fixtures';
import { addBusiness } from '../support/testServer';

const KEY_HEADER = { 'Idempotency-Key': 'change-1' };

describe('a repeated create', () => {
  it('returns 200 and the current entry', async ({ owner, books }) => {
    const input = books.buildExpense();
    await owner.create('/entries', input);
    const editedEntry = await owner.update(`/entries/${input.id}`, { amount: 5 });

    expect(await owner.post('/entries', input)).toEqual({ status: 200, body: editedEntry });
  });

  it('counts once when the requests are parallel', async ({ owner, books }) => {
    const input = books.buildExpense({ amount: 200_000 });

    await Promise.all(Array.from({ length: 5 }, () => owner.create('/entries', input)));

    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 800_000 });
  });

  it('is logged once, whatever the case of its id', async ({ owner, books }) => {
    const input = books.buildExpense();

    await owner.create('/entries', input);
    await owner.create('/entries', { ...input, id: input.id.toUpperCase() });

    expect(await getLogItems(owner, { entity: 'entry' })).toHaveLength(1);
  });

  it('succeeds after the period was closed', async ({ owner, books }) => {
    const input = books.buildExpense();
    await owner.create('/entries', input);
    await owner.execute('/periods/quarry_2026-03/close');

    expect((await owner.post('/entries', input)).status).toBe(200);
  });

  it('does not restore a deleted entry', async ({ owner, books }) => {
    const input = books.buildExpense();
    await owner.create('/entries', input);
    await owner.remove(`/entries/${input.id}`);

    expect((await owner.create('/entries', input)).deleted).toBe(true);
  });

  it('shows a member who lost access only what they wrote', async ({ owner, foreman, books }) => {
    const input = books.buildExpense();
    const createdEntry = await foreman.create('/entries', input);
    await owner.update(`/staff/${foreman.member.uid}`, { permissions: {} });
    await owner.update(`/entries/${input.id}`, { note: 'Confidential' });

    expect(await foreman.post('/entries', input)).toEqual({ status: 200, body: createdEntry });
  });

  it('is refused for another member', async ({ owner, foreman, books }) => {
    const input = books.buildExpense();
    await owner.create('/entries', input);

    expect(await foreman.post('/entries', input)).toMatchObject(buildError(403, 'permission_denied'));
  });

  it('is a new entry in another business', async ({ server, owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    const otherOwner = await addBusiness(server);
    const otherBooks = await createBooks(otherOwner);

    expect((await otherOwner.post('/entries', otherBooks.buildExpense({ id }))).status).toBe(201);
  });
});

describe('a repeated Idempotency-Key', () => {
  it('does not overwrite a later edit', async ({ owner, foreman, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    await foreman.patch(`/entries/${id}`, { amount: 1 }, KEY_HEADER);
    const laterEntry = await owner.update(`/entries/${id}`, { amount: 2 });

    expect(await foreman.patch(`/entries/${id}`, { amount: 1 }, KEY_HEADER)).toEqual({
      status: 200,
      body: laterEntry,
    });
  });

  it('is applied if its first attempt was refused', async ({ owner, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    await owner.execute('/periods/quarry_2026-03/close');
    await owner.patch(`/entries/${id}`, { amount: 1 }, KEY_HEADER);
    await owner.execute('/periods/quarry_2026-03/reopen');

    expect((await owner.patch(`/entries/${id}`, { amount: 1 }, KEY_HEADER)).body.amount).toBe(1);
  });

  it('is applied if another member used it', async ({ owner, foreman, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    await owner.patch(`/entries/${id}`, { amount: 1 }, KEY_HEADER);

    expect((await foreman.patch(`/entries/${id}`, { amount: 2 }, KEY_HEADER)).body.amount).toBe(2);
  });

  it('confirms a delete after the grant was revoked', async ({ owner, foreman, books }) => {
    const { id } = await owner.create('/entries', books.buildExpense());
    await foreman.delete(`/entries/${id}`, KEY_HEADER);
    await owner.update(`/staff/${foreman.member.uid}`, { permissions: { quarry: { view: true } } });

    expect(await foreman.delete(`/entries/${id}`, KEY_HEADER)).toMatchObject({
      status: 200,
      body: { deleted: true },
    });
  });
});

describe('baseVersion', () => {
  it('lets a stale edit win and logs both versions as a conflict', async ({ owner, foreman, books }) => {
    const { id, version } = await owner.create('/entries', books.buildExpense());
    await owner.update(`/entries/${id}`, { amount: 1, baseVersion: version });

    await foreman.update(`/entries/${id}`, { amount: 2, baseVersion: version });

    const [lastItem] = await getLogItems(owner, { entityId: id });
    expect(lastItem).toMatchObject({ hasConflict: true, before: { amount: 1 }, after: { amount: 2 } });
  });

  it('logs no conflict when it is current', async ({ owner, books }) => {
    const { id, version } = await owner.create('/entries', books.buildExpense());

    await owner.update(`/entries/${id}`, { amount: 1, baseVersion: version });

    expect(await getLogItems(owner, { entityId: id, action: 'update' })).toMatchObject([
      { hasConflict: false },
    ]);
  });
});
