import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "@/components/Card";
import type { BottleRecord } from "@/lib/collection/bottle";

import { NotesField } from "./NotesField";
import { PricePaidField } from "./PricePaidField";
import { QuantityStepper } from "./QuantityStepper";

type OwnershipCardProps = { record: BottleRecord };

/** The fields that the user edits. */
export function OwnershipCard({ record }: OwnershipCardProps) {
  return (
    <Card style={styles.card}>
      <QuantityStepper bottle={record.bottle} />
      <Divider />
      <PricePaidField record={record} />
      <NotesField bottle={record.bottle} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 } });
