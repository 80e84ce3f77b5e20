import { useNavigation } from '@react-navigation/native';
import type { ProfitReport } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { ProgressBar } from '../../components/basics/ProgressBar';
import { Touchable } from '../../components/basics/Touchable';
import { Card } from '../../components/layout/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { SIZES, SPACING } from '../../theme';

/** Keeps the bar of a small category visible. */
const MIN_BAR_RATIO = 0.02;

interface ExpenseBarsProps {
  report: ProfitReport;
  /** How many of the largest categories to show. All of them by default. */
  maxCount?: number;
}

/** A month's expenses by category. Each bar opens its entries. Renders nothing without expenses. */
export function ExpenseBars({ report, maxCount }: ExpenseBarsProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAmount } = useFormatters();
  const { month, division, expensesByCategory } = report;
  const [largestCategory] = expensesByCategory;
  if (!largestCategory) return null;

  return (
    <Card style={styles.card}>
      {expensesByCategory.slice(0, maxCount).map(({ category, amount }) => {
        const label = t(`terms.categories.${category}`);
        return (
          <Touchable
            key={category}
            onPress={() =>
              navigate('ReportEntries', {
                title: label,
                month,
                division,
                ledger: 'expense',
                subjectId: category,
              })
            }
            style={styles.row}
          >
            <View style={styles.texts}>
              <AppText style={styles.label}>{label}</AppText>
              <AppText variant="amount">{formatAmount(amount)}</AppText>
            </View>
            <View aria-hidden>
              <ProgressBar
                label={label}
                color="info"
                ratio={Math.max(amount / largestCategory.amount, MIN_BAR_RATIO)}
              />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { minHeight: SIZES.touchTarget, gap: 6, paddingVertical: SPACING.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
