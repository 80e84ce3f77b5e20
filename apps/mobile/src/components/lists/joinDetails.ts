/** Joins the parts of a subtitle with a middle dot, leaving out the missing ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
