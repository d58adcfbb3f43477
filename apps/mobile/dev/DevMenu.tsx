import { useState } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import { LIGHT_PALETTE } from "@/lib/theme/colors";

import { devActions, scenarioOptionNames, useScenarioSelection } from "./scenarios";

type ChipProps = { label: string; isSelected?: boolean; onPress: () => void };

function Chip({ label, isSelected = false, onPress }: ChipProps) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.chip, isSelected && styles.selected]}>
      <Text style={isSelected && styles.inverseText}>{label}</Text>
    </Pressable>
  );
}

/** A tab on the screen's edge that selects the fakes and runs the sample data actions. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const selection = useScenarioSelection();

  return (
    <>
      <Pressable testID="dev-menu-tab" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Text style={[styles.inverseText, styles.tabText]}>{"D\nE\nV"}</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
          <Chip label="Close developer menu" isSelected onPress={() => setIsOpen(false)} />
          <Text style={styles.heading}>actions</Text>
          <View style={styles.chips}>
            {[...devActions].map(([label, runAction]) => (
              <Chip
                key={label}
                label={label}
                onPress={() => {
                  setIsOpen(false);
                  runAction();
                }}
              />
            ))}
          </View>
          {[...scenarioOptionNames].map(([name, optionNames]) => (
            <View key={name} testID={`scenario-${name}`}>
              <Text style={styles.heading}>{name}</Text>
              <View style={styles.chips}>
                {optionNames.map((optionName) => (
                  <Chip
                    key={optionName}
                    label={optionName}
                    isSelected={optionName === (selection[name] ?? optionNames[0])}
                    onPress={() => useScenarioSelection.setState({ [name]: optionName })}
                  />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: { position: "absolute", top: "42%", left: 0, padding: 3, backgroundColor: "#000000A0" },
  tabText: { fontSize: 10 },
  menu: { backgroundColor: LIGHT_PALETTE.background },
  content: { paddingHorizontal: 16, paddingVertical: 56 },
  heading: { marginTop: 16, marginBottom: 8, fontWeight: "600" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: { padding: 12, borderRadius: 22, backgroundColor: LIGHT_PALETTE.primaryContainer },
  selected: { backgroundColor: LIGHT_PALETTE.primary },
  inverseText: { color: LIGHT_PALETTE.onPrimary },
});
