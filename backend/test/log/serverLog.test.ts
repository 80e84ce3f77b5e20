import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';

describe('the server log', () => {
  it('has an event with the actor and the ids for each write', async ({ server, owner, books }) => {
    const { id, businessId } = await owner.create('/entries', books.buildExpense());

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ msg: 'entry.created', businessId, uid: owner.member.uid, entityId: id }),
    );
  });

  it('has no token', async ({ server, owner }) => {
    await owner.read('/business');

    expect(server.logLines.join('')).not.toContain(owner.token);
  });

  it('has no password, even from a body that is not JSON', async ({ server, anonymous, owner }) => {
    const truncatedBody = JSON.stringify(owner.credentials).slice(0, -1);

    await anonymous.post('/auth/login', truncatedBody, { 'Content-Type': 'application/json' });

    expect(server.logLines.join('')).not.toContain(owner.credentials.password);
  });
});
