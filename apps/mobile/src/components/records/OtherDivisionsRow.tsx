import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHiddenTotal, type HiddenTotalLedger } from '../../hooks/data/useHiddenTotal';
import { DetailRow } from '../lists/DetailRow';
import { RowGroup } from '../lists/RowGroup';

interface OtherDivisionsRowProps {
  ledger: HiddenTotalLedger;
  subjectId: string;
  formatTotal: (total: number) => string;
}

/** The part of a debt or stock that comes from entries which the member does not receive, if there are any. */
export function OtherDivisionsRow({
  ledger,
  subjectId,
  formatTotal,
}: OtherDivisionsRowProps): ReactElement | null {
  const { t } = useTranslation();
  const total = useHiddenTotal(ledger, subjectId).data ?? null;
  if (total === null) return null;
  return (
    <RowGroup>
      <DetailRow label={t('terms.otherDivisions')} value={formatTotal(total)} />
    </RowGroup>
  );
}
