import type { ProfitReport, TrendPoint } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/basics/AppText';
import { Touchable } from '../../components/basics/Touchable';
import { Card } from '../../components/layout/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { FONTS, RADII, SPACING, useColors } from '../../theme';
import { createTrendScale, type TrendScale } from './trendScale';

const SERIES = [
  { field: 'income', color: 'accent', tone: 'accentText' },
  { field: 'costs', color: 'info', tone: 'info' },
] as const;

const BAR = { width: 18, gap: 3, radius: 4, minHeight: 2, maxHeight: 96 };
/** Six columns leave no room for larger labels. Screen readers get the whole amounts. */
const LABEL_MAX_FONT_SCALE = 1.3;

interface ColumnProps {
  point: TrendPoint;
  scale: TrendScale;
}

function Bars({ point, scale }: ColumnProps): ReactElement {
  const colors = useColors();
  const getHeight = (amount: number): number =>
    Math.max(scale.getBarRatio(amount) * BAR.maxHeight, BAR.minHeight);
  const chartHeight = getHeight(Math.max(point.income, point.costs));
  return (
    <Svg width={2 * BAR.width + BAR.gap} height={chartHeight} style={styles.bars}>
      {SERIES.map(({ field, color }, index) => (
        // The lower corners are outside the canvas, so only the upper ones appear rounded.
        <Rect
          key={field}
          x={index * (BAR.width + BAR.gap)}
          y={chartHeight - getHeight(point[field])}
          width={BAR.width}
          height={getHeight(point[field]) + BAR.radius}
          rx={BAR.radius}
          fill={point[field] === 0 ? colors.border : colors[color]}
        />
      ))}
    </Svg>
  );
}

/** Without `onPress` it is the month of the open report. */
function MonthColumn({ point, scale, onPress }: ColumnProps & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber, formatShortMonthName } = useFormatters();
  const description = t('reports.trend.description', {
    month: formatMonth(point.month),
    income: formatMoney(point.income),
    costs: formatMoney(point.costs),
  });
  const labelledSeries = SERIES.filter(({ field }) => point[field] > 0);

  const content = (
    <>
      {labelledSeries.map(({ field, tone }) => (
        <AppText key={field} variant="badge" tone={tone} maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          {formatNumber(scale.scaleAmount(point[field]))}
        </AppText>
      ))}
      <Bars point={point} scale={scale} />
      <AppText
        variant="secondary"
        tone={onPress ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        style={!onPress && styles.currentMonth}
      >
        {formatShortMonthName(point.month)}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable aria-label={description} onPress={onPress} style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.column}>
      {content}
    </View>
  );
}

interface TrendChartProps {
  report: ProfitReport;
  onOpenMonth: (month: string) => void;
}

/** Income and costs of six months. Renders nothing if all of them are empty. */
export function TrendChart({ report, onOpenMonth }: TrendChartProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const scale = createTrendScale(report.trend);
  if (!scale) return null;

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {t(`reports.trend.titles.${scale.magnitude}`)}
        </AppText>
        <View style={styles.legend}>
          {SERIES.map(({ field, color }) => (
            <View key={field} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <AppText variant="secondary">{t(`reports.figures.${field}`)}</AppText>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.columns}>
        {report.trend.map((point) => (
          <MonthColumn
            key={point.month}
            point={point}
            scale={scale}
            onPress={point.month === report.month ? undefined : () => onOpenMonth(point.month)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', gap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bars: { marginVertical: SPACING.xs },
  currentMonth: { fontFamily: FONTS.semiBold },
});
