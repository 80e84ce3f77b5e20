import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FONTS, MAX_FONT_SCALE, TEXT_STYLES, type Tone } from '../../theme';
import { AppText } from './AppText';

// Advance widths of Inter Bold, in em. Tabular digits all have the same width.
const DIGIT_WIDTH = 0.66;
const SPACE_WIDTH = 0.28;
const UNIT_SCALES = { summary: 0.5, metric: 0.7, amount: 0.85 } as const;

function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (/[\s.,]/.test(character) ? SPACE_WIDTH : DIGIT_WIDTH),
    0,
  );
}

interface FigureProps {
  value: string;
  /** A currency or unit, set smaller after the value. */
  unit?: string;
  variant: keyof typeof UNIT_SCALES;
  tone?: Tone;
}

/** A number on one line that shrinks to fit its container, so that it is never truncated. */
export function Figure({ value, unit, variant, tone }: FigureProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const unitText = unit === undefined ? '' : `\u00a0\u00a0${unit}`;
  const textWidth = estimateTextWidth(value) + estimateTextWidth(unitText) * UNIT_SCALES[variant];
  // Scaled here, because Android scales each font size by a different factor and the fit needs the exact size.
  const fontSize = Math.min(
    TEXT_STYLES[variant].fontSize * fontScale,
    Math.floor(availableWidth / textWidth),
  );
  const lineHeight = TEXT_STYLES[variant].lineHeight * fontScale;

  return (
    <View onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}>
      <AppText allowFontScaling={false} variant={variant} tone={tone} style={{ fontSize, lineHeight }}>
        {value}
        {unit !== undefined && (
          <AppText
            allowFontScaling={false}
            variant={variant}
            tone={tone ?? 'textSecondary'}
            style={{ fontFamily: FONTS.semiBold, fontSize: fontSize * UNIT_SCALES[variant], lineHeight }}
          >
            {unitText}
          </AppText>
        )}
      </AppText>
    </View>
  );
}
