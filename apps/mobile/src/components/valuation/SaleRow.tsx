import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { isHttpsUrl } from "@/lib/api/https-url";
import type { Sale } from "@/lib/api/types";

type SaleRowProps = { sale: Sale; currency: string };

export function SaleRow({ sale: { soldAt, hammer, auctionHouse, url }, currency }: SaleRowProps) {
  const { formatDate, formatMoney } = useLocalizer();
  const openLink = useOpenLink();
  const hasLink = isHttpsUrl(url);
  const price = formatMoney({ amount: hammer, currency });
  const isNarrow = useIsNarrow(price);
  return (
    <ListRow
      title={isNarrow ? price : formatDate(soldAt)}
      subtitle={isNarrow ? `${formatDate(soldAt)}\n${auctionHouse}` : auctionHouse}
      onPress={hasLink ? () => openLink(url) : undefined}
      trailing={
        <View style={styles.trailing}>
          {!isNarrow && <Text variant="rowPrice">{price}</Text>}
          {hasLink && <Icon name="open-in-new" size={18} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: 12 },
});
