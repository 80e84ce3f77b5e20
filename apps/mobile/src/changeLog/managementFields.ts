// The records that only the owner manages: members, settings and periods.
import {
  DIVISIONS,
  GRANTS,
  PAY_BASES,
  type Business,
  type Member,
  type PeriodClose,
} from '@toshdaftar/domain';

import { describeOptional, type FieldValue, type FieldValues, type LogTextContext } from './fieldValues';

export function describeMember(member: Member, { t }: LogTextContext): FieldValues {
  const permissionFields = DIVISIONS.map((division): [string, FieldValue] => {
    const grants = GRANTS.filter((grant) => member.permissions[division][grant]);
    const label = t('changeLog.fields.permissions', { division: t(`terms.divisions.${division}`) });
    const text = grants.map((grant) => t(`staff.grants.${grant}`)).join(', ') || t('staff.noAccess');
    return [`permissions.${division}`, { label, text }];
  });
  return {
    name: { label: t('staff.name'), text: member.name },
    login: { label: t('auth.login'), text: member.login },
    divisionId: describeOptional(t('terms.fields.division'), member.divisionId, (division) =>
      t(`terms.divisions.${division}`),
    ),
    ...Object.fromEntries(permissionFields),
    status: {
      label: t('changeLog.fields.status'),
      text: t(member.active ? 'staff.active' : 'staff.disabled'),
    },
  };
}

export function describeBusiness(business: Business, { t, formatters }: LogTextContext): FieldValues {
  const divisionNames = business.divisions.map((division) => t(`terms.divisions.${division}`));
  const rateFields = PAY_BASES.map((payBasis): [string, FieldValue] => {
    const label = t('changeLog.fields.defaultRate', { payBasis: t(`terms.payBases.${payBasis}`) });
    return [
      `defaultRates.${payBasis}`,
      describeOptional(label, business.defaultRates[payBasis], formatters.formatAmount),
    ];
  });
  return {
    businessName: { label: t('setup.name'), text: business.name || null },
    currency: { label: t('setup.currency'), text: business.currency },
    divisions: { label: t('setup.divisions'), text: divisionNames.join(', ') || null },
    timeZone: { label: t('changeLog.fields.timeZone'), text: business.timeZone.replaceAll('_', ' ') },
    telegramChatId: { label: t('changeLog.fields.telegramChat'), text: business.telegramChatId },
    ...Object.fromEntries(rateFields),
    onboardingDismissed: {
      label: t('changeLog.fields.checklistHidden'),
      text: t(business.onboardingDismissed ? 'changeLog.values.yes' : 'changeLog.values.no'),
    },
  };
}

export function describePeriod({ status }: Pick<PeriodClose, 'status'>, { t }: LogTextContext): FieldValues {
  return { status: { label: t('changeLog.fields.status'), text: t(`periods.statuses.${status}`) } };
}
