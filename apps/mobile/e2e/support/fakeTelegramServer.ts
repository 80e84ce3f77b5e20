import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** A local stand-in for the Bot API's `sendMessage`. */
export async function startFakeTelegramServer() {
  const deliveredMessages: { chatId: string; text: string }[] = [];
  const refusalsByChatId = new Map();

  const server = createServer(async (request, response) => {
    const { chat_id: chatId, text } = (await json(request)) as { chat_id: string; text: string };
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
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listDeliveredTexts: (chatId) =>
      deliveredMessages.filter((message) => message.chatId === chatId).map(({ text }) => text),
    refuseMessages: (chatId, pattern, description) => refusalsByChatId.set(chatId, { pattern, description }),
    acceptMessages: (chatId) => refusalsByChatId.delete(chatId),
    stop: () => server.close(),
  };
}
