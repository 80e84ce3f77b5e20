import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  FONTS,
  MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useColors,
  useThemeScheme,
} from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  /** An `IconButton` at the left edge. */
  leadingButton?: ReactNode;
  /** An `IconButton` at the right edge. */
  trailingButton?: ReactNode;
  hasError?: boolean;
  isNumeric?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

export function InputBox(props: InputBoxProps): ReactElement {
  const {
    label,
    icon,
    suffix,
    leadingButton,
    trailingButton,
    hasError,
    isNumeric,
    onFocusChange,
    style,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const keyboardAppearance = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);

  const changeFocus = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        inputProps.editable === false && styles.disabled,
        Boolean(leadingButton) && styles.withLeadingButton,
        Boolean(trailingButton) && styles.withTrailingButton,
      ]}
    >
      {leadingButton}
      {icon && <Icon name={icon} size={18} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={keyboardAppearance}
        // The button above iOS's number pads would otherwise read "Done" in every language.
        inputAccessoryViewButtonLabel={t('common.done')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, isNumeric && styles.numeric, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {suffix !== undefined && <AppText variant="secondary">{suffix}</AppText>}
      {trailingButton}
    </View>
  );
}

interface SelectBoxProps {
  /** Read by screen readers. */
  label: string;
  /** Without a value the placeholder is shown. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Shown in place of the chevron. */
  caption?: string;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectBox(props: SelectBoxProps): ReactElement {
  const { label, value, placeholder, icon, caption, hasError, isDisabled, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[label, value ?? placeholder, caption].filter(Boolean).join(', ')}
      disabled={isDisabled || !onPress}
      onPress={() => onPress?.()}
      style={[styles.box, hasError && styles.invalid, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={18} />}
      <View style={styles.texts}>
        <AppText
          variant="input"
          tone={value === undefined ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          style={styles.value}
        >
          {value ?? placeholder}
        </AppText>
        {caption !== undefined && <AppText variant="secondary">{caption}</AppText>}
      </View>
      {caption === undefined && <Icon name={isDisabled ? 'lock-closed-outline' : 'chevron-down'} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.negative },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  withLeadingButton: { paddingLeft: 0, gap: 0 },
  withTrailingButton: { paddingRight: 0 },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.textPrimary,
  },
  numeric: { fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'] },
  multiline: { minHeight: 80, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  // The caption moves under the value when the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  value: { flexGrow: 1, maxWidth: '100%' },
}));
