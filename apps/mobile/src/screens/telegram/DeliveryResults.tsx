import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/basics/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/states/Notice';
import type { TelegramLine } from '../../hooks/data/useTelegram';
import { describeRefusal } from './refusalReasons';

/** How many lines arrived, and what to do about the others. */
export function DeliverySummary({ lines }: { lines: readonly TelegramLine[] }): ReactElement {
  const { t } = useTranslation();
  const rejectedLines = lines.filter(({ ok }) => !ok);
  const countText = t('telegram.sentCount', {
    sent: lines.length - rejectedLines.length,
    total: lines.length,
  });
  if (rejectedLines.length === 0)
    return <Notice tone="positive" title={t('telegram.allSent')} message={countText} />;

  const adviceTexts = new Set(rejectedLines.map(({ reason }) => describeRefusal(reason, t).advice));
  return <Notice tone="negative" title={countText} message={[...adviceTexts].join('\n')} />;
}

/** Each line under the heading that its message starts with. Rejected ones come first, to be seen without scrolling. */
export function DeliveryLines({ lines }: { lines: readonly TelegramLine[] }): ReactElement {
  const { t } = useTranslation();
  const sentBadge = <Badge icon="checkmark" tone="positive" label={t('telegram.sent')} />;
  const rejectedBadge = <Badge icon="alert-circle-outline" tone="negative" label={t('queue.rejected')} />;
  const sortedLines = [...lines.filter(({ ok }) => !ok), ...lines.filter(({ ok }) => ok)];
  return (
    <RowGroup>
      {sortedLines.map(({ lineId, line, ok, reason }) => (
        <ListRow
          key={lineId}
          title={line.split('\n')[0] ?? line}
          subtitle={ok ? undefined : describeRefusal(reason, t).cause}
          lineCount={2}
          badge={ok ? sentBadge : rejectedBadge}
        />
      ))}
    </RowGroup>
  );
}
