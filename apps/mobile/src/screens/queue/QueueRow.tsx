import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { RejectionActions } from '../../components/records/RejectionActions';
import { SyncBadge } from '../../components/records/SyncBadge';
import { useChangeSummary } from '../../components/records/useChangeSummary';
import type { QueueItem } from '../../hooks/data/useQueue';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { SPACING } from '../../theme';

export function QueueRow({ change }: { change: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { describeFailure } = useErrorText();
  const { openDetail } = useOpenRecord();
  const summary = useChangeSummary()(change);
  const isPending = change.status === 'pending';

  const subtitle = joinDetails([
    change.action !== 'create' && t(`queue.actions.${change.action}`),
    change.entity === 'entry' && formatShortDate(change.record.date),
    summary.subtitle,
  ]);

  return (
    <>
      <ListRow
        {...summary}
        subtitle={subtitle}
        lineCount={2}
        caption={undefined}
        isValueExcluded={!isPending}
        badge={<SyncBadge status={isPending ? 'pending' : 'rejected'} />}
        onPress={() => openDetail(change.entity, change.record.id)}
      />
      {!isPending && (
        <View style={styles.rejection}>
          <AppText variant="secondary" tone="negative">
            {describeFailure(change.rejection ?? { code: 'dependency_rejected' })}
          </AppText>
          <RejectionActions change={change} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rejection: { gap: SPACING.sm, paddingHorizontal: 14, paddingBottom: 14 },
});
