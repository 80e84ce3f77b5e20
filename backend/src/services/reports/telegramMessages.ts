import { assertGrant, assertOwner, type Business, type Language, type Member } from '@toshdaftar/domain';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { getBusinessState } from '../../repositories/businesses';
import { deliverLines, type Message, type Outcome } from '../../telegram/delivery';
import {
  formatReportLines,
  formatTestMessage,
  type ReportLine,
  type ReportLineId,
} from '../../telegram/messages';
import { runWrite } from '../writes/runWrite';
import { getMonthlyReport } from './monthlyReport';

const DEFAULT_LANGUAGE: Language = 'en';

export interface TelegramRequest {
  language?: Language;
  /** An id that the report no longer has is skipped. */
  lineIds?: ReportLineId[];
  /** Zero-based, in the report as it is now. */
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

async function sendLines<Line extends Message>(
  dependencies: Dependencies,
  member: Member,
  { telegramChatId }: Business,
  lines: Line[],
): Promise<(Line & Outcome)[]> {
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

function getLine(lines: readonly ReportLine[], index: number): ReportLine {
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

/** Returns every line unless the request names some. */
function selectLines(lines: ReportLine[], { lineIds, lineIndexes }: TelegramRequest): ReportLine[] {
  if (lineIds && lineIndexes)
    throw new ApiError('validation_failed', 'lineIds and lineIndexes cannot both be set', 'lineIndexes');
  if (lineIds) return lines.filter(({ lineId }) => lineIds.includes(lineId));
  return lineIndexes?.map((index) => getLine(lines, index)) ?? lines;
}

export async function sendMonthlyReport(
  dependencies: Dependencies,
  member: Member,
  month: string,
  request: TelegramRequest,
): Promise<(ReportLine & Outcome)[]> {
  assertGrant(member, 'enterprise', 'export');
  const { business } = await getBusinessState(dependencies.database, member.businessId);
  const report = await getMonthlyReport(dependencies.database, member, month);
  const lines = formatReportLines(business.name, report, request.language ?? DEFAULT_LANGUAGE);
  return sendLines(dependencies, member, business, selectLines(lines, request));
}

export async function sendTestMessage(
  dependencies: Dependencies,
  member: Member,
  { language = DEFAULT_LANGUAGE }: Pick<TelegramRequest, 'language'>,
): Promise<Outcome> {
  assertOwner(member);
  const { business } = await getBusinessState(dependencies.database, member.businessId);
  const results = await sendLines(dependencies, member, business, [
    { line: formatTestMessage(business.name, language) },
  ]);
  const failure = results.find(({ ok }) => !ok);
  return failure ? { ok: false, reason: failure.reason } : { ok: true };
}
