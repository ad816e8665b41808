import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Text } from "../Text";

type Props<Item> = { items: readonly Item[]; renderItem(item: Item): ReactElement; emptyText: string };

/** A virtualized list of rows, for a `Sheet` with `isScrollable={false}`. */
export function SheetList<Item extends { id: string }>({ items, renderItem, emptyText }: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={
        <Text color="textSecondary" isCentered style={styles.emptyText}>
          {emptyText}
        </Text>
      }
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.card },
  emptyText: { padding: spacing.card },
});
