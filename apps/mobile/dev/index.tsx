import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Fragment, useEffect, useState } from "react";
import { Platform } from "react-native";

import { App } from "@/App";

import { BrowserFrame } from "./browser/BrowserFrame";
import { createDevServices } from "./create-dev-services";
import { DevMenu } from "./DevMenu";
import { registerScenario, useScenarioSelection } from "./scenarios";

const services = createDevServices();
const isBrowser = Platform.OS === "web";
const Frame = isBrowser ? BrowserFrame : Fragment;
const getFontScale = registerScenario("font size (in a browser, after a reload)", {
  device: null,
  "100%": 1,
  "200%": 2,
});

async function loadSelection(): Promise<void> {
  await useScenarioSelection.persist.rehydrate();
  const fontScale = getFontScale();
  if (isBrowser && fontScale) (await import("./browser/font-scale")).emulateFontScale(fontScale);
}

function DevApp() {
  const [isSelectionLoaded, setIsSelectionLoaded] = useState(false);

  useEffect(() => {
    void loadSelection().then(() => setIsSelectionLoaded(true));
  }, []);

  if (!isSelectionLoaded) return null;
  return (
    <Frame>
      <App services={services} />
      <DevMenu />
    </Frame>
  );
}

registerRootComponent(DevApp);
