import { useTranslation } from 'react-i18next';

import type { QueueItem } from '../../hooks/data/useQueue';
import { useEntrySummary, type EntrySummary } from '../entries/useEntrySummary';
import { ENTITY_ICONS } from './appearance';

/** Returns a function that describes a queued change as a list row. */
export function useChangeSummary(): (change: QueueItem) => EntrySummary {
  const { t } = useTranslation();
  const summarizeEntry = useEntrySummary();
  return (change) => {
    if (change.entity === 'entry') return summarizeEntry(change.record);
    const title = change.entity === 'loan' ? change.record.lender : change.record.name;
    return { ...ENTITY_ICONS[change.entity], title, subtitle: t(`terms.entities.${change.entity}`) };
  };
}
