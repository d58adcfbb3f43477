import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleIdentity } from "@/lib/collection/bottle";

type BottleDetailsCardProps = {
  identity: BottleIdentity;
  /** The label text that supports the match. */
  matchedDetails?: string[];
};

/** Lists the known facts of a bottling; an unknown one has no row. */
export function BottleDetailsCard({ identity, matchedDetails = [] }: BottleDetailsCardProps) {
  const { t, formatNumber, formatPercent } = useLocalizer();
  const { region, cask, abv, vintage, bottling, bottler, volumeMl } = identity;
  const rows = [
    { label: t("bottleDetails.region"), value: region },
    { label: t("bottleDetails.cask"), value: cask },
    { label: t("bottleDetails.abv"), value: abv && formatPercent(abv / 100, 2) },
    { label: t("bottleDetails.vintage"), value: vintage },
    { label: t("bottleDetails.bottling"), value: bottling },
    { label: t("bottleDetails.bottler"), value: bottler ?? t("identity.distilleryBottling") },
    {
      label: t("bottleDetails.size"),
      value: volumeMl && t("bottleDetails.volume", { volume: formatNumber(volumeMl) }),
    },
  ].filter((row) => row.value);
  const hasLabelText = matchedDetails.length > 0;

  return (
    <Card hasRows>
      {hasLabelText && (
        <View style={styles.labelTexts}>
          {[...new Set(matchedDetails)].map((text) => (
            <Badge key={text} icon="check" label={text} />
          ))}
        </View>
      )}
      {rows.map(({ label, value }, index) => (
        <Fragment key={label}>
          {(index > 0 || hasLabelText) && <Divider />}
          <View accessible style={styles.row}>
            <Text color="onSurfaceVariant">{label}</Text>
            <Text variant="medium" style={styles.value}>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  labelTexts: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingVertical: 10 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 16,
    paddingVertical: 10,
  },
  value: { flexShrink: 1 },
});
