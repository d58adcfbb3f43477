import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Fragment, useEffect, useState } from "react";
import { Platform } from "react-native";

import { App } from "@/App";

import { BrowserFrame } from "./browser/BrowserFrame";
import { createDevServices } from "./create-dev-services";
import { DevMenu } from "./DevMenu";
import { useScenarioSelection } from "./scenarios";

const services = createDevServices();
const Frame = Platform.OS === "web" ? BrowserFrame : Fragment;

function DevApp() {
  const [isSelectionLoaded, setIsSelectionLoaded] = useState(false);

  useEffect(() => {
    void useScenarioSelection.persist.rehydrate()?.then(() => setIsSelectionLoaded(true));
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
