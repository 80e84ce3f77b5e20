import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type TextVariant, type Tone } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', tone, align, style, ...textProps }: AppTextProps): ReactElement {
  const colors = useColors();
  const defaultTone = variant === 'secondary' || variant === 'label' ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[tone ?? defaultTone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
