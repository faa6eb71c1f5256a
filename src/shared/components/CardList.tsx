import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { RecyclingList } from './RecyclingList';

export interface CardSection<Item> {
  /** Unique within the list. */
  key: string;
  /** Empty for a card with no heading. */
  title: string;
  items: readonly Item[];
}

type CardListRow<Item> =
  | { type: 'heading'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  sections: readonly CardSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows of one type are recycled for each other. */
  getItemType?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Search and filter controls, which bring their own side margins and scroll away with the list. */
  controls?: ReactElement;
  header?: ReactElement;
  /** Shown under the controls when no section has an item. */
  emptyState?: ReactElement;
  footer?: ReactElement;
  /** False if a `BottomBar` under the list clears the home bar. */
  hasBottomInset?: boolean;
}

function flattenSections<Item>({ sections, getItemKey }: CardListProps<Item>): CardListRow<Item>[] {
  return sections.flatMap(({ key, title, items }) => {
    const rows = items.map((item, index): CardListRow<Item> => ({
      type: 'item',
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title === '' || rows.length === 0
      ? rows
      : [{ type: 'heading', key: `heading:${key}`, title }, ...rows];
  });
}

/** A virtualised list that looks like a column of `RowGroup`s. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { getItemType, renderItem, controls, header, emptyState, footer, hasBottomInset = true } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <RecyclingList
      data={flattenSections(props)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'item' && getItemType ? getItemType(row.item) : row.type)}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <AppText role="heading" variant="overline" style={styles.heading}>
            {row.title}
          </AppText>
        ) : (
          <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
            {renderItem(row.item)}
          </View>
        )
      }
      ListHeaderComponent={
        <>
          <View style={styles.controls}>{controls}</View>
          {header}
        </>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg + (hasBottomInset ? bottom : 0),
      }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -spacing.lg },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastRow: { marginBottom: spacing.xs, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
});
