import { MASTER_ENTITIES, type DateRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller } from '../../components/basics/Chip';
import type { LogFilter } from '../../hooks/data/useLogItems';
import { useMembers } from '../../hooks/data/useMembers';
import { ChoiceFilterChip } from './ChoiceFilterChip';
import { DateFilterChip } from './DateFilterChip';

const LOG_ENTITIES = ['entry', ...MASTER_ENTITIES, 'member', 'period', 'business'] as const;
const LOG_ACTIONS = ['create', 'update', 'delete'] as const;

export interface LogFilterChoices extends Pick<LogFilter, 'uid' | 'entity' | 'action'> {
  dates?: DateRange;
}

interface LogFiltersProps {
  choices: LogFilterChoices;
  onChange: (choices: LogFilterChoices) => void;
}

export function LogFilters({ choices, onChange }: LogFiltersProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  return (
    <ChipScroller>
      <ChoiceFilterChip
        label={t('changeLog.filters.person')}
        options={members.map(({ uid, name }) => ({ value: uid, label: name }))}
        value={choices.uid}
        onChange={(uid) => onChange({ ...choices, uid })}
      />
      <ChoiceFilterChip
        label={t('changeLog.filters.entity')}
        options={LOG_ENTITIES.map((value) => ({ value, label: t(`terms.entities.${value}`) }))}
        value={choices.entity}
        onChange={(entity) => onChange({ ...choices, entity })}
      />
      <ChoiceFilterChip
        label={t('changeLog.filters.action')}
        options={LOG_ACTIONS.map((value) => ({ value, label: t(`changeLog.actions.${value}`) }))}
        value={choices.action}
        onChange={(action) => onChange({ ...choices, action })}
      />
      <DateFilterChip value={choices.dates} onChange={(dates) => onChange({ ...choices, dates })} />
    </ChipScroller>
  );
}
