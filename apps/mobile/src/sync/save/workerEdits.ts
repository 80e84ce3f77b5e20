import type { QueueItem } from '../queue/queuedChange';
import { pickFields } from '../requestBodies';

export const PAY_TERM_FIELDS = ['payBasis', 'rate'];

interface WorkerEditOptions {
  typedDate: string | undefined;
  today: string;
  /** The worker's rejected and waiting changes, in sequence order. */
  replacedItems: readonly QueueItem[];
}

/** New terms replace all terms from their date on. The terms of a create have no date and always stay. */
function isSuperseded({ effectiveFrom }: QueueItem, laterItems: readonly QueueItem[]): boolean {
  if (!effectiveFrom) return false;
  return laterItems.some((laterItem) => laterItem.effectiveFrom && laterItem.effectiveFrom <= effectiveFrom);
}

/**
 * Returns the edits to queue for `changes`, oldest first. A request carries one set of pay terms, so a fix
 * corrects the latest terms of `replacedItems` and repeats each earlier one with its own `effectiveFrom`.
 */
export function listWorkerEdits(
  changes: object,
  { typedDate, today, replacedItems }: WorkerEditOptions,
): object[] {
  const payTermItems = replacedItems.filter((item) => item.action === 'create' || item.effectiveFrom);
  const earlierEdits = payTermItems
    .slice(0, -1)
    .filter((item, index) => !isSuperseded(item, payTermItems.slice(index + 1)))
    .map(({ record, effectiveFrom }) => ({
      ...changes,
      ...pickFields(record, PAY_TERM_FIELDS),
      effectiveFrom,
    }));
  const latestDate = typedDate || payTermItems.at(-1)?.effectiveFrom || today;
  return [...earlierEdits, { ...changes, effectiveFrom: latestDate }];
}
