import type { Tone } from '../../theme';

export function getSignTone(amount: number): Tone | undefined {
  if (amount === 0) return undefined;
  return amount > 0 ? 'positive' : 'negative';
}
