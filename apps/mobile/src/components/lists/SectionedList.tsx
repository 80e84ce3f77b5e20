import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { SectionHeader } from '../layout/SectionHeader';
import { useScrollProps } from '../layout/useScrollProps';
import { RowFrame, type RowPosition } from './RowFrame';

export interface ListSection<Item> {
  key: string;
  title?: string;
  caption?: string;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; key: string; title: string; caption?: string }
  | ({ type: 'row'; key: string; item: Item } & RowPosition);

interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Cards and filters that scroll with the rows. */
  header?: ReactNode;
  /** Shown under the header when there are no rows: an empty, loading or error state. */
  placeholder: ReactNode;
  /** Shown under the last row. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

function buildCells<Item>(section: ListSection<Item>, getKey: (item: Item) => string): Cell<Item>[] {
  const { key, title, caption, items } = section;
  const rows = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: `${key}/${getKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || rows.length === 0 ? rows : [{ type: 'header', key, title, caption }, ...rows];
}

/** The body of a list screen: virtualized rows, drawn as one card per section, with pull-to-refresh. */
export function SectionedList<Item>(props: SectionedListProps<Item>): ReactElement {
  const { sections, getKey, renderRow, header, placeholder, footer, onEndReached } = props;

  const renderCell = ({ item: cell }: { item: Cell<Item> }): ReactElement =>
    cell.type === 'header' ? (
      <View style={styles.block}>
        <SectionHeader title={cell.title} caption={cell.caption} />
      </View>
    ) : (
      <View style={cell.isLast && styles.block}>
        <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.item)}
        </RowFrame>
      </View>
    );

  return (
    <FlashList
      {...useScrollProps()}
      data={sections.flatMap((section) => buildCells(section, getKey))}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // By default a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.block}>{placeholder}</View>}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingBottom: SPACING.md },
});
