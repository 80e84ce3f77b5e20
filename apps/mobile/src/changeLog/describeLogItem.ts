import {
  hasChangedField,
  PRICE_TERM_FIELDS,
  type Business,
  type Entry,
  type MasterRecordMap,
  type Member,
  type PeriodClose,
} from '@toshdaftar/domain';

import { joinDetails } from '../components/lists/joinDetails';
import type { ApiSchemas } from '../hooks/data/useApi';
import { getEntryKindLabel } from '../i18n/entryKindLabel';
import { describeEntry } from './entryFields';
import { getRecordName, type FieldValues, type LogTextContext } from './fieldValues';
import { describeBusiness, describeMember, describePeriod } from './managementFields';
import {
  describeAccount,
  describeCustomer,
  describeLoan,
  describeProduct,
  describeWorker,
} from './masterRecordFields';

export type { LogTextContext };
export type LogItem = ApiSchemas['LogItem'];
export type LogMarkType = 'priceOverride' | 'conflict' | 'reopening';

export interface FieldChange {
  field: string;
  label: string;
  /** `null` if the field was empty, or the record is new. */
  oldValue: string | null;
  /** `null` if the field is now empty, or the record is deleted. */
  newValue: string | null;
  isChanged: boolean;
}

export interface LogItemDescription {
  /** The kind of record and its name: `Sale · Nurobod Beton`. */
  title: string;
  authorName: string;
  actionLabel: string;
  /** The `date` of the record if it is an entry. */
  entryDate: string | null;
  marks: { type: LogMarkType; label: string }[];
  /** The changed fields, most important first. */
  changes: FieldChange[];
  /** Both whole versions: every field that has a value in either of them. */
  fields: FieldChange[];
}

interface LoggedRecordMap extends MasterRecordMap {
  entry: Entry;
  member: Member;
  business: Business;
  period: PeriodClose;
}

type LogEntity = keyof LoggedRecordMap;

type TypedLogItem = Omit<LogItem, 'entity' | 'before' | 'after'> &
  {
    [Entity in LogEntity]: {
      entity: Entity;
      before: LoggedRecordMap[Entity] | null;
      after: LoggedRecordMap[Entity];
    };
  }[LogEntity];

const RECORD_DESCRIBERS: {
  [Entity in LogEntity]: (record: LoggedRecordMap[Entity], context: LogTextContext) => FieldValues;
} = {
  entry: describeEntry,
  customer: describeCustomer,
  worker: describeWorker,
  product: describeProduct,
  account: describeAccount,
  loan: describeLoan,
  member: describeMember,
  business: describeBusiness,
  period: describePeriod,
};

function describeRecord<Entity extends LogEntity>(
  entity: Entity,
  record: LoggedRecordMap[Entity],
  context: LogTextContext,
): FieldValues {
  return RECORD_DESCRIBERS[entity](record, context);
}

function describeOldVersion({ entity, before }: TypedLogItem, context: LogTextContext): FieldValues {
  if (before) return describeRecord(entity, before, context);
  // A period without a record is open.
  return entity === 'period' ? describePeriod({ status: 'open' }, context) : {};
}

function describeNewVersion(item: TypedLogItem, context: LogTextContext): FieldValues {
  if (item.action === 'delete') return {};
  const { t } = context;
  const values = describeRecord(item.entity, item.after, context);
  if (item.reason !== null) values.reason = { label: t('terms.fields.reason'), text: item.reason };
  if (item.entity === 'member' && item.hasPasswordChange) {
    const change = item.after.hasTemporaryPassword ? 'passwordReset' : 'passwordChanged';
    values.password = { label: t('auth.password'), text: t(`changeLog.values.${change}`) };
  }
  return values;
}

function compareVersions(oldValues: FieldValues, newValues: FieldValues): FieldChange[] {
  return Object.entries({ ...oldValues, ...newValues })
    .map(([field, { label }]) => {
      const oldValue = oldValues[field]?.text ?? null;
      const newValue = newValues[field]?.text ?? null;
      const isChanged = oldValue !== newValue || oldValues[field]?.reference !== newValues[field]?.reference;
      return { field, label, oldValue, newValue, isChanged };
    })
    .filter(({ oldValue, newValue }) => oldValue !== null || newValue !== null);
}

function getTitle(item: TypedLogItem, values: FieldValues, { t, formatters }: LogTextContext): string {
  if (item.entity === 'period') {
    return joinDetails([
      t(`terms.divisions.${item.after.division}`),
      formatters.formatMonth(item.after.month),
    ]);
  }
  if (item.entity === 'entry') {
    const subjectFields = ['customerId', 'productId', 'expenseCategory', 'loanId'];
    if (item.after.kind === 'wage_paid') subjectFields.push('workerIds');
    const subject = subjectFields.map((field) => values[field]?.text).find(Boolean);
    return joinDetails([getEntryKindLabel(item.after, t), subject]);
  }
  const kindLabel =
    item.entity === 'member' ? t(`terms.roles.${item.after.role}`) : t(`terms.entities.${item.entity}`);
  return joinDetails([kindLabel, values.name?.text]);
}

function getActionLabel({ entity, action, before, after }: TypedLogItem, { t }: LogTextContext): string {
  if (entity !== 'period') return t(`changeLog.actions.${action}`);
  // Any member's entry has this effect, and "Open" beside their name would read as a reopening.
  if (before?.status === 'checked' && after.status === 'open') return t('changeLog.checkExpired');
  return t(`periods.statuses.${after.status}`);
}

/** An edit that leaves the price terms alone keeps an earlier approval, and is not a new one. */
function isNewPriceOverride(before: Entry | null, after: Entry): boolean {
  if (!after.priceOverride) return false;
  return !before?.priceOverride || hasChangedField(before, after, PRICE_TERM_FIELDS);
}

function listMarkTypes({ entity, before, after, hasConflict }: TypedLogItem): LogMarkType[] {
  const types: LogMarkType[] = [];
  if (entity === 'entry' && isNewPriceOverride(before, after)) types.push('priceOverride');
  if (entity === 'period' && before?.status === 'closed') types.push('reopening');
  if (hasConflict) types.push('conflict');
  return types;
}

/** Describes a log item in the user's language, with names in place of ids. */
export function describeLogItem(logItem: LogItem, context: LogTextContext): LogItemDescription {
  const { t } = context;
  // The API declares `before` and `after` as any object. They are whole records of `entity`.
  const item = logItem as unknown as TypedLogItem;
  const oldValues = describeOldVersion(item, context);
  const newValues = describeNewVersion(item, context);
  const fields = compareVersions(oldValues, newValues);
  return {
    title: getTitle(item, { ...oldValues, ...newValues }, context),
    authorName: getRecordName(item.uid, context),
    actionLabel: getActionLabel(item, context),
    entryDate: item.entity === 'entry' ? item.after.date : null,
    marks: listMarkTypes(item).map((type) => ({ type, label: t(`changeLog.marks.${type}`) })),
    changes: fields.filter(({ isChanged }) => isChanged),
    fields,
  };
}
