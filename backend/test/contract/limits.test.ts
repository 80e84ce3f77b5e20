import { randomUUID } from 'node:crypto';

import supertest from 'supertest';
import { describe, expect } from 'vitest';

import { addStaff, buildError, generateCredentials, getFigures } from '../support/apiClient';
import { it } from '../support/fixtures';
import { addBusiness } from '../support/testServer';

const LIMIT_EXCEEDED = buildError(409, 'limit_exceeded');

describe('an input limit', () => {
  it('refuses a body over 100 kB', async ({ owner, books }) => {
    expect(await owner.post('/entries', books.buildExpense({ note: 'x'.repeat(102_400) }))).toMatchObject(
      buildError(413, 'payload_too_large'),
    );
  });

  it.for([
    ['name_too_long', 'x'.repeat(121)],
    ['required', '   '],
    ['invalid_characters', 'a\0b'],
    ['invalid_characters', 'a\ud800b'],
  ])('refuses a name with reason %s', async ([reason, name], { owner }) => {
    expect(await owner.post('/customers', { id: randomUUID(), name })).toMatchObject({
      status: 400,
      body: { field: 'name', reason },
    });
  });

  it.for([
    ['note', 'note_too_long', 'x'.repeat(1_001)],
    ['qty', 'quantity_too_large', 10_000_001],
    ['qty', 'too_many_quantity_decimals', 1.0001],
    ['trips', 'trip_count_too_large', 10_001],
    ['date', 'date_too_early', '1999-12-31'],
    ['workerIds', 'too_many_workers', Array.from({ length: 201 }, () => randomUUID())],
    ['workerIds', 'duplicate_items', Array(2).fill(randomUUID())],
  ])("refuses a sale's %s with reason %s", async ([field, reason, value], { owner, books }) => {
    expect(await owner.post('/entries', books.buildSale({ [field]: value }))).toMatchObject({
      status: 400,
      body: { field, reason },
    });
  });

  it.for([0, -1, 0.001, 1e12 + 0.01, '100'])('refuses the amount %j', async (amount, { owner, books }) => {
    expect(await owner.post('/entries', books.buildExpense({ amount }))).toMatchObject(
      buildError(400, 'validation_failed', 'amount'),
    );
  });

  it('refuses a date that is not in the calendar', async ({ owner, books }) => {
    expect(await owner.post('/entries', books.buildExpense({ date: '2026-02-31' }))).toMatchObject(
      buildError(400, 'validation_failed', 'date'),
    );
  });

  it.for([
    ['password_too_short', '1234567'],
    ['password_too_long', 'я'.repeat(37)],
  ])('refuses a password with reason %s', async ([reason, password], { owner }) => {
    expect(await owner.post('/staff', { ...generateCredentials(), name: 'Staff', password })).toMatchObject({
      status: 400,
      body: { field: 'password', reason },
    });
  });

  it("refuses a reopening's reason over 1,000 characters", async ({ owner }) => {
    const response = await owner.post('/periods/quarry_2026-03/reopen', { reason: 'x'.repeat(1_001) });

    expect(response).toMatchObject(buildError(400, 'validation_failed', 'reason'));
  });

  it('accepts an entry at every limit at once', async ({ owner, books }) => {
    const workers = [];
    for (let index = 0; index < 200; index += 1) {
      workers.push(await owner.create('/workers', { name: 'Loader', payBasis: 'tonne', rate: 2 }));
    }
    const workerIds = workers.map(({ id }) => id);

    await owner.create(
      '/entries',
      books.buildExtraction({
        workerIds,
        qty: 1e7,
        bagKg: 0.001,
        trips: 1e4,
        date: '2000-01-01',
        note: '🪨'.repeat(1_000),
      }),
    );

    expect((await owner.read('/reports/2000-01')).totals.wages).toBe(20_000_000);
  });
});

describe('the balance limit', () => {
  async function createPayments(owner, books, amounts) {
    for (const amount of amounts) await owner.create('/entries', books.buildPayment({ amount }));
  }

  it('keeps a balance just below it exact', async ({ owner, books }) => {
    await createPayments(owner, books, Array(9).fill(999_999_999_999.99));

    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 9_000_000_999_999.91 });
  });

  it('refuses an entry that takes a balance past 10¹³', async ({ owner, books }) => {
    await createPayments(owner, books, Array(9).fill(1e12));

    expect(await owner.post('/entries', books.buildPayment({ amount: 1e12 }))).toMatchObject(LIMIT_EXCEEDED);
  });

  it('does not reveal the balance to a member who may not see it', async ({ owner, foreman, books }) => {
    await createPayments(owner, books, Array(9).fill(1e12));

    const { body } = await foreman.post('/entries', books.buildPayment({ amount: 1e12 }));

    expect(body.message).toBe(`balance of ${books.cash.id} would be outside ±10000000000000`);
  });

  it('refuses an opening figure that takes a balance past 10¹³', async ({ owner, books }) => {
    await createPayments(owner, books, [...Array(9).fill(1e12), 1]);

    expect(await owner.patch(`/accounts/${books.cash.id}`, { openingBalance: 1e12 })).toMatchObject(
      LIMIT_EXCEEDED,
    );
  });

  it('refuses wages that would overflow a stored total', async ({ owner, books }) => {
    const { id } = await owner.create('/workers', { name: 'Loader', payBasis: 'tonne', rate: 1e12 });

    expect(await owner.post('/entries', books.buildExtraction({ qty: 1e7, workerIds: [id] }))).toMatchObject(
      LIMIT_EXCEEDED,
    );
  });
});

describe('the request limit', () => {
  it('applies to each member separately', async ({ startServer }) => {
    const owner = await addBusiness(await startServer({ config: { rateLimitPerMinute: 3 } }));
    const staff = await addStaff(owner, {});
    for (let index = 0; index < 3; index += 1) await staff.read('/business');

    expect(await staff.get('/business')).toMatchObject(buildError(429, 'rate_limited'));
    expect((await owner.get('/business')).status).toBe(200);
  });
});

describe('HTTP', () => {
  it.for([
    ['get', '/unknown'],
    ['put', '/customers'],
  ])('answers %s %s with a coded 404', async ([method, path], { owner }) => {
    expect(await owner.send(method, path)).toMatchObject(buildError(404, 'not_found'));
  });

  it.for([
    ['https://app.example', 'https://app.example'],
    ['https://other.example', undefined],
  ])(
    'answers a preflight from %s with the allowed origin %s',
    async ([origin, expectedOrigin], { startServer }) => {
      const server = await startServer({ config: { corsOrigins: ['https://app.example'] } });

      const { headers } = await supertest(server.url).options('/entries').set('Origin', origin);

      expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
    },
  );

  it('forbids caching of responses', async ({ server }) => {
    expect((await supertest(server.url).get('/health')).headers['cache-control']).toBe('no-store');
  });
});
