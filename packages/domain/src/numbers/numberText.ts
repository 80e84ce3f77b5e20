export interface ParsedNumber {
  value: number;
  /** Decimals as typed, trailing zeros included: `1,250` has three. */
  decimalCount: number;
}

const MINUS_SIGNS = /^[−–—]/;
const PLUS_SIGN = /^\+(?=[\d.,])/;
// Text copied from a messenger or a bank's app may carry zero-width spaces and direction marks.
const GROUP_SPACING = /[\s'’\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const UNGROUPED_NUMBER = /^(-?\d*)(?:[.,](\d*))?$/;
const COMMA_GROUPED_NUMBER = /^(-?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const DOT_GROUPED_NUMBER = /^(-?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

function compactNumberText(text: string): string {
  return text.replace(GROUP_SPACING, '').replace(MINUS_SIGNS, '-').replace(PLUS_SIGN, '');
}

/**
 * Reads a number as people type or paste it, or returns `null`. A single comma or dot is always the
 * decimal mark; repeated ones group thousands.
 */
export function parseNumberText(text: string): ParsedNumber | null {
  const compactText = compactNumberText(text);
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
  const compactText = compactNumberText(text);
  if (!UNGROUPED_NUMBER.test(compactText)) return text;
  return compactText.replace(/^-?\d+/, (integerPart) => groupDigits(integerPart, ' '));
}

/**
 * Groups `editedText`, which a backspace made from `previousText`. A deleted group space takes the digit
 * before it along, because grouping would otherwise restore the space and the key would do nothing.
 */
export function groupAfterBackspace(editedText: string, previousText: string): string {
  const index = previousText.split('').findIndex((character, position) => character !== editedText[position]);
  const [before, after] = [editedText.slice(0, index), editedText.slice(index)];
  const isGroupSpaceDeleted =
    /\d$/.test(before) && /^\d/.test(after) && `${before} ${after}` === previousText;
  return groupNumberText(isGroupSpaceDeleted ? before.slice(0, -1) + after : editedText);
}
