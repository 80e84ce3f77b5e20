import { useNavigation } from '@react-navigation/native';
import { parsePeriodId, type PeriodWarning } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';

interface WarningRowProps {
  warning: PeriodWarning;
  month: string;
}

/** Something to look at before closing, which does not block it. It opens its record. */
export function WarningRow({ warning: { code, entityId }, month }: WarningRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatMonth } = useFormatters();
  const name = useRecordNames()[entityId];

  const getRecordLink = (): Pick<ListRowProps, 'icon' | 'subtitle' | 'onPress'> => {
    switch (code) {
      case 'member_not_synced':
        return {
          icon: 'sync-outline',
          subtitle: name,
          onPress: () => navigate('StaffDetail', { uid: entityId }),
        };
      case 'worker_without_days':
        return {
          icon: 'calendar-outline',
          subtitle: name,
          onPress: () => navigate('WorkerDetail', { id: entityId, month }),
        };
      case 'earlier_period_open': {
        const period = parsePeriodId(entityId) ?? undefined;
        return {
          icon: 'lock-open-outline',
          subtitle: period && formatMonth(period.month),
          onPress: () => navigate('ClosePeriod', period),
        };
      }
    }
  };

  return <ListRow {...getRecordLink()} tone="warning" title={t(`periods.warnings.${code}`)} lineCount={3} />;
}
