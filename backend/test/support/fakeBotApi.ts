import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export const BOT_TOKEN = '123456:test-bot-token';
export const ACCEPTED = { ok: true, result: {} };

export function buildRefusal(errorCode, description, parameters?) {
  return { ok: false, error_code: errorCode, description, parameters };
}

/**
 * A local HTTP server in place of Telegram's Bot API. `getReply` receives the request's body and index, and
 * returns a Bot API response, a string to send as it is, or `undefined` never to answer.
 */
export async function startFakeBotApi(getReply = () => ACCEPTED) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    const reply = getReply(body, requests.length);
    requests.push({ method: request.method, url: request.url, body });
    if (reply === undefined) return;
    response
      .writeHead(reply.error_code ?? 200)
      .end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    dropConnections: () => server.on('connection', (socket) => socket.destroy()),
  };
}
