import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { spacing } from "@/theme";

import { useLayout } from "./Layout";
import { QueryFallback } from "./States";

const INITIAL_ROW_COUNT = 14;

type Props<Item> = {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  /** "cards" are spaced apart, "grid" also takes two columns on wide screens, "segments" touch. */
  arrangement?: "cards" | "grid" | "segments";
  onEndReached?: FlatListProps<Item>["onEndReached"];
};

/** A virtualized list that fills the screen's content area. */
export function List<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, renderItem, header, empty, arrangement = "cards", onEndReached } = props;
  const { gutter, isWide } = useLayout();
  const isTwoColumns = arrangement === "grid" && isWide;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={String(isTwoColumns)}
      numColumns={isTwoColumns ? 2 : 1}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={[arrangement !== "segments" && styles.card, isTwoColumns && styles.column]}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      columnWrapperStyle={isTwoColumns ? styles.columns : undefined}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: spacing.betweenCards }}
      initialNumToRender={INITIAL_ROW_COUNT}
      // Clipping detaches off-screen text inputs on Android, which closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}

type PagedListProps<Item> = Omit<Props<Item>, "items" | "onEndReached"> & {
  query: UseInfiniteQueryResult<Item[]>;
  subject: string;
};

export function PagedList<Item extends { id: string }>({
  query,
  subject,
  ...props
}: PagedListProps<Item>): ReactElement {
  if (!query.data || query.isError) return <QueryFallback query={query} subject={subject} />;
  return <List {...props} items={query.data} onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.betweenCards, marginBottom: spacing.betweenCards },
  card: { marginBottom: spacing.betweenCards },
  columns: { marginHorizontal: -spacing.betweenCards / 2 },
  column: { width: "50%", paddingHorizontal: spacing.betweenCards / 2 },
});
