import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useChangeQuantity } from "@/hooks/use-change-quantity";
import { useLocalizer } from "@/hooks/use-localizer";
import { type Bottle, MAX_QUANTITY, MIN_QUANTITY } from "@/lib/collection/bottle";

type QuantityStepperProps = { bottle: Bottle };

export function QuantityStepper({ bottle }: QuantityStepperProps) {
  const { t, formatNumber } = useLocalizer();
  const buttonStyle = { backgroundColor: useAppTheme().colors.primaryContainer };
  const changeQuantity = useChangeQuantity();

  return (
    <View style={styles.row}>
      <Text variant="strong" style={styles.label}>
        {t("bottleDetail.quantity")}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          color="primary"
          label={t("bottleDetail.decreaseQuantity")}
          isDisabled={bottle.quantity <= MIN_QUANTITY}
          onPress={() => changeQuantity(bottle.id, -1)}
          style={buttonStyle}
        />
        <Text variant="heading" aria-live="polite" isCentered style={styles.quantity}>
          {formatNumber(bottle.quantity)}
        </Text>
        <IconButton
          icon="plus"
          color="primary"
          label={t("bottleDetail.increaseQuantity")}
          isDisabled={bottle.quantity >= MAX_QUANTITY}
          onPress={() => changeQuantity(bottle.id, 1)}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  label: { flexGrow: 1 },
  stepper: { flexDirection: "row", alignItems: "center", gap: 4 },
  quantity: { minWidth: 40 },
});
