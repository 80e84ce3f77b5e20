import type { MonthlyReport } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { IconTile } from '../../components/basics/IconTile';
import { Touchable } from '../../components/basics/Touchable';
import { joinDetails } from '../../components/lists/joinDetails';
import { DIVISION_ICONS } from '../../components/records/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { SIZES, SPACING } from '../../theme';
import { getSignTone } from './signTone';

type DivisionFigures = MonthlyReport['divisions'][number];

function useOutputText({ division, productionTonnes, productionBags }: DivisionFigures): string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  if (division === 'enterprise') return t('reports.overheads');
  if (productionTonnes === 0) return t('reports.noOutput');
  const quantity = formatQuantity(productionTonnes, 't');
  if (division === 'quarry') return t('reports.extracted', { quantity });
  return joinDetails([quantity, productionBags > 0 && formatQuantity(productionBags, 'bag')]);
}

/** Both sides hold figures, so its lines wrap where a `ListRow` would truncate. */
export function DivisionRow({
  figures,
  onPress,
}: {
  figures: DivisionFigures;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  const outputText = useOutputText(figures);
  const { division, profit, income } = figures;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...DIVISION_ICONS[division]} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="strong" style={styles.label}>
            {t(`terms.divisions.${division}`)}
          </AppText>
          <AppText variant="amount" tone={getSignTone(profit)}>
            {formatSignedAmount(profit)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" style={styles.label}>
            {outputText}
          </AppText>
          {income > 0 && (
            <AppText variant="secondary">{t('reports.ofIncome', { amount: formatAmount(income) })}</AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  lines: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
