import { isOwner } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/states/Notice';
import { getErrorCode, getErrorField } from '../../hooks/data/errors';
import { useSession } from '../../hooks/data/useSession';
import { useErrorText } from '../../hooks/useErrorText';

export function isChatIdMissing(error: unknown): boolean {
  return getErrorCode(error) === 'telegram_not_configured' && getErrorField(error) === 'telegramChatId';
}

/** Explains why a request to send failed as a whole, and what to set if Telegram is not set up. */
export function TelegramErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { describeError } = useErrorText();

  if (isChatIdMissing(error)) {
    const message = t(isOwner(member) ? 'telegram.noChat.forOwner' : 'telegram.noChat.forStaff');
    return <Notice tone="warning" title={t('telegram.noChat.title')} message={message} />;
  }
  switch (getErrorCode(error)) {
    case 'telegram_not_configured':
      return (
        <Notice tone="warning" title={t('telegram.noBot.title')} message={t('telegram.noBot.message')} />
      );
    case 'unreachable':
      // The server may have sent the messages although its answer was lost.
      return (
        <Notice
          tone="negative"
          title={t('telegram.noAnswer.title')}
          message={t('telegram.noAnswer.message')}
        />
      );
    default:
      return <Notice tone="negative" message={describeError(error)} />;
  }
}
