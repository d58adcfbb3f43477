import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/SearchField";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveSetting } from "@/hooks/use-save-setting";
import { useAppStore } from "@/hooks/use-stores";
import { SORT_ORDERS } from "@/lib/collection/collection-sort";

import { OptionMenu } from "./OptionMenu";

type CollectionToolbarProps = { query: string; onQueryChange: (query: string) => void };

export function CollectionToolbar({ query, onQueryChange }: CollectionToolbarProps) {
  const { t } = useLocalizer();
  const order = useAppStore("settings", (state) => state.collectionSort);
  const saveSetting = useSaveSetting();
  const orderName = t(`collection.sort.${order}`);

  return (
    <View style={styles.toolbar}>
      <SearchField
        label={t("collection.searchLabel")}
        placeholder={t("common.search")}
        value={query}
        onChangeText={onQueryChange}
        style={styles.search}
      />
      <OptionMenu
        label={t("collection.sort.label", { order: orderName })}
        text={orderName}
        icon="sort"
        options={SORT_ORDERS.map((value) => ({ value, label: t(`collection.sort.${value}`) }))}
        value={order}
        onChange={(value) => saveSetting("collectionSort", value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  search: { flexGrow: 1, flexBasis: 140 },
});
