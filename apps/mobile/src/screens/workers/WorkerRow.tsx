import { hasPayTerms } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

import { Badge } from '../../components/basics/Badge';
import { joinDetails } from '../../components/lists/joinDetails';
import { RecordRow } from '../../components/records/RecordRow';
import { useTextContext } from '../../documents/useTextContext';
import { describeRate } from '../../documents/wageText';
import type { WorkerWithWages } from '../../hooks/data/useWorkers';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/** The characters of a rate and an unpaid amount that fit side by side at 360 px and 130% font scale. */
const MAX_FIGURES_LENGTH = 21;

interface WorkerRowProps {
  worker: WorkerWithWages;
  /** Flags a monthly worker who has no worked day in the current month. */
  needsAttendance?: boolean;
}

/** Without Enterprise `view`, the row has only the name. */
export function WorkerRow({ worker, needsAttendance }: WorkerRowProps): ReactElement {
  const { id, name, active, wages } = worker;
  const context = useTextContext();
  const { t, formatAmount } = context;
  const { openDetail } = useOpenRecord();
  const hasAdvance = wages !== null && wages.unpaidAmount < 0;
  const unpaidText = wages ? formatAmount(Math.abs(wages.unpaidAmount)) : '';
  const rateText = hasPayTerms(worker) ? describeRate(worker, context) : undefined;
  const hasLongFigures =
    hasPayTerms(worker) && formatAmount(worker.rate).length + unpaidText.length > MAX_FIGURES_LENGTH;
  return (
    <RecordRow
      record={worker}
      icon="person-outline"
      tone={active ? 'info' : 'textSecondary'}
      title={name}
      subtitle={joinDetails([!active && t('records.inactive'), !hasLongFigures && rateText])}
      footnote={hasLongFigures ? rateText : undefined}
      lineCount={2}
      value={unpaidText}
      valueTone={hasAdvance ? 'positive' : undefined}
      caption={hasAdvance ? t('terms.advance') : undefined}
      badge={needsAttendance && <Badge icon="calendar-outline" tone="warning" label={t('workers.noDays')} />}
      onPress={() => openDetail('worker', id)}
    />
  );
}
