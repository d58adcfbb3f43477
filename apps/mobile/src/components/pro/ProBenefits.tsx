import { StyleSheet, View } from "react-native";

import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useLocalizer } from "@/hooks/use-localizer";

const BENEFITS = [
  { icon: "chart-line", title: "paywall.historyTitle", message: "paywall.historyMessage" },
  { icon: "finance", title: "paywall.valueTitle", message: "paywall.valueMessage" },
  { icon: "file-export-outline", title: "paywall.exportTitle", message: "paywall.exportMessage" },
  { icon: "advertisements-off", title: "paywall.noAdsTitle", message: "paywall.noAdsMessage" },
] as const;

export function ProBenefits() {
  const { t } = useLocalizer();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, message }) => (
        <ListRow
          key={icon}
          leading={<IconCircle name={icon} />}
          title={t(title)}
          subtitle={t(message)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6, paddingHorizontal: 24, paddingVertical: 18 } });
