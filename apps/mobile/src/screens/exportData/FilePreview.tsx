import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconAppearance } from '../../components/basics/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { buildFileName, type Dataset, type ExportSelection } from '../../csv/datasets';
import { useToday } from '../../hooks/data/useToday';

const DATASET_ICONS: Record<Dataset, IconAppearance> = {
  ...ENTITY_ICONS,
  entry: { icon: 'list-outline', tone: 'info' },
  report: { icon: 'bar-chart-outline', tone: 'accentText' },
  changeLog: { icon: 'time-outline', tone: 'warning' },
};

/** The name and the contents of the file that will be shared. */
export function FilePreview({ selection }: { selection: ExportSelection }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowGroup>
      <ListRow
        {...DATASET_ICONS[selection.dataset]}
        title={buildFileName(selection, today, t)}
        subtitle={t(`exportData.datasets.${selection.dataset}.contents`)}
        lineCount={4}
      />
    </RowGroup>
  );
}
