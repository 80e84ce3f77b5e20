import { useNavigation } from '@react-navigation/native';
import { getCreatableDivisions, type Entry } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { IconTile } from '../../components/basics/IconTile';
import { Card } from '../../components/layout/Card';
import { BottomSheet, type SheetProps } from '../../components/overlays/BottomSheet';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { SPACING } from '../../theme';
import { RepeatSaleRows, useRepeatableSales } from '../sales/RepeatSaleRows';

const QUICK_ENTRY_KINDS = ['sale', 'expense', 'payment_in', 'production'] as const;
type QuickEntryKind = (typeof QUICK_ENTRY_KINDS)[number];

/** Above this, the longest Russian name no longer fits a tile at 360 points. */
const MAX_NAME_SCALE = 1.1;

/** Returns the kinds of the "+" sheet that the member may create. */
export function useQuickEntryKinds(): QuickEntryKind[] {
  const { member, business } = useSession();
  return QUICK_ENTRY_KINDS.filter((kind) => getCreatableDivisions(business, member, kind).length > 0);
}

export function NewEntrySheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation();
  const kinds = useQuickEntryKinds();
  const { openNewEntryForm } = useOpenRecord();
  const navigation = useNavigation();
  // Read before the sheet opens: rows that arrived later would move the tiles under the user's finger.
  const repeatableSales = useRepeatableSales();
  const unpairedKind = kinds.length % 2 === 1 ? kinds.at(-1) : undefined;

  const selectKind = (kind: QuickEntryKind): void => {
    sheetProps.onClose();
    openNewEntryForm(kind);
  };

  const repeatSale = ({ id, division }: Entry): void => {
    sheetProps.onClose();
    navigation.navigate('SaleForm', { division, repeatedEntryId: id });
  };

  return (
    <BottomSheet {...sheetProps} title={t('home.newEntry')}>
      <View style={styles.grid}>
        {kinds.map((kind) => (
          <Card
            key={kind}
            onPress={() => selectKind(kind)}
            style={[styles.tile, kind === unpairedKind && styles.wideTile]}
          >
            <IconTile {...ENTRY_KIND_ICONS[kind]} />
            <View>
              <AppText variant="strong" maxFontSizeMultiplier={MAX_NAME_SCALE}>
                {t(`terms.kinds.${kind}`)}
              </AppText>
              <AppText variant="secondary" maxFontSizeMultiplier={MAX_NAME_SCALE}>
                {t(`home.entryHints.${kind}`)}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
      {repeatableSales.length > 0 && <RepeatSaleRows sales={repeatableSales} onSelect={repeatSale} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
