import { hasGrant } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/basics/IconButton';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { useAccounts } from '../../hooks/data/useAccounts';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/** Absent until there are two accounts to move money between. */
export function TransferButton(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const { openNewEntryForm } = useOpenRecord();
  const accountCount = getSelectableRecords(useAccounts().data, []).length;
  if (!hasGrant(member, 'enterprise', 'create') || accountCount < 2) return null;
  return (
    <HeaderButton
      icon="swap-horizontal"
      label={t('enterprise.newTransfer')}
      onPress={() => openNewEntryForm('transfer')}
    />
  );
}
