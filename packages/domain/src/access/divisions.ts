import { ENTRY_KIND_RULES } from '../entries/kindRules';
import type { Business, Division } from '../model/business';
import type { EntryKind } from '../model/entry';
import { hasGrant, type MemberAccess } from './permissions';

type BusinessDivisions = Pick<Business, 'divisions'>;

export function isBusinessSetUp(business: BusinessDivisions): boolean {
  return business.divisions.length > 0;
}

/** Enterprise takes entries even when it is disabled, because wages and transfers are recorded there. */
export function acceptsNewEntries(business: BusinessDivisions, division: Division): boolean {
  return division === 'enterprise' || business.divisions.includes(division);
}

/** Returns the divisions in which the member may create an entry of `kind`. */
export function getCreatableDivisions(
  business: BusinessDivisions,
  member: MemberAccess,
  kind: EntryKind,
): Division[] {
  return ENTRY_KIND_RULES[kind].divisions.filter(
    (division) => acceptsNewEntries(business, division) && hasGrant(member, division, 'create'),
  );
}
