import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRouter, useScrollToTop } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { LayoutAnimation, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useDeleteBottle } from "@/hooks/use-delete-bottle";
import { useListedRecords } from "@/hooks/use-listed-records";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleRecord } from "@/lib/collection/bottle";
import type { CollectionTotal } from "@/lib/collection/collection-total";
import { SCREEN_MARGIN } from "@/lib/theme/theme";

import { CollectionNotices } from "./CollectionNotices";
import { CollectionRow } from "./CollectionRow";
import { CollectionSummary } from "./CollectionSummary";
import { CollectionToolbar } from "./CollectionToolbar";

const COLLAPSE_ANIMATION = { duration: 200, update: { type: "easeInEaseOut" } } as const;
// By default the list follows its top row, which would scroll it after each sort or search.
const FIXED_SCROLL_OFFSET = { disabled: true };

function getRowKey({ bottle }: BottleRecord): string {
  return bottle.id;
}

type CollectionListProps = { collectionTotal: CollectionTotal };

export function CollectionList({ collectionTotal }: CollectionListProps) {
  const { colors } = useAppTheme();
  const { t } = useLocalizer();
  const router = useRouter();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlashListRef<BottleRecord>>(null);
  const [query, setQuery] = useState("");
  const records = useListedRecords(collectionTotal.lines, query);
  const deleteBottle = useDeleteBottle({ canUndo: true });
  useScrollToTop(list);

  const openBottle = useCallback(
    (id: string) => router.navigate({ pathname: "/bottle/[id]", params: { id } }),
    [router],
  );
  const deleteRow = useCallback(
    (id: string) => {
      if (!isMotionReduced) {
        list.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(COLLAPSE_ANIMATION);
      }
      void deleteBottle(id);
    },
    [deleteBottle, isMotionReduced],
  );
  const renderRow = useCallback(
    ({ item }: { item: BottleRecord }) => (
      <CollectionRow record={item} onOpen={openBottle} onDelete={deleteRow} />
    ),
    [openBottle, deleteRow],
  );

  return (
    <FlashList
      ref={list}
      data={records}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={[styles.header, { borderColor: colors.outlineVariant }]}>
          {/* The total would push the search results under the keyboard. */}
          {query === "" && <CollectionSummary collectionTotal={collectionTotal} />}
          <CollectionNotices />
          <CollectionToolbar query={query} onQueryChange={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.noResults}>
          <EmptyState
            icon="magnify"
            title={t("collection.noResults.title")}
            message={t("collection.noResults.message")}
          >
            <Button
              variant="tonal"
              label={t("collection.noResults.action")}
              onPress={() => setQuery("")}
            />
          </EmptyState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, padding: SCREEN_MARGIN, borderBottomWidth: StyleSheet.hairlineWidth },
  noResults: { padding: SCREEN_MARGIN },
});
