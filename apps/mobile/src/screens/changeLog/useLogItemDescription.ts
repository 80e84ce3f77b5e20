import { useTranslation } from 'react-i18next';

import { describeLogItem, type LogItem, type LogItemDescription } from '../../changeLog/describeLogItem';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';

export function useLogItemDescription(item: LogItem): LogItemDescription {
  const { t } = useTranslation();
  return describeLogItem(item, { t, formatters: useFormatters(), names: useRecordNames() });
}
