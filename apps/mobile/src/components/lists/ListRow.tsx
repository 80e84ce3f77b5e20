import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { SIZES, SPACING, type Tone } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Touchable } from '../basics/Touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** A line under both the texts and the figures. It is never truncated. */
  footnote?: string;
  /** How many lines the title and the subtitle may each take before they are truncated: 1, or 2 for a title alone. */
  lineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the right. It is never truncated. */
  value?: string;
  valueTone?: Tone;
  /** Strikes the value through: it counts in no total. */
  isValueExcluded?: boolean;
  caption?: string;
  /** Shown under the value and the caption. */
  badge?: ReactNode;
  /** Shown at the far right. A pressable row without a value or badge gets a chevron by default. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, tone = 'info', value, caption, badge, accessory, onPress } = props;
  const hasFigures = Boolean(value || caption || badge);
  const lineCount = props.lineCount ?? (subtitle || hasFigures ? 1 : 2);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={styles.texts}>
            <AppText variant="strong" numberOfLines={lineCount}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="secondary" numberOfLines={lineCount}>
                {subtitle}
              </AppText>
            )}
          </View>
          {hasFigures && (
            <View style={styles.figures}>
              {Boolean(value) && (
                <AppText
                  variant="amount"
                  tone={props.isValueExcluded ? 'textSecondary' : props.valueTone}
                  style={props.isValueExcluded && styles.excluded}
                >
                  {value}
                </AppText>
              )}
              {Boolean(caption) && <AppText variant="secondary">{caption}</AppText>}
              {badge}
            </View>
          )}
        </View>
        {Boolean(props.footnote) && <AppText variant="secondary">{props.footnote}</AppText>}
      </View>
      {accessory ?? (onPress && !hasFigures && <Icon name="chevron-forward" size={16} />)}
    </>
  );

  // An accessible row is read as one element, which would hide a button in its accessory or badge.
  if (!onPress)
    return (
      <View accessible={!accessory && !badge} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  // The figures move under the texts when they would leave them less than `flexBasis`.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexBasis: 110 },
  figures: { alignItems: 'flex-end' },
  excluded: { textDecorationLine: 'line-through' },
});
