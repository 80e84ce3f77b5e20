import type { Language } from '@toshdaftar/domain';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import type { ScreenHeaderProps } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAction } from '../../components/overlays/useAction';
import { Notice } from '../../components/states/Notice';
import type { DocumentContent, TextContext } from '../../documents/content';
import { renderDocument } from '../../documents/renderDocument';
import type { DocumentData } from '../../hooks/data/useDocuments';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useDevice } from '../../hooks/useDevice';
import { useLanguage } from '../../hooks/useLanguage';
import { createFormatters } from '../../i18n/formatters';
import { DocumentLanguageButton } from './DocumentLanguageButton';

interface DocumentScreenProps<Data> extends ScreenHeaderProps, PropsWithChildren, DocumentData {
  /** Called on Share. */
  loadData: () => Data | Promise<Data>;
  buildContent: (data: Data, context: TextContext) => DocumentContent;
  /** Blocks sharing while the shown figures still belong to the range or month that was chosen before. */
  isOutdated?: boolean;
}

/** The frame of a document's screen: its key figures as `children`, then the language and Share. */
export function DocumentScreen<Data extends DocumentData>(props: DocumentScreenProps<Data>): ReactElement {
  const { loadData, buildContent, hasPendingChanges, isOutdated, children, ...headerProps } = props;
  const { t, i18n } = useTranslation();
  const { name: businessName, currency, timeZone } = useSession().business;
  const today = useToday();
  const device = useDevice();
  const { runAction, isRunning } = useAction();
  const [language, setLanguage] = useState<Language>(useLanguage());

  const shareDocument = async (): Promise<void> => {
    const data = await loadData();
    const settings = { t: i18n.getFixedT(language), language, today, currency, timeZone };
    const context = { ...createFormatters(settings), t: settings.t };
    const metadata = { businessName, issueDate: today, hasPendingChanges: data.hasPendingChanges };
    await device.sharePdf(renderDocument(buildContent(data, context), metadata, context));
  };

  return (
    <Screen {...headerProps}>
      <ScrollContent>
        {hasPendingChanges && (
          <Notice tone="warning" icon="time-outline" message={t('documents.pendingNotice')} />
        )}
        {children}
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <DocumentLanguageButton value={language} onChange={setLanguage} />
          <Button
            label={t('documents.share')}
            isLoading={isRunning || isOutdated}
            onPress={() => runAction({ run: shareDocument })}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
