import type { ReactElement } from 'react';

import type { SyncState } from '../../hooks/data/useQueue';
import { useErrorText } from '../../hooks/useErrorText';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { SyncBadge } from './SyncBadge';

export type RowSyncState = Pick<SyncState, 'syncStatus' | 'rejection' | 'isCounted'>;

/** A `ListRow` that shows when its record is pending, or rejected and why. */
export function RecordRow({ record, ...rowProps }: ListRowProps & { record: RowSyncState }): ReactElement {
  const { describeFailure } = useErrorText();

  if (record.rejection) {
    return (
      <ListRow
        {...rowProps}
        subtitle={undefined}
        footnote={describeFailure(record.rejection)}
        lineCount={2}
        isValueExcluded={!record.isCounted}
        caption={undefined}
        badge={<SyncBadge status="rejected" />}
      />
    );
  }
  if (record.syncStatus === 'pending') {
    return <ListRow {...rowProps} badge={<SyncBadge status="pending" />} />;
  }
  return <ListRow {...rowProps} />;
}
