import { DIVISIONS, GRANTS, type Division, type Grant, type Permissions } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Icon } from '../../components/basics/Icon';
import { Touchable } from '../../components/basics/Touchable';
import { RowGroup } from '../../components/lists/RowGroup';
import { createThemedStyles, SIZES, SPACING } from '../../theme';

/** Below this width, a division's name does not fit beside five 44-point columns. */
const MIN_INLINE_WIDTH = 360;
/** The longest heading that fits a 44-point column. */
const MAX_INLINE_HEADING_LENGTH = 6;
/** Above this, the Russian headings no longer fit in 360 points. */
const MAX_HEADING_SCALE = 1.1;

interface PermissionMatrixProps {
  permissions: Permissions;
  /** Without it the matrix is read-only. */
  onToggle?: (division: Division, grant: Grant) => void;
}

function GrantCell({
  permissions,
  onToggle,
  division,
  grant,
}: PermissionMatrixProps & { division: Division; grant: Grant }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGranted = permissions[division][grant];
  return (
    <Touchable
      role="checkbox"
      aria-label={`${t(`terms.divisions.${division}`)}: ${t(`staff.grants.${grant}`)}`}
      aria-checked={isGranted}
      disabled={!onToggle}
      onPress={() => onToggle?.(division, grant)}
      style={styles.cell}
    >
      {onToggle ? (
        <View style={[styles.box, isGranted && styles.checkedBox]}>
          {isGranted && <Icon name="checkmark" tone="onAccent" size={18} />}
        </View>
      ) : (
        <Icon
          name={isGranted ? 'checkmark-circle' : 'remove'}
          tone={isGranted ? 'positive' : 'textSecondary'}
          size={isGranted ? 24 : 16}
        />
      )}
    </Touchable>
  );
}

/** Divisions by grants. Where the name of a division does not fit beside its cells, it goes above them. */
export function PermissionMatrix(props: PermissionMatrixProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const headings = GRANTS.map((grant) => t(`staff.grants.${grant}`));
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH &&
    headings.every(({ length }) => length <= MAX_INLINE_HEADING_LENGTH);
  const cellsStyle = [styles.cells, isInline ? styles.inlineCells : styles.wideCells];

  return (
    <RowGroup>
      <View aria-hidden style={[cellsStyle, styles.headings]}>
        {headings.map((heading) => (
          <AppText
            key={heading}
            variant="tab"
            tone="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
            style={styles.fill}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {DIVISIONS.map((division) => (
        <View key={division} style={isInline && styles.inlineRow}>
          <AppText variant="strong" style={[styles.name, isInline ? styles.fill : styles.nameAbove]}>
            {t(`terms.divisions.${division}`)}
          </AppText>
          <View style={cellsStyle}>
            {GRANTS.map((grant) => (
              <GrantCell key={grant} {...props} division={division} grant={grant} />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  headings: { paddingVertical: SPACING.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  name: { paddingLeft: 14 },
  nameAbove: { paddingTop: SPACING.sm },
  cells: { flexDirection: 'row' },
  wideCells: { paddingHorizontal: SPACING.xs },
  inlineCells: { alignSelf: 'flex-end', width: GRANTS.length * SIZES.touchTarget, marginRight: SPACING.sm },
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
