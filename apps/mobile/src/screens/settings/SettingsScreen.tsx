import { useNavigation } from '@react-navigation/native';
import { DIVISIONS } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { QueryContent } from '../../components/states/QueryContent';
import { useProducts } from '../../hooks/data/useProducts';
import { useSession } from '../../hooks/data/useSession';
import { TariffsCard } from './TariffsCard';
import { useTimeZoneOptions } from './useTimeZoneOptions';

function BusinessRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name, currency, timeZone, divisions } = useSession().business;
  const cityName = useTimeZoneOptions().find(({ value }) => value === timeZone)?.label;
  const divisionNames = DIVISIONS.filter((division) => divisions.includes(division)).map((division) =>
    t(`terms.divisions.${division}`),
  );
  return (
    <ListRow
      icon="business-outline"
      title={name}
      subtitle={`${joinDetails([currency, cityName])}\n${divisionNames.join(', ')}`}
      lineCount={3}
      onPress={() => navigate('BusinessForm')}
    />
  );
}

function TelegramRow(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isConnected = Boolean(useSession().business.telegramChatId);
  return (
    <ListRow
      icon="paper-plane-outline"
      tone={isConnected ? 'positive' : 'textSecondary'}
      title={t('settings.telegram')}
      subtitle={t(isConnected ? 'settings.telegramConnected' : 'settings.telegramNotConnected')}
      onPress={() => navigate('TelegramSettings')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.settings')}>
      <ScrollContent>
        <SectionHeader title={t('settings.business')} />
        <RowGroup>
          <BusinessRow />
          <TelegramRow />
        </RowGroup>
        <SectionHeader title={t('settings.tariffsAndLimits')} />
        <QueryContent query={useProducts()}>{(products) => <TariffsCard products={products} />}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
