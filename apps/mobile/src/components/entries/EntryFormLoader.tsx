import {
  getCreatableDivisions,
  type Division,
  type Entry,
  type EntryKind,
  type VisibleAccount,
} from '@toshdaftar/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../hooks/data/useAccounts';
import { useEntry, useRecentEntries } from '../../hooks/data/useEntries';
import { createRecordId } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import type { EntryFormParams } from '../../navigation/params';
import { FormLoader } from '../forms/FormLoader';
import { combineQueries } from '../states/QueryContent';

const RECENT_ENTRY_COUNT = 40;

/** The values that every entry form has. */
export interface EntryFormValues {
  kind: EntryKind;
  division: Division;
  date: string;
  note: string;
}

export interface EntryFormData {
  /** The id of the edited entry, or the one that the new entry gets. */
  id: string;
  /** The values to edit, which are the rejected ones while a change is being fixed. `null` for a new entry. */
  entry: Entry | null;
  commonValues: EntryFormValues;
  /** The edited entry's or the route's account, or else the last one used, or else the cash desk. */
  defaultAccountId: string | null;
  /** Entries of the same kind, for defaults and chips: the member's own first, then the newest. */
  recentEntries: Entry[];
}

interface EntryFormLoaderProps {
  kind: EntryKind;
  params: EntryFormParams | undefined;
  children: (data: EntryFormData) => ReactNode;
}

function chooseAccountId(
  accounts: readonly VisibleAccount[],
  recentEntries: readonly Entry[],
): string | null {
  const activeAccounts = accounts.filter(({ active }) => active);
  const [recentAccount] = recentEntries.flatMap(({ accountId }) =>
    activeAccounts.filter(({ id }) => id === accountId),
  );
  return (
    (recentAccount ?? activeAccounts.find(({ type }) => type === 'cash') ?? activeAccounts[0])?.id ?? null
  );
}

/** Loads what an entry form starts from: the entry to edit, or the defaults of a new one. */
export function EntryFormLoader({ kind, params = {}, children }: EntryFormLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { member, business } = useSession();
  const today = useToday();
  const [id] = useState(() => params.entryId ?? createRecordId());
  const query = combineQueries({
    storedEntry: useEntry(params.entryId),
    newestEntries: useRecentEntries({ kind, limit: RECENT_ENTRY_COUNT }),
    accounts: useAccounts(),
  });

  const chooseDivision = (ownEntries: readonly Entry[]): Division | undefined => {
    const allowedDivisions = getCreatableDivisions(business, member, kind);
    const candidates = [params.division, ownEntries[0]?.division, member.divisionId, ...allowedDivisions];
    return candidates.flatMap((candidate) =>
      allowedDivisions.filter((division) => division === candidate),
    )[0];
  };

  const buildFormData = (): EntryFormData | null | undefined => {
    if (!query.data) return undefined;
    const { storedEntry, newestEntries, accounts } = query.data;
    const entry = storedEntry && { ...storedEntry, ...storedEntry.draft, version: storedEntry.version };
    const ownEntries = newestEntries.filter(({ createdBy }) => createdBy === member.uid);
    const recentEntries = [...new Set([...ownEntries, ...newestEntries])];
    const division = params.entryId === undefined ? chooseDivision(ownEntries) : entry?.division;
    if (!division) return null;
    return {
      id,
      entry,
      recentEntries,
      commonValues: {
        kind: entry?.kind ?? kind,
        division,
        date: entry?.date ?? params.date ?? today,
        note: entry?.note ?? '',
      },
      defaultAccountId: entry?.accountId ?? params.accountId ?? chooseAccountId(accounts, recentEntries),
    };
  };

  return (
    <FormLoader title={t(`terms.kinds.${kind}`)} query={{ ...query, data: buildFormData() }}>
      {children}
    </FormLoader>
  );
}
