import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Above this, the three language names no longer fit a card at 360 points. */
const MAX_LABEL_SCALE = 1.3;

export interface Option<Value = string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="control"
              tone={isSelected ? 'onAccent' : 'textPrimary'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.accent },
}));
