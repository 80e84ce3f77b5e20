import {
  groupBy,
  listApprovableEntryIds,
  type Division,
  type PeriodFindings,
  type PeriodProblem,
  type PeriodWarning,
} from '@toshdaftar/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { createThemedStyles, SPACING } from '../../theme';
import { ProblemRow } from './ProblemRow';
import { WarningRow } from './WarningRow';

const FIRST_ROW_COUNT = 3;
const MORE_ROW_COUNT = 20;

type Finding = PeriodProblem | PeriodWarning;

interface FindingGroupProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** A button that acts on the whole group. */
  groupButton?: ReactNode;
}

/** The findings of one code. A changed limit can produce hundreds, so only the first few are shown at first. */
function FindingGroup<Item extends Finding>({
  items,
  renderRow,
  groupButton,
}: FindingGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      {items.slice(0, rowCount).map((item) => (
        <View key={item.entityId} style={styles.row}>
          {renderRow(item)}
        </View>
      ))}
      {(hiddenCount > 0 || Boolean(groupButton)) && (
        <View style={[styles.row, styles.buttons]}>
          <ButtonRow>
            {hiddenCount > 0 && (
              <Button
                isCompact
                variant="secondary"
                icon="chevron-down"
                label={t('periods.showMore', { hiddenCount })}
                onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)}
              />
            )}
            {groupButton}
          </ButtonRow>
        </View>
      )}
    </>
  );
}

interface FindingListProps {
  findings: PeriodFindings;
  month: string;
  division: Division;
  canApprove: boolean;
  onApprove: (entryIds: readonly string[]) => void;
}

/** The rows under a division: its problems, then its warnings. */
export function FindingList({
  findings,
  month,
  division,
  canApprove,
  onApprove,
}: FindingListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const approvableIds = listApprovableEntryIds(findings.problems);

  const renderApproveButton = (label: string, entryIds: readonly string[]): ReactElement => (
    <Button
      isCompact
      variant="secondary"
      label={label}
      isDisabled={!canApprove}
      onPress={() => onApprove(entryIds)}
    />
  );

  const renderProblem = (problem: PeriodProblem): ReactElement => (
    <ProblemRow
      problem={problem}
      month={month}
      division={division}
      approveButton={
        approvableIds.includes(problem.entityId) &&
        renderApproveButton(t('periods.approve'), [problem.entityId])
      }
    />
  );

  const approveAllButton =
    approvableIds.length > 1 &&
    renderApproveButton(t('periods.approveAll', { priceCount: approvableIds.length }), approvableIds);

  return (
    <>
      {[...groupBy(findings.problems, ({ code }) => code)].map(([code, problems]) => (
        <FindingGroup
          key={code}
          items={problems}
          renderRow={renderProblem}
          groupButton={code === 'price_limit' && approveAllButton}
        />
      ))}
      {findings.warnings.length > 0 && (
        <View style={[styles.row, styles.heading]}>
          <AppText role="heading" variant="label">
            {t('periods.warningsTitle')}
          </AppText>
        </View>
      )}
      {[...groupBy(findings.warnings, ({ code }) => code)].map(([code, warnings]) => (
        <FindingGroup
          key={code}
          items={warnings}
          renderRow={(warning) => <WarningRow warning={warning} month={month} />}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.border },
  buttons: { padding: SPACING.md },
  heading: { paddingHorizontal: 14, paddingVertical: SPACING.sm, backgroundColor: colors.surfaceRaised },
}));
