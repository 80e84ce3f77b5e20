import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { Card } from '../layout/Card';
import { RowGroup } from '../lists/RowGroup';

/** Stands in for `ListRow`s while they load. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </View>
            <View style={[styles.line, styles.short]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

/** Stands in for a summary or metric card while it loads. */
export function SkeletonCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.line} />
      <View style={[styles.line, styles.long, styles.tall]} />
      <View style={styles.line} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  tile: { width: 38, height: 38, borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '45%', height: 11, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
  long: { width: '75%' },
  short: { width: '20%' },
  tall: { height: 20 },
}));
