import { createI18n } from '../../src/i18n/createI18n';
import { describeRefusal } from '../../src/screens/telegram/refusalReasons';

const { t } = createI18n('en');

describe('describeRefusal', () => {
  it.each([
    ['unreachable', 'Telegram is unreachable'],
    ['Bad Request: chat not found', 'Chat not found'],
    ['Forbidden: bot was blocked by the user', 'The bot is blocked'],
    ['Forbidden: bot was kicked from the group chat', 'The bot is not in the chat'],
    ['Bad Request: not enough rights to send text messages to the chat', 'The bot may not post'],
    ['Unauthorized', 'The bot’s token is not valid'],
    ['Too Many Requests: retry after 50', 'Too many messages'],
    ['Bad Request: message is too long', 'The message is too long'],
  ])('explains "%s"', (reason, expectedCause) => {
    expect(describeRefusal(reason, t).cause).toBe(expectedCause);
  });

  it('quotes a description that it does not know', () => {
    expect(describeRefusal('Bad Request: topic closed', t).advice).toBe(
      'Telegram answered: “Bad Request: topic closed”',
    );
  });
});
