import { useNavigation } from '@react-navigation/native';
import { parsePeriodId } from '@toshdaftar/domain';

import type { LogItem } from '../../changeLog/describeLogItem';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/** Returns a function that opens the record which a log item is about. */
export function useOpenLoggedRecord(): (item: LogItem) => void {
  const { navigate } = useNavigation();
  const { openDetail } = useOpenRecord();
  return ({ entity, entityId }) => {
    if (entity === 'business') navigate('Settings');
    else if (entity === 'member') navigate('StaffDetail', { uid: entityId });
    else if (entity === 'period') navigate('ClosePeriod', parsePeriodId(entityId) ?? undefined);
    else openDetail(entity, entityId);
  };
}
