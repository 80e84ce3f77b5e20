export interface ParsedNumber {
  value: number;
  /** Decimals as typed, trailing zeros included: `1,250` has three. */
  decimalCount: number;
}

const MINUS_SIGNS = /^[−–—]/;
const GROUP_SPACING = /[\s'’]/g;
const UNGROUPED_NUMBER = /^(-?\d*)(?:[.,](\d*))?$/;
const COMMA_GROUPED_NUMBER = /^(-?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const DOT_GROUPED_NUMBER = /^(-?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

function removeSpacing(text: string): string {
  return text.replace(GROUP_SPACING, '').replace(MINUS_SIGNS, '-');
}

/**
 * Reads a number as people type or paste it, or returns `null`. A single comma or dot is always the
 * decimal mark; repeated ones group thousands.
 */
export function parseNumberText(text: string): ParsedNumber | null {
  const compactText = removeSpacing(text);
  const match =
    UNGROUPED_NUMBER.exec(compactText) ??
    COMMA_GROUPED_NUMBER.exec(compactText) ??
    DOT_GROUPED_NUMBER.exec(compactText);
  if (!match || !/\d/.test(compactText)) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  const value = Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
  // Adding 0 turns -0 into 0.
  return { value: value + 0, decimalCount: fractionPart.length };
}

export function groupDigits(digits: string, separator: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, separator);
}

/** Groups the integer digits of `text` with spaces while it is typed. Other text is returned unchanged. */
export function groupNumberText(text: string): string {
  const compactText = removeSpacing(text);
  if (!UNGROUPED_NUMBER.test(compactText)) return text;
  return compactText.replace(/^-?\d+/, (integerPart) => groupDigits(integerPart, ' '));
}
