import { getPayTerms, groupBy, hasPayTerms, matchesSearch, type VisibleWorker } from '@toshdaftar/domain';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../basics/AppText';
import { Button, type ButtonProps } from '../basics/Button';
import { SearchInput } from '../forms/SearchInput';
import { Stack } from '../layout/Stack';
import { CheckRow } from '../lists/CheckRow';
import { RowGroup } from '../lists/RowGroup';
import { EmptyState, NoMatchState } from '../states/EmptyState';
import { EarningsContext } from './EarningsProvider';
import type { WorkerSelection } from './useWorkerSelection';

interface WorkerChecklistProps {
  selection: WorkerSelection;
  /** Called before the form of a new worker opens. */
  onCreateStart?: () => void;
}

function WorkerCheckRow({
  worker,
  selection,
}: {
  worker: VisibleWorker;
  selection: WorkerSelection;
}): ReactElement {
  const { t } = useTranslation();
  const isChecked = selection.selectedIds.includes(worker.id);
  const earningsText = isChecked ? use(EarningsContext)(worker) : undefined;
  const payBasisText = hasPayTerms(worker)
    ? t(`workerPicker.payBases.${getPayTerms(worker.rateHistory, selection.date).payBasis}`)
    : undefined;

  return (
    <CheckRow
      role="checkbox"
      icon="person-outline"
      tone={worker.divisionId ? 'info' : 'textSecondary'}
      title={worker.name}
      subtitle={earningsText ?? payBasisText}
      lineCount={3}
      isChecked={isChecked}
      onPress={() => selection.toggleWorker(worker.id)}
    />
  );
}

/** Every selectable worker by division, with search. Needs an `EarningsProvider` to show earnings. */
export function WorkerChecklist({ selection, onCreateStart }: WorkerChecklistProps): ReactElement {
  const { workers, creation } = selection;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = workers.filter(({ name }) => matchesSearch(name, query));

  const createWorker = (): void => {
    onCreateStart?.();
    creation?.onCreate(query.trim());
    setQuery('');
  };

  const creationButton: ButtonProps | undefined = creation && {
    variant: 'secondary',
    icon: 'add',
    label: creation.label,
    onPress: createWorker,
  };

  if (workers.length === 0) {
    return (
      <EmptyState
        icon="hammer-outline"
        title={t('workers.emptyTitle')}
        message={t(creation ? 'workerPicker.emptyMessage' : 'workerPicker.emptyMessageAskOwner')}
        action={creationButton}
      />
    );
  }
  return (
    <Stack>
      <SearchInput label={t('workers.search')} value={query} onChange={setQuery} />
      {matches.length === 0 && <NoMatchState onClear={() => setQuery('')} />}
      {[...groupBy(matches, ({ divisionId }) => divisionId)].map(([division, divisionWorkers]) => (
        <Stack key={division ?? 'none'} gap="sm">
          <AppText role="heading" variant="label">
            {t(division ? `terms.divisions.${division}` : 'terms.noDivision')}
          </AppText>
          <RowGroup>
            {divisionWorkers.map((worker) => (
              <WorkerCheckRow key={worker.id} worker={worker} selection={selection} />
            ))}
          </RowGroup>
        </Stack>
      ))}
      {creationButton && <Button {...creationButton} />}
    </Stack>
  );
}
