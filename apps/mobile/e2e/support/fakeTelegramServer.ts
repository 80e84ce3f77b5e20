import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A local stand-in for the Bot API's `sendMessage`. */
export async function startFakeTelegramServer() {
  const deliveredMessages = [];
  const refusalsByChatId = new Map();

  const server = createServer(async (request, response) => {
    const { chat_id: chatId, text } = await json(request);
    const refusal = refusalsByChatId.get(chatId);
    if (refusal?.pattern.test(text)) {
      response.statusCode = 400;
      response.end(JSON.stringify({ ok: false, error_code: 400, description: refusal.description }));
      return;
    }
    deliveredMessages.push({ chatId, text });
    response.end(JSON.stringify({ ok: true, result: { message_id: deliveredMessages.length } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    listDeliveredTexts: (chatId) =>
      deliveredMessages.filter((message) => message.chatId === chatId).map(({ text }) => text),
    refuseMessages: (chatId, pattern, description) => refusalsByChatId.set(chatId, { pattern, description }),
    acceptMessages: (chatId) => refusalsByChatId.delete(chatId),
    stop: () => server.close(),
  };
}
