import { addDays, hasRecordGrant, type PayTerms, type Worker } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

import { Badge } from '../../components/basics/Badge';
import { Button } from '../../components/basics/Button';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { TextContext } from '../../documents/content';
import { useTextContext } from '../../documents/useTextContext';
import { describeRate } from '../../documents/wageText';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';

function describeValidity(
  { effectiveFrom }: PayTerms,
  nextTerms: PayTerms | undefined,
  { t, formatDate }: TextContext,
): string {
  const firstDate = effectiveFrom && formatDate(effectiveFrom);
  const lastDate = nextTerms?.effectiveFrom && formatDate(addDays(nextTerms.effectiveFrom, -1));
  if (firstDate && lastDate) return `${firstDate} – ${lastDate}`;
  if (firstDate) return t('workers.termsFrom', { date: firstDate });
  return lastDate ? t('workers.termsUntil', { date: lastDate }) : t('workers.termsAlways');
}

/** The worker's current terms, and every earlier rate with its dates. */
export function PayTermsView({ worker }: { worker: Worker }): ReactElement {
  const { id, payBasis, rate, divisionId, rateHistory } = worker;
  const context = useTextContext();
  const { t, formatMoney } = context;
  const { member } = useSession();
  const { openRecordForm } = useOpenRecord();

  const historyRows = rateHistory.map((terms, index) => {
    const nextTerms = rateHistory[index + 1];
    return (
      <ListRow
        key={terms.effectiveFrom ?? 'first'}
        title={describeRate(terms, context)}
        subtitle={describeValidity(terms, nextTerms, context)}
        lineCount={3}
        badge={!nextTerms && <Badge icon="checkmark" tone="positive" label={t('workers.currentRate')} />}
      />
    );
  });

  return (
    <>
      <RowGroup>
        <DetailRow label={t('workers.payBasis')} value={t(`terms.payBases.${payBasis}`)} />
        <DetailRow label={t('workers.rate')} value={formatMoney(rate)} />
        <DetailRow
          label={t('terms.fields.division')}
          value={t(divisionId ? `terms.divisions.${divisionId}` : 'terms.noDivision')}
        />
      </RowGroup>
      <SectionHeader title={t('workers.rateHistory')} />
      <RowGroup>{historyRows.reverse()}</RowGroup>
      {!worker.deleted && hasRecordGrant(member, 'worker', 'edit') && (
        <Button
          variant="link"
          icon="create-outline"
          label={t('workers.changeRate')}
          onPress={() => openRecordForm('worker', { id })}
        />
      )}
    </>
  );
}
