import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { useEarnedWages } from '../../hooks/data/useReportDetails';
import type { ScreenProps } from '../../navigation/types';
import { RecordAmountList } from './RecordAmountList';
import { useFigureSubtitle } from './useReportSubtitle';

/** The workers behind the report's wages. */
export function ReportWagesScreen({ navigation, route }: ScreenProps<'ReportWages'>): ReactElement {
  const { t } = useTranslation();
  const { month, division } = route.params;
  const subtitle = useFigureSubtitle(month, division);
  const query = useEarnedWages(month, division);
  return (
    <Screen title={t('reports.figures.wages')} subtitle={subtitle}>
      <RecordAmountList
        entity="worker"
        query={query}
        onOpenRecord={(id) => navigation.navigate('WorkerDetail', { id, month })}
      />
    </Screen>
  );
}
