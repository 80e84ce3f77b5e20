import { describe, expect } from 'vitest';

import { createTelegramClient } from '../../src/telegram/client';
import { buildError } from '../support/apiClient';
import { ACCEPTED, BOT_TOKEN, buildRefusal, startFakeBotApi } from '../support/fakeBotApi';
import { it as baseIt } from '../support/fixtures';
import { addBusiness } from '../support/testServer';

const REPORT_PATH = '/reports/2026-03/telegram';
const LINE_COUNT = 8;

const it = baseIt.extend({
  /** Starts a server whose real Telegram client talks to a local Bot API. */
  connectBot: async ({ startServer }, use) =>
    use(async (getReply?) => {
      const botApi = await startFakeBotApi(getReply);
      const server = await startServer({ telegramClient: createTelegramClient(botApi.url, BOT_TOKEN) });
      const owner = await addBusiness(server);
      await owner.update('/business', { telegramChatId: '-42' });
      return { botApi, server, owner };
    }),
});

const getOutcomes = (results) => results.map(({ ok, reason }) => (ok ? 'sent' : reason));
const listSentTitles = (botApi) => botApi.requests.map(({ body }) => body.text.split('\n')[0]);
const buildRateLimit = (seconds) => buildRefusal(429, 'Too Many Requests', { retry_after: seconds });
const replyWithMigration = ({ chat_id: chatId }) =>
  chatId === '-42'
    ? buildRefusal(400, 'Bad Request: group chat was upgraded', { migrate_to_chat_id: -1009876543210 })
    : ACCEPTED;

async function addEntryOfDisabledCrusher(owner, date) {
  const account = await owner.create('/accounts', { name: 'Cash', type: 'cash' });
  const fields = { kind: 'expense', division: 'crusher', accountId: account.id, amount: 100, date };
  const entry = await owner.create('/entries', fields);
  await owner.update('/business', { divisions: ['quarry', 'enterprise'] });
  return entry;
}

describe('the Telegram client', () => {
  const MESSAGE = { chatId: '-42', text: '*Oq_tosh* <b>', timeoutMs: 60_000 };
  const UNREACHABLE = { ok: false, reason: 'unreachable' };

  it('posts plain text to sendMessage', async () => {
    const botApi = await startFakeBotApi();

    await createTelegramClient(botApi.url, BOT_TOKEN).sendMessage(MESSAGE);

    expect(botApi.requests).toEqual([
      {
        method: 'POST',
        url: `/bot${BOT_TOKEN}/sendMessage`,
        body: { chat_id: '-42', text: '*Oq_tosh* <b>' },
      },
    ]);
  });

  it('reports a server that never answers as unreachable', async () => {
    const botApi = await startFakeBotApi(() => undefined);

    expect(
      await createTelegramClient(botApi.url, BOT_TOKEN).sendMessage({ ...MESSAGE, timeoutMs: 50 }),
    ).toEqual(UNREACHABLE);
  });

  it.for(['<html>Blocked</html>', 'null', '{}'])('reports the body %s as unreachable', async (body) => {
    const botApi = await startFakeBotApi(() => body);

    expect(await createTelegramClient(botApi.url, BOT_TOKEN).sendMessage(MESSAGE)).toEqual(UNREACHABLE);
  });
});

