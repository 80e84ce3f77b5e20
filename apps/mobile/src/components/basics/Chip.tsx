import { LinearGradient } from 'expo-linear-gradient';
import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, GUTTER, RADII, SIZES, SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a chip that opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A label with an amount wraps instead of being truncated. */
  hasAmount?: boolean;
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, role = 'radio', isSelected = false, icon, trailingIcon, hasAmount } = props;
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'textPrimary';
  const shownIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, hasAmount && styles.wide, isSelected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} tone={tone} size={16} />}
      <AppText variant="control" tone={tone} numberOfLines={hasAmount ? undefined : 1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  /** Wraps together with the last of `children`, so that it is never alone on a line. */
  trailingChip?: ReactElement;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children, trailingChip }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  if (!trailingChip) return <View style={styles.group}>{children}</View>;

  const chips = Children.toArray(children);
  return (
    <View style={styles.group}>
      {chips.slice(0, -1)}
      <View style={styles.pair}>
        {chips.length > 0 && <View style={styles.shrinking}>{chips.at(-1)}</View>}
        {trailingChip}
      </View>
    </View>
  );
}

interface ChipScrollerProps extends PropsWithChildren {
  /** The colour behind the chips. */
  background?: 'background' | 'barBackground';
}

/** One line of chips that scrolls from edge to edge of the screen. An arrow shows that more follow. */
export function ChipScroller({ children, background = 'background' }: ChipScrollerProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[background];
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenChips = contentWidth - GUTTER > scrollOffset + viewportWidth;

  return (
    <View style={styles.scroller}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.scrollerContent}
      >
        {children}
      </ScrollView>
      {hasHiddenChips && (
        <LinearGradient
          colors={[`${color}00`, color]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0, 0.6]}
          style={styles.scrollHint}
        >
          <Icon name="chevron-forward" size={16} />
        </LinearGradient>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { maxWidth: '100%' },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  pair: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  scroller: { marginHorizontal: -GUTTER },
  scrollHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 44,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 2,
    pointerEvents: 'none',
  },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
}));
