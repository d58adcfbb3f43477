/** Renders the PNG files in assets/ from assets/mark.svg: `npm run render:icons`. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { LIGHT_PALETTE } from "../src/lib/theme/colors";

const ASSET_DIRECTORY = path.join(__dirname, "../assets");
const { amber, summaryStart, summaryEnd } = LIGHT_PALETTE;
const GRADIENT = `radial-gradient(circle at 50% 58%, ${summaryEnd}, ${summaryStart} 78%)`;

// `markScale` is the mark's share of the side. Android masks all but an adaptive icon's central 61%.
const IMAGES = [
  { name: "icon", size: 1024, markScale: 0.68, color: amber, background: GRADIENT },
  { name: "android-icon-background", size: 432, markScale: 0, color: amber, background: GRADIENT },
  { name: "android-icon-foreground", size: 432, markScale: 0.48, color: amber, background: "none" },
  {
    name: "android-icon-monochrome",
    size: 432,
    markScale: 0.48,
    color: "#FFF",
    background: "none",
  },
  { name: "splash-icon", size: 1024, markScale: 0.86, color: amber, background: "none" },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(path.join(ASSET_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { name, size, markScale, color, background } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<!doctype html>
      <style>
        body { height: 100vh; margin: 0; display: grid; place-items: center; background: ${background} }
        svg { width: ${size * markScale}px; color: ${color} }
      </style>
      ${mark}`);
    await page.screenshot({ path: `${ASSET_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
