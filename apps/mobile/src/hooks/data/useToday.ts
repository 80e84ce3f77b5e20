import { useAppSelector } from './useRuntime';

/** Returns today's date in the time zone of the business. It changes at midnight, also while the app is open. */
export function useToday(): string {
  return useAppSelector(({ today }) => today);
}
