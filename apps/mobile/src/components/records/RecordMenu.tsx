import { useNavigation } from '@react-navigation/native';
import {
  hasRecordGrant,
  isOwner,
  UNSYNCED_VERSION,
  type MasterEntity,
  type StoredRecord,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordUsage } from '../../hooks/data/useRecordUsage';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSheet } from '../../hooks/useSheet';
import { HeaderButton } from '../basics/IconButton';
import { MenuSheet, type MenuItem } from '../overlays/MenuSheet';
import { useAction } from '../overlays/useAction';

interface RecordMenuProps {
  entity: MasterEntity;
  record: StoredRecord & { active: boolean };
  name: string;
  /** Listed before the standard actions. */
  extraItems?: readonly MenuItem[];
}

function useStandardItems({ entity, record, name }: RecordMenuProps): MenuItem[] {
  const { id, active, deleted, version } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const { openRecordForm } = useOpenRecord();
  const { runAction } = useAction();
  const saveWrites = useSaveWrites();
  const isInUse = useRecordUsage(entity, id).data?.hasEntries ?? true;

  const toggleActive = (): Promise<void> =>
    runAction({
      run: () => saveWrites([{ entity, action: 'update', id, changes: { active: !active } }]),
      successMessage: t('common.saved'),
    });

  const confirmDelete = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('records.deleteTitle', { name }),
        message: t('records.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () => saveWrites([{ entity, action: 'delete', id }]),
      successMessage: t('common.deleted'),
      onSuccess: navigation.goBack,
    });

  const items: MenuItem[] = [];
  const canEdit = !deleted && hasRecordGrant(member, entity, 'edit');
  if (canEdit) {
    items.push({
      icon: 'create-outline',
      title: t('common.edit'),
      onPress: () => openRecordForm(entity, { id }),
    });
  }
  if (isOwner(member) && version !== UNSYNCED_VERSION) {
    items.push({
      icon: 'time-outline',
      title: t('records.history'),
      onPress: () => navigation.navigate('ChangeLog', { entityId: id }),
    });
  }
  if (canEdit && active) {
    const subtitle = t(isInUse ? 'records.inUseHint' : 'records.deactivateHint');
    items.push({
      icon: 'eye-off-outline',
      tone: 'warning',
      title: t('records.deactivate'),
      subtitle,
      onPress: toggleActive,
    });
  }
  if (canEdit && !active) {
    items.push({
      icon: 'eye-outline',
      tone: 'positive',
      title: t('records.activate'),
      subtitle: t('records.activateHint'),
      onPress: toggleActive,
    });
  }
  if (!deleted && !isInUse && hasRecordGrant(member, entity, 'delete')) {
    items.push({
      icon: 'trash-outline',
      tone: 'negative',
      title: t('common.delete'),
      onPress: confirmDelete,
    });
  }
  return items;
}

/** The header menu of a master record's detail screen, with the actions that the member may take. */
export function RecordMenu(props: RecordMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const items = [...(props.extraItems ?? []), ...useStandardItems(props)];
  if (items.length === 0) return null;
  return (
    <>
      <HeaderButton icon="ellipsis-horizontal" label={t('records.actions')} onPress={openSheet} />
      <MenuSheet {...sheetProps} title={props.name} items={items} />
    </>
  );
}
