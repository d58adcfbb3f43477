import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";

// Brand names are the same in every language.
const EXAMPLE_QUERIES = ["Lagavulin 16", "Macallan 18", "Yamazaki", "Blanton's"];

type SearchExamplesProps = { onChoose: (query: string) => void };

export function SearchExamples({ onChoose }: SearchExamplesProps) {
  return (
    <View style={styles.examples}>
      {EXAMPLE_QUERIES.map((query) => (
        <Button key={query} variant="tonal" label={query} onPress={() => onChoose(query)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
