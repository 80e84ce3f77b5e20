import { hasGrant } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../components/basics/IconButton';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';

export function TransferButton(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const { openNewEntryForm } = useOpenRecord();
  if (!hasGrant(member, 'enterprise', 'create')) return null;
  return (
    <HeaderButton
      icon="swap-horizontal"
      label={t('enterprise.newTransfer')}
      onPress={() => openNewEntryForm('transfer')}
    />
  );
}
