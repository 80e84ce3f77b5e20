const CHAT_ID = /^(-?\d{1,16}|@[A-Za-z]\w{3,31})$/;

/** Only version A of Telegram Web shows the Bot API's id. Version K leaves out a supergroup's prefix. */
const WEB_ADDRESS = /^(?:https?:\/\/)?web\.telegram\.org\/a\/#(-?\d+)/;
const PRIVATE_MESSAGE_LINK = /^(?:https?:\/\/)?t\.me\/c\/(\d{1,12})\/\d/;
const PUBLIC_MESSAGE_LINK = /^(?:https?:\/\/)?t\.me\/(\w+)\/\d/;

/** The Bot API's id of a supergroup or channel is this minus the id in its message links. */
const SUPERGROUP_ID_OFFSET = -1_000_000_000_000;

export function isTelegramChatId(text: string): boolean {
  return CHAT_ID.test(text);
}

/** Reads a typed chat id, a link to a message of the chat, or the chat's address in Telegram Web. */
export function normalizeTelegramChatId(text: string): string {
  const compactText = text.replace(/\s/g, '');
  const supergroupId = PRIVATE_MESSAGE_LINK.exec(compactText)?.[1];
  if (supergroupId) return String(SUPERGROUP_ID_OFFSET - Number(supergroupId));
  const username = PUBLIC_MESSAGE_LINK.exec(compactText)?.[1];
  if (username) return `@${username}`;
  return WEB_ADDRESS.exec(compactText)?.[1] ?? compactText.replace(/^[−–—]/, '-');
}
