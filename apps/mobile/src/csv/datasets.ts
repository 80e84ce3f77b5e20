import {
  canExportFinances,
  getGrantedDivisions,
  hasGrant,
  hasRecordGrant,
  isOwner,
  MASTER_ENTITIES,
  type DateRange,
  type Division,
  type MemberAccess,
} from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

const DATASETS = [...MASTER_ENTITIES, 'entry', 'report', 'changeLog'] as const;
export type Dataset = (typeof DATASETS)[number];

/** Every export grant allows it. */
export const DEFAULT_DATASET: Dataset = 'customer';

/** What to export. A dataset ignores the filters that it does not have. */
export interface ExportSelection {
  dataset: Dataset;
  /** For entries. `null` means every division that the member may export. */
  division: Division | null;
  /** For entries and the change log. `null` means all time. */
  range: DateRange | null;
  /** For the report. */
  month: string;
}

function canExportDataset(member: MemberAccess, dataset: Dataset): boolean {
  switch (dataset) {
    case 'entry':
      return getGrantedDivisions(member, 'export').length > 0;
    case 'report':
      return canExportFinances(member);
    case 'changeLog':
      return isOwner(member);
    default:
      return hasRecordGrant(member, dataset, 'export');
  }
}

export function listExportableDatasets(member: MemberAccess): Dataset[] {
  return DATASETS.filter((dataset) => canExportDataset(member, dataset));
}

/** Replaces a dataset or a division whose grant `member` has lost since choosing it. */
export function restrictToGrants(selection: ExportSelection, member: MemberAccess): ExportSelection {
  const { dataset, division } = selection;
  return {
    ...selection,
    dataset: canExportDataset(member, dataset) ? dataset : DEFAULT_DATASET,
    division: division && hasGrant(member, division, 'export') ? division : null,
  };
}

export function hasDateRange(dataset: Dataset): boolean {
  return dataset === 'entry' || dataset === 'changeLog';
}

/** `Entries_Quarry_2026-03-01_2026-03-31.csv` */
export function buildFileName(selection: ExportSelection, today: string, t: TFunction): string {
  const { dataset, division, range, month } = selection;
  const parts: string[] = [t(`exportData.datasets.${dataset}.title`)];
  if (dataset === 'entry' && division) parts.push(t(`terms.divisions.${division}`));
  if (hasDateRange(dataset) && range) parts.push(range.fromDate, range.toDate);
  else parts.push(dataset === 'report' ? month : today);
  return `${parts.join('_').replaceAll(' ', '-').replaceAll('ʻ', '')}.csv`;
}
