import { hasRecordGrant, type MasterEntity } from '@toshdaftar/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { createRecordId } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { OptionCreation } from './OptionSheet';

/**
 * Lets a picker open the form of a new record, and calls `onCreated` once that record is among `optionIds`.
 * Returns `undefined` if the member may not create one.
 */
export function useRecordCreation(
  entity: MasterEntity | undefined,
  optionIds: readonly (string | null)[],
  onCreated: (id: string) => void,
): OptionCreation | undefined {
  const { t } = useTranslation();
  const { member } = useSession();
  const { openRecordForm } = useOpenRecord();
  const awaitedId = useRef<string | null>(null);

  useEffect(() => {
    const id = awaitedId.current;
    if (id === null || !optionIds.includes(id)) return;
    awaitedId.current = null;
    onCreated(id);
  });

  if (!entity || !hasRecordGrant(member, entity, 'create')) return undefined;
  return {
    label: t(`records.new.${entity}`),
    onCreate: (initialName) => {
      awaitedId.current = createRecordId();
      openRecordForm(entity, { newId: awaitedId.current, initialName });
    },
  };
}
