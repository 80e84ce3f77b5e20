import { DIVISIONS, type PeriodKey } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MonthButton } from '../../components/pickers/MonthButton';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonRows } from '../../components/states/Skeleton';
import { useDefaultPeriod, useMonthPeriods } from '../../hooks/data/useMonthPeriods';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { PeriodList } from './PeriodList';
import { usePeriodClosing } from './usePeriodClosing';

interface MonthClosingProps extends Pick<ScreenProps<'ClosePeriod'>, 'navigation'> {
  selection: PeriodKey;
}

function MonthClosing({ selection, navigation }: MonthClosingProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const closing = usePeriodClosing();
  const query = useMonthPeriods(selection.month);
  const periods = query.data ?? [];
  const selectedPeriod = periods.find(({ division }) => division === selection.division) ?? periods[0];

  // The selection lives in the route, so that a link to another period can change it.
  const selectPeriod = ({ division, month }: PeriodKey): void => navigation.setParams({ division, month });

  return (
    <Screen
      title={t('more.closePeriod')}
      subtitle={formatMonth(selection.month)}
      actions={
        <MonthButton value={selection.month} onChange={(month) => selectPeriod({ ...selection, month })} />
      }
    >
      {selectedPeriod ? (
        <PeriodList
          periods={periods}
          selectedPeriod={selectedPeriod}
          closing={closing}
          onSelect={selectPeriod}
        />
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeleton={<SkeletonRows rowCount={DIVISIONS.length} />}>
            {() => null}
          </QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}

export function ClosePeriodScreen({ route, navigation }: ScreenProps<'ClosePeriod'>): ReactElement {
  const { t } = useTranslation();
  // `FormLoader` holds on to the first default, so that no later sync moves the selection.
  return (
    <FormLoader title={t('more.closePeriod')} query={useDefaultPeriod()}>
      {(defaultPeriod) => <MonthClosing selection={route.params ?? defaultPeriod} navigation={navigation} />}
    </FormLoader>
  );
}
