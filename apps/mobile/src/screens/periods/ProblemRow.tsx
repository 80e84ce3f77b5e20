import { useNavigation } from '@react-navigation/native';
import {
  findPriceViolation,
  getMonthRange,
  getStockUnit,
  type Division,
  type PeriodProblem,
  type Unit,
} from '@toshdaftar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { useEntrySummary } from '../../components/entries/useEntrySummary';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { useEntry } from '../../hooks/data/useEntries';
import { useMonthEndStock } from '../../hooks/data/useMonthPeriods';
import { useProduct } from '../../hooks/data/useProducts';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { SPACING } from '../../theme';

interface ProblemRowProps {
  problem: PeriodProblem;
  month: string;
  division: Division;
  /** Shown beside a price that the owner can approve. */
  approveButton?: ReactNode;
}

/** Returns the props of a row that names `entryId` and opens it. */
function useEntryLink(entryId: string): Pick<ListRowProps, 'tone' | 'subtitle' | 'lineCount' | 'onPress'> {
  const { formatShortDate } = useFormatters();
  const { openDetail } = useOpenRecord();
  const summarizeEntry = useEntrySummary();
  const entry = useEntry(entryId).data;
  const summary = entry && summarizeEntry(entry);
  return {
    tone: 'negative',
    lineCount: 2,
    // The name comes last, because it is the part that may be truncated.
    subtitle: joinDetails([entry && formatShortDate(entry.date), summary?.value, summary?.title]),
    onPress: () => openDetail('entry', entryId),
  };
}

function MissingWorkerRow({ problem }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...useEntryLink(problem.entityId)}
      icon="people-outline"
      title={t('periods.problems.missingWorker')}
    />
  );
}

function UnsentEntryRow({ problem }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const isRejected = useEntry(problem.entityId).data?.syncStatus === 'rejected';
  const title = t(isRejected ? 'periods.problems.rejectedEntry' : 'periods.problems.pendingEntry');
  return <ListRow {...useEntryLink(problem.entityId)} icon="cloud-upload-outline" title={title} />;
}

function PriceLimitRow({ problem, approveButton }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, getUnitSymbol } = useFormatters();
  const sale = useEntry(problem.entityId).data;
  const product = useProduct(sale?.productId).data;
  const violation = sale && product && findPriceViolation(sale, product);
  const limit = violation && (violation === 'below_minimum' ? product?.minPrice : product?.maxPrice);

  const formatPrice = (price: number, unit: Unit): string =>
    t('entries.pricePerUnit', { price: formatAmount(price), unit: getUnitSymbol(unit) });

  return (
    <>
      <ListRow
        {...useEntryLink(problem.entityId)}
        icon="pricetag-outline"
        title={t(violation ? `periods.problems.${violation}` : 'errors.price_limit')}
      />
      <View style={[styles.underRow, styles.approval]}>
        <View>
          {sale?.price && sale.unit ? (
            <AppText variant="control">{formatPrice(sale.price, sale.unit)}</AppText>
          ) : null}
          {product && limit ? (
            <AppText variant="secondary">
              {t('periods.limit', { price: formatPrice(limit, product.unit) })}
            </AppText>
          ) : null}
        </View>
        <View style={styles.approveButton}>{approveButton}</View>
      </View>
    </>
  );
}

function NegativeStockRow({ problem: { entityId }, month, division }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const product = useProduct(entityId).data;
  const stock = useMonthEndStock(entityId, month).data;
  const stockUnit = product && getStockUnit(product);
  const { toDate } = getMonthRange(month);
  const adjustmentDefaults = { date: toDate < today ? toDate : today, division };
  return (
    <>
      <ListRow
        icon="cube-outline"
        tone="negative"
        title={t('periods.problems.negativeStock')}
        subtitle={joinDetails([
          formatShortDate(toDate),
          stock !== undefined && stockUnit && formatQuantity(stock, stockUnit),
          product?.name,
        ])}
        lineCount={3}
        onPress={() => navigation.navigate('ProductDetail', { id: entityId, adjustmentDefaults })}
      />
      <AppText variant="secondary" style={styles.underRow}>
        {t('periods.negativeStockHint')}
      </AppText>
    </>
  );
}

function OtherPhoneRow({ problem: { entityId: uid } }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        tone="negative"
        title={t('periods.problems.otherPhone')}
        subtitle={useRecordNames()[uid]}
        lineCount={3}
        onPress={() => navigation.navigate('StaffDetail', { uid })}
      />
      <AppText variant="secondary" style={styles.underRow}>
        {t('periods.otherPhoneHint')}
      </AppText>
    </>
  );
}

/** Something that blocks closing. It opens the record to fix. */
export function ProblemRow(props: ProblemRowProps): ReactElement {
  switch (props.problem.code) {
    case 'missing_worker':
      return <MissingWorkerRow {...props} />;
    case 'price_limit':
      return <PriceLimitRow {...props} />;
    case 'negative_stock':
      return <NegativeStockRow {...props} />;
    case 'pending_entry':
      return props.problem.entity === 'member' ? <OtherPhoneRow {...props} /> : <UnsentEntryRow {...props} />;
  }
}

/** Where the text of a `ListRow` with an icon starts. */
const TEXT_INDENT = 64;

const styles = StyleSheet.create({
  underRow: { paddingLeft: TEXT_INDENT, paddingRight: SPACING.md, paddingBottom: SPACING.md },
  approveButton: { minWidth: 96 },
  approval: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
