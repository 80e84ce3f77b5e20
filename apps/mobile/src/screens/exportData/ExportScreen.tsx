import { getMonth, getMonthToDateRange } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { Field } from '../../components/forms/Field';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import {
  DEFAULT_DATASET,
  listExportableDatasets,
  restrictToGrants,
  type Dataset,
  type ExportSelection,
} from '../../csv/datasets';
import { CSV_FORMATS } from '../../csv/encodeCsv';
import { useCsvExport } from '../../hooks/data/useCsvExport';
import { usePreferences } from '../../hooks/data/usePreferences';
import { useSession } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useToday } from '../../hooks/data/useToday';
import type { ScreenProps } from '../../navigation/types';
import { ChipChoice } from './ChipChoice';
import { DatasetFilters } from './DatasetFilters';
import { ExportFooter } from './ExportFooter';
import { FilePreview } from './FilePreview';

interface ExportFormProps {
  datasets: readonly Dataset[];
  initialSelection?: Partial<ExportSelection>;
}

function ExportForm({ datasets, initialSelection }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { rejectedCount } = useSyncStatus();
  const { state, startExport, cancelExport } = useCsvExport();
  const { member } = useSession();
  const { csvFormat: format, setCsvFormat } = usePreferences();
  const [requestedSelection, setRequestedSelection] = useState<ExportSelection>({
    dataset: DEFAULT_DATASET,
    division: null,
    range: getMonthToDateRange(today),
    month: getMonth(today),
    ...initialSelection,
  });
  const selection = restrictToGrants(requestedSelection, member);
  const isChangeLog = selection.dataset === 'changeLog';

  const changeSelection = (changes: Partial<ExportSelection>): void => {
    cancelExport();
    setRequestedSelection({ ...selection, ...changes });
  };

  return (
    <>
      <ScrollContent>
        <Stack gap="lg">
          <ChipChoice
            label={t('exportData.dataset')}
            options={datasets.map((value) => ({ value, label: t(`exportData.datasets.${value}.title`) }))}
            value={selection.dataset}
            onChange={(dataset) => changeSelection({ dataset })}
          />
          <DatasetFilters selection={selection} onChange={changeSelection} />
          <Field name="format" label={t('exportData.format')} hint={t(`exportData.formats.${format}.hint`)}>
            <SegmentedControl
              label={t('exportData.format')}
              options={CSV_FORMATS.map((value) => ({ value, label: t(`exportData.formats.${value}.title`) }))}
              value={format}
              onChange={setCsvFormat}
            />
          </Field>
          <FilePreview selection={selection} />
          {rejectedCount > 0 && !isChangeLog && (
            <Notice tone="warning" message={t('exportData.rejectedNotice')} />
          )}
        </Stack>
      </ScrollContent>
      <ExportFooter
        state={state}
        needsServer={isChangeLog}
        onExport={() => startExport(selection, format)}
        onCancel={cancelExport}
      />
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const datasets = listExportableDatasets(useSession().member);
  return (
    <Screen title={t('more.export')}>
      {datasets.length > 0 ? (
        <ExportForm datasets={datasets} initialSelection={route.params} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="lock-closed-outline"
            title={t('errors.permission_denied')}
            message={t('exportData.noAccessMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
