import type { ReactElement } from 'react';

import { AppText } from '../../components/basics/AppText';
import { Stack } from '../../components/layout/Stack';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useTextContext } from '../../documents/useTextContext';
import {
  describeWageCalculation,
  describeWageSource,
  getMonthBalanceLabel,
  getShareFootnote,
} from '../../documents/wageText';
import type { PayslipData } from '../../hooks/data/useDocuments';

/** A month's arithmetic, from the amount brought forward to the amount left unpaid. */
export function WageBreakdown({ payslip }: { payslip: PayslipData }): ReactElement {
  const { month, lines, broughtForwardAmount, earnedAmount, paidAmount, unpaidAmount } = payslip;
  const context = useTextContext();
  const { t, formatAmount, formatSignedAmount } = context;
  const footnote = getShareFootnote(lines, context);
  return (
    <Stack gap="sm">
      <RowGroup>
        <DetailRow label={t('workers.broughtForward')} value={formatAmount(broughtForwardAmount)} />
        {lines.map((line) => (
          <ListRow
            key={`${line.division}/${line.effectiveFrom}`}
            title={describeWageCalculation(line, month, context)}
            subtitle={describeWageSource(line, month, context)}
            lineCount={4}
            value={formatSignedAmount(line.amount)}
          />
        ))}
        {lines.length !== 1 && (
          <DetailRow label={t('workers.earnedInMonth')} value={formatAmount(earnedAmount)} />
        )}
        <DetailRow label={t('workers.paidInMonth')} value={formatAmount(-paidAmount)} />
        <DetailRow
          label={getMonthBalanceLabel(unpaidAmount, context)}
          value={formatAmount(Math.abs(unpaidAmount))}
          tone={unpaidAmount < 0 ? 'positive' : 'accentText'}
        />
      </RowGroup>
      {footnote !== undefined && <AppText variant="secondary">{footnote}</AppText>}
    </Stack>
  );
}
