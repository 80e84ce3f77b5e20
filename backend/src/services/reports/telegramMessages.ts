import { assertGrant, assertOwner, type Business, type Language, type Member } from '@toshdaftar/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { getBusinessState } from '../../repositories/businesses';
import { deliverLines, type LineResult } from '../../telegram/delivery';
import { formatReportLines, formatTestMessage } from '../../telegram/messages';
import { runWrite } from '../writes/runWrite';
import { getMonthlyReport } from './monthlyReport';

const DEFAULT_LANGUAGE: Language = 'en';

export interface TelegramRequest {
  language?: Language;
  /** Zero-based. Defaults to every line. */
  lineIndexes?: number[];
}

/** Keeps a chat id that the owner has set since the messages were started. */
async function saveMigratedChatId(
  dependencies: Dependencies,
  member: Member,
  oldChatId: string,
  newChatId: string,
): Promise<void> {
  await runWrite(dependencies, member, async ({ business, saveRecord }) => {
    if (business.telegramChatId !== oldChatId) return;
    await saveRecord({
      entity: 'business',
      before: business,
      after: { ...business, telegramChatId: newChatId },
    });
  });
}

async function sendLines(
  dependencies: Dependencies,
  member: Member,
  { telegramChatId }: Business,
  lines: string[],
): Promise<LineResult[]> {
  const { telegramClient, clock, logger } = dependencies;
  if (!telegramClient)
    throw new ApiError('telegram_not_configured', 'TELEGRAM_BOT_TOKEN is not set on the server');
  if (!telegramChatId)
    throw new ApiError('telegram_not_configured', 'telegramChatId is not set', 'telegramChatId');

  const { results, chatId } = await deliverLines(telegramClient, clock, telegramChatId, lines);
  if (chatId !== telegramChatId) await saveMigratedChatId(dependencies, member, telegramChatId, chatId);

  const reasons = results.flatMap(({ reason }) => reason ?? []);
  logger.info(
    { businessId: member.businessId, uid: member.uid, lineCount: lines.length, reasons },
    'telegram.sent',
  );
  return results;
}

function getLine(lines: readonly string[], index: number): string {
  const line = lines[index];
  if (line === undefined) {
    throw new ApiError(
      'validation_failed',
      `lineIndexes has ${index}, but the report has ${lines.length} lines`,
      'lineIndexes',
    );
  }
  return line;
}

export async function sendMonthlyReport(
  dependencies: Dependencies,
  member: Member,
  month: string,
  { language = DEFAULT_LANGUAGE, lineIndexes }: TelegramRequest,
): Promise<LineResult[]> {
  assertGrant(member, 'enterprise', 'export');
  const { business } = await getBusinessState(dependencies.database, member.businessId);
  const report = await getMonthlyReport(dependencies.database, member, month);
  const lines = formatReportLines(business.name, report, language);
  return sendLines(
    dependencies,
    member,
    business,
    lineIndexes?.map((index) => getLine(lines, index)) ?? lines,
  );
}

export async function sendTestMessage(
  dependencies: Dependencies,
  member: Member,
  { language = DEFAULT_LANGUAGE }: Pick<TelegramRequest, 'language'>,
): Promise<Omit<LineResult, 'line'>> {
  assertOwner(member);
  const { business } = await getBusinessState(dependencies.database, member.businessId);
  const results = await sendLines(dependencies, member, business, [
    formatTestMessage(business.name, language),
  ]);
  const failure = results.find(({ ok }) => !ok);
  return failure ? { ok: false, reason: failure.reason } : { ok: true };
}
