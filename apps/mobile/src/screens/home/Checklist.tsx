import { ENTRY_KINDS } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { CheckMark } from '../../components/basics/CheckMark';
import { Icon } from '../../components/basics/Icon';
import { IconButton } from '../../components/basics/IconButton';
import { ProgressBar } from '../../components/basics/ProgressBar';
import { Touchable } from '../../components/basics/Touchable';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAction } from '../../components/overlays/useAction';
import { combineQueries } from '../../components/states/QueryContent';
import { useAccounts } from '../../hooks/data/useAccounts';
import { useCustomers } from '../../hooks/data/useCustomers';
import { useEntries } from '../../hooks/data/useEntries';
import { useProducts } from '../../hooks/data/useProducts';
import { useUpdateBusiness } from '../../hooks/data/useUpdateBusiness';
import { useWorkers } from '../../hooks/data/useWorkers';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { SIZES, SPACING } from '../../theme';

const TASKS = ['worker', 'customer', 'product', 'account', 'entry'] as const;
// A product's opening stock is an adjustment, which the owner does not think of as their first entry.
const FIRST_ENTRY_KINDS = ENTRY_KINDS.filter((kind) => kind !== 'adjustment');

function TaskRow({
  label,
  isDone,
  onPress,
}: {
  label: string;
  isDone: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isDone} onPress={onPress} style={styles.task}>
      <CheckMark isChecked={isDone} />
      <AppText
        variant={isDone ? 'body' : 'strong'}
        tone={isDone ? 'textSecondary' : 'textPrimary'}
        style={styles.grow}
      >
        {label}
      </AppText>
      {!isDone && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
}

/** The owner's first five tasks. Each is ticked by the existence of such a record, and all are hidden once done. */
export function Checklist({ onAddEntry }: { onAddEntry: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { openRecordForm } = useOpenRecord();
  const { runAction } = useAction();
  const updateBusiness = useUpdateBusiness();
  const { data: records } = combineQueries({
    worker: useWorkers(),
    customer: useCustomers(),
    product: useProducts(),
    account: useAccounts(),
    entry: useEntries({ kinds: FIRST_ENTRY_KINDS }),
  });
  if (!records) return null;

  const doneTasks = TASKS.filter((task) => records[task].length > 0);
  const isComplete = doneTasks.length === TASKS.length;
  const progressText = t('home.checklist.progress', { doneCount: doneTasks.length, taskCount: TASKS.length });
  const dismissChecklist = (): Promise<void> =>
    runAction({ run: () => updateBusiness.mutateAsync({ onboardingDismissed: true }) });

  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.grow}>
            <AppText role="heading" variant="heading">
              {t(isComplete ? 'home.checklist.completeTitle' : 'home.checklist.title')}
            </AppText>
            <AppText variant="secondary">{progressText}</AppText>
          </View>
          <IconButton icon="close" label={t('home.checklist.dismiss')} onPress={dismissChecklist} />
        </View>
        <ProgressBar label={progressText} ratio={doneTasks.length / TASKS.length} />
      </View>
      {!isComplete &&
        TASKS.map((task) => (
          <TaskRow
            key={task}
            label={t(`home.checklist.${task}`)}
            isDone={doneTasks.includes(task)}
            onPress={() => (task === 'entry' ? onAddEntry() : openRecordForm(task))}
          />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: 14 },
  titleRow: { flexDirection: 'row', marginRight: -SPACING.sm },
  task: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 14,
  },
  grow: { flex: 1 },
});
