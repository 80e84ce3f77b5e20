import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getMonth } from '@toshdaftar/domain';
import { useRef, useState } from 'react';

import { useLanguage } from '../useLanguage';
import { useApi, type ApiSchemas } from './useApi';
import { useQueue, type QueueItem } from './useQueue';
import { useSyncNow } from './useRefresh';
import { useSession } from './useSession';
import { useUpdateBusiness } from './useUpdateBusiness';

export type TelegramLine = ApiSchemas['TelegramLineResult'];

type LineId = TelegramLine['lineId'];

export interface ReportDelivery {
  /** The latest result of each line. Empty until the report has been sent. */
  lines: TelegramLine[];
  isSending: boolean;
  /** Why the latest request failed as a whole. */
  error: Error | null;
  sendAllLines: () => void;
  resendRejectedLines: () => void;
}

/** Saves `chatId` if it is new, because the server sends to the saved one, and then sends the test message. */
export function useTelegramTest(): UseMutationResult<ApiSchemas['TelegramResult'], Error, string | null> {
  const api = useApi();
  const language = useLanguage();
  const syncNow = useSyncNow();
  const { business } = useSession();
  const updateBusiness = useUpdateBusiness();
  return useMutation({
    mutationFn: async (chatId) => {
      if (chatId !== business.telegramChatId) await updateBusiness.mutateAsync({ telegramChatId: chatId });
      return api.sendTelegramTest({ language });
    },
    // The server replaces the chat id of a group that has become a supergroup.
    onSuccess: syncNow,
  });
}

/** A rejected line without a new result is no longer in the report, and is dropped. */
function mergeResentLines(lines: TelegramLine[], resentLines: TelegramLine[]): TelegramLine[] {
  return lines.flatMap((line) =>
    line.ok ? line : resentLines.filter(({ lineId }) => lineId === line.lineId),
  );
}

/** Has the server send the report of `month`, and keeps the result of each line. */
export function useReportDelivery(month: string): ReportDelivery {
  const api = useApi();
  const language = useLanguage();
  const [lines, setLines] = useState<TelegramLine[]>([]);
  // A ref, because a second tap can arrive before React has disabled the button.
  const isBusy = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (lineIds: LineId[] | undefined) => api.sendMonthlyReport(month, { language, lineIds }),
    onSuccess: (results, lineIds) =>
      setLines((previousLines) => (lineIds ? mergeResentLines(previousLines, results) : results)),
    onSettled: () => {
      isBusy.current = false;
    },
  });

  const sendLines = (lineIds?: LineId[]): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    mutate(lineIds);
  };

  return {
    lines,
    error,
    isSending: isPending,
    sendAllLines: () => {
      setLines([]);
      sendLines();
    },
    resendRejectedLines: () => sendLines(lines.filter(({ ok }) => !ok).map(({ lineId }) => lineId)),
  };
}

/** An entry of an earlier month counts too, because it moves the opening balance. */
function canChangeReport(change: QueueItem, month: string): boolean {
  if (change.entity !== 'entry') return change.entity === 'worker' || change.entity === 'account';
  const { record, previousDate = record.date } = change;
  return getMonth(record.date) <= month || getMonth(previousDate) <= month;
}

/** Returns how many records have an unsent change that the server's report of `month` would lack. */
export function useUnreportedCount(month: string): number {
  const changes = useQueue().items.filter((change) => canChangeReport(change, month));
  return new Set(changes.map(({ record }) => record.id)).size;
}