describe('POST /reports/:month/telegram', () => {
  it('sends each line as one message, in order', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();

    const results = await owner.execute(REPORT_PATH);

    expect(results).toHaveLength(LINE_COUNT);
    expect(results).toMatchObject(botApi.requests.map(({ body }) => ({ line: body.text, ok: true })));
  });

  it('marks a refused line and still sends the others', async ({ connectBot }) => {
    const { owner } = await connectBot((_, index) =>
      index === 1 ? buildRefusal(400, 'Bad Request: refused') : ACCEPTED,
    );

    expect(getOutcomes(await owner.execute(REPORT_PATH))).toEqual([
      'sent',
      'Bad Request: refused',
      ...Array(6).fill('sent'),
    ]);
  });

  it('marks every line when Telegram is unreachable', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();
    botApi.dropConnections();

    expect(getOutcomes(await owner.execute(REPORT_PATH))).toEqual(Array(LINE_COUNT).fill('unreachable'));
  });

  it('sends only the lines of lineIndexes', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();

    await owner.execute(REPORT_PATH, { lineIndexes: [1, 5] });

    expect(listSentTitles(botApi)).toEqual(['Quarry', 'Cash flow']);
  });

  it('gives each line its id', async ({ connectBot }) => {
    const { owner } = await connectBot();

    const results = await owner.execute(REPORT_PATH);

    expect(results.map(({ lineId }) => lineId)).toEqual([
      'heading',
      'quarry',
      'crusher',
      'enterprise',
      'total',
      'cash_flow',
      'sales',
      'expenses',
    ]);
  });

  it('resends the same line after a disabled division has lost its only entry', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();
    const entry = await addEntryOfDisabledCrusher(owner, '2026-03-10');
    const { lineId } = (await owner.execute(REPORT_PATH)).find(({ line }) => line.startsWith('Total'));

    await owner.remove(`/entries/${entry.id}`);
    await owner.execute(REPORT_PATH, { lineIds: [lineId] });

    expect(listSentTitles(botApi).slice(LINE_COUNT)).toEqual(['Total']);
  });

  it('resends the same line after a disabled division has gained its only entry', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();
    const entry = await addEntryOfDisabledCrusher(owner, '2026-02-10');
    const { lineId } = (await owner.execute(REPORT_PATH)).find(({ line }) => line.startsWith('Total'));

    await owner.update(`/entries/${entry.id}`, { date: '2026-03-10' });
    await owner.execute(REPORT_PATH, { lineIds: [lineId] });

    expect(listSentTitles(botApi).slice(LINE_COUNT - 1)).toEqual(['Total']);
  });

  it('skips a line id that the report no longer has', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot();
    await owner.update('/business', { divisions: ['quarry', 'enterprise'] });

    await owner.execute(REPORT_PATH, { lineIds: ['crusher', 'sales'] });

    expect(listSentTitles(botApi)).toEqual(['Sales by product']);
  });

  it('refuses lineIds together with lineIndexes', async ({ owner }) => {
    expect(await owner.post(REPORT_PATH, { lineIds: ['total'], lineIndexes: [0] })).toMatchObject(
      buildError(400, 'validation_failed', 'lineIndexes'),
    );
  });

  it('refuses a line index that the report does not have', async ({ owner }) => {
    expect(await owner.post(REPORT_PATH, { lineIndexes: [LINE_COUNT] })).toMatchObject(
      buildError(400, 'validation_failed', 'lineIndexes'),
    );
  });

  it('waits out a 429 and sends the line again', async ({ connectBot }) => {
    const { server, owner } = await connectBot((_, index) => (index === 2 ? buildRateLimit(7) : ACCEPTED));

    const results = await owner.execute(REPORT_PATH);

    expect(getOutcomes(results)).toEqual(Array(LINE_COUNT).fill('sent'));
    expect(server.clock.now().toISOString()).toBe('2026-04-15T07:00:07.000Z');
  });

  it('stops sending when a 429 outlasts the 45 s deadline', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot((_, index) => (index === 0 ? ACCEPTED : buildRateLimit(30)));

    const results = await owner.execute(REPORT_PATH);

    expect(getOutcomes(results)).toEqual(['sent', ...Array(7).fill('Too Many Requests')]);
    expect(botApi.requests).toHaveLength(3);
  });

  it('follows a group that became a supergroup', async ({ connectBot }) => {
    const { botApi, owner } = await connectBot(replyWithMigration);

    await owner.execute(REPORT_PATH);

    expect(botApi.requests.map(({ body }) => body.chat_id)).toEqual([
      '-42',
      ...Array(LINE_COUNT).fill('-1009876543210'),
    ]);
  });

  it("stores the supergroup's chat id", async ({ connectBot }) => {
    const { owner } = await connectBot(replyWithMigration);

    await owner.execute(REPORT_PATH);

    expect((await owner.read('/business')).telegramChatId).toBe('-1009876543210');
  });

  it('keeps the bot token out of the response and the log', async ({ connectBot }) => {
    const { server, owner } = await connectBot(() =>
      buildRefusal(404, `No route /bot${BOT_TOKEN}/sendMessage`),
    );

    const results = await owner.execute(REPORT_PATH);

    expect(results[0].reason).toBe('No route /bot[token]/sendMessage');
    expect(server.logLines.join('')).not.toContain(BOT_TOKEN);
  });

  it.for([
    ['uz', /^Test Quarry\nOylik hisobot: mart.* 2026/i],
    ['ru', /^Test Quarry\nОтчёт за месяц: март 2026/],
  ])('writes in the language %s', async ([language, expectedHeading], { owner }) => {
    await owner.update('/business', { telegramChatId: '42' });

    const [heading] = await owner.execute(REPORT_PATH, { language });

    expect(heading.line).toMatch(expectedHeading);
  });

  it('keeps a report with many long product names within 4,096 characters a line', async ({
    owner,
    books,
  }) => {
    await owner.update('/business', { telegramChatId: '42' });
    for (let index = 0; index < 18; index += 1) {
      const product = await owner.create('/products', { name: '🪨'.repeat(120), unit: 't' });
      await owner.create('/entries', books.buildSale({ productId: product.id, qty: 1, price: 10 }));
    }

    const [{ line }] = await owner.execute(REPORT_PATH, { lineIndexes: [6] });

    expect(line.length).toBeLessThanOrEqual(4096);
    expect(line).toMatch(/Other products: 80\sUZS$/);
  });
});

describe('POST /telegram/test', () => {
  it('reports a delivered message', async ({ connectBot }) => {
    const { owner } = await connectBot();

    expect(await owner.post('/telegram/test')).toEqual({ status: 200, body: { ok: true } });
  });

  it("reports Telegram's reason for a refusal", async ({ connectBot }) => {
    const { owner } = await connectBot(() => buildRefusal(400, 'Bad Request: chat not found'));

    expect(await owner.execute('/telegram/test')).toEqual({
      ok: false,
      reason: 'Bad Request: chat not found',
    });
  });

  it('names a missing chat id', async ({ owner }) => {
    expect(await owner.post('/telegram/test')).toMatchObject(
      buildError(409, 'telegram_not_configured', 'telegramChatId'),
    );
  });

  it('names a missing bot token', async ({ startServer }) => {
    const owner = await addBusiness(await startServer({ telegramClient: null }));

    expect((await owner.post('/telegram/test')).body).toEqual({
      code: 'telegram_not_configured',
      message: 'TELEGRAM_BOT_TOKEN is not set on the server',
    });
  });
});
