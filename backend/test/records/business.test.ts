import { describe, expect } from 'vitest';

import { buildError } from '../support/apiClient';
import { it } from '../support/fixtures';
import { addOwner } from '../support/testServer';

describe('the business', () => {
  it('has no divisions before setup', async ({ server }) => {
    const owner = await addOwner(server);

    expect(await owner.read('/business')).toMatchObject({
      divisions: [],
      currency: 'UZS',
      timeZone: 'Asia/Tashkent',
      ownerUid: owner.member.uid,
    });
  });

  it('stores its settings', async ({ owner }) => {
    const settings = {
      name: 'Oqtosh',
      currency: 'USD',
      divisions: ['crusher'],
      timeZone: 'Asia/Samarkand',
      telegramChatId: '-1001234567890',
      defaultRates: { daily: 12.5, trip: null },
      onboardingDismissed: true,
    };

    await owner.update('/business', settings);

    expect(await owner.read('/business')).toMatchObject(settings);
  });

  it('keeps its currency once it has an entry', async ({ owner, books }) => {
    await owner.create('/entries', books.buildExpense());

    expect(await owner.patch('/business', { currency: 'USD' })).toMatchObject(
      buildError(400, 'validation_failed', 'currency'),
    );
  });

  it('refuses an unknown time zone', async ({ owner }) => {
    expect(await owner.patch('/business', { timeZone: 'Asia/Nowhere' })).toMatchObject(
      buildError(400, 'validation_failed', 'timeZone'),
    );
  });

  it('takes no new entries in a disabled quarry', async ({ owner, books }) => {
    await owner.update('/business', { divisions: ['crusher'] });

    expect(await owner.post('/entries', books.buildExpense())).toMatchObject(
      buildError(400, 'validation_failed', 'division'),
    );
  });

  it('takes enterprise entries while Enterprise is disabled', async ({ owner, books }) => {
    await owner.update('/business', { divisions: ['crusher'] });

    expect((await owner.post('/entries', books.buildExpense({ division: 'enterprise' }))).status).toBe(201);
  });
});
