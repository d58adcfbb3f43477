import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useChangeQuantity } from "@/hooks/use-change-quantity";
import { useBottleRecords } from "@/hooks/use-collection";
import { useExclusiveAction } from "@/hooks/use-exclusive-action";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import type { BottleIdentity } from "@/lib/collection/bottle";
import { findOwnedBottles } from "@/lib/scan/owned-bottles";

type OwnedBottleCardProps = { identity: BottleIdentity };

/** Renders nothing unless the collection already holds this bottling. */
export function OwnedBottleCard({ identity }: OwnedBottleCardProps) {
  const { t } = useLocalizer();
  // Read once, so that the bottle being saved does not appear here while Result closes.
  const [records] = useState(useBottleRecords());
  const { ownedCount, incrementableId } = findOwnedBottles(records, identity);
  const { isRunning, runExclusively } = useExclusiveAction();
  const changeQuantity = useChangeQuantity();
  const isNarrow = useIsNarrow();
  const router = useRouter();
  if (ownedCount === 0) return null;

  async function addOne(bottleId: string): Promise<void> {
    if (await changeQuantity(bottleId, 1)) router.replace(`/bottle/${bottleId}?saved=1`);
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.texts, isNarrow && styles.fullWidth]}>
        <Text variant="strong">{t("result.alreadyOwned")}</Text>
        <Text variant="secondary">{t("result.ownedCount", { count: ownedCount })}</Text>
      </View>
      {incrementableId !== null && (
        <Button
          variant="tonal"
          icon="plus"
          label={t("result.addOne")}
          isLoading={isRunning}
          onPress={() => runExclusively(() => addOne(incrementableId))}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingVertical: 12 },
  // The button takes almost none of a shared row, and the full width once it wraps.
  texts: { flexGrow: 100, flexBasis: 150 },
  fullWidth: { flexBasis: "100%" },
  button: { flexGrow: 1, flexShrink: 1 },
});
