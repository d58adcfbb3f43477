/** Draws the sample photos: `CHROMIUM_PATH=… npx tsx dev/sample-photos/generate-photos.ts`. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

const WIDTH = 768;
const HEIGHT = 1024;
const FONT_PATH =
  require.resolve("@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf");

type Sample = {
  brand: string;
  age: number;
  description: string;
  origin: string;
  abv: number;
  /** The liquid's darkest, middle and lightest color. */
  liquid: [string, string, string];
  paper: string;
  capsule: string;
};

// The labels share one plain layout, so that none imitates a brand's own design.
const SAMPLES: Record<string, Sample> = {
  "springbank-15": {
    brand: "SPRINGBANK",
    age: 15,
    description: "CAMPBELTOWN",
    origin: "SCOTCH",
    abv: 46,
    liquid: ["#3A1A05", "#B8681A", "#F4C583"],
    paper: "#F4EAD8",
    capsule: "#1D1712",
  },
  "lagavulin-16": {
    brand: "LAGAVULIN",
    age: 16,
    description: "ISLAY",
    origin: "SCOTCH",
    abv: 43,
    liquid: ["#2C1504", "#8F4D12", "#E0AA63"],
    paper: "#E9E6DC",
    capsule: "#26323A",
  },
  "macallan-18-sherry-oak": {
    brand: "MACALLAN",
    age: 18,
    description: "SHERRY OAK",
    origin: "SCOTCH",
    abv: 43,
    liquid: ["#2E0C03", "#93360D", "#E89A5C"],
    paper: "#F2E3CE",
    capsule: "#4A1714",
  },
  "yamazaki-12": {
    brand: "YAMAZAKI",
    age: 12,
    description: "OSAKA",
    origin: "JAPANESE",
    abv: 43,
    liquid: ["#4A2A06", "#CF9228", "#FBE2A2"],
    paper: "#F6F1E6",
    capsule: "#33291C",
  },
};

function drawBottle({
  brand,
  age,
  description,
  origin,
  abv,
  liquid,
  paper,
  capsule,
}: Sample): string {
  const [dark, middle, light] = liquid;
  const outline =
    "M340 60h88v120c0 50 132 70 132 180v560q0 36-36 36H244q-36 0-36-36V360c0-110 132-130 132-180z";
  return `
    <svg width="${WIDTH}" height="${HEIGHT}" font-family="Label" text-anchor="middle">
      <radialGradient id="wall" cy=".38" r=".75">
        <stop stop-color="#7A5630"/><stop offset="1" stop-color="#2B1B0E"/>
      </radialGradient>
      <linearGradient id="liquid">
        <stop stop-color="${dark}"/><stop offset=".22" stop-color="${middle}"/>
        <stop offset=".32" stop-color="${light}"/><stop offset=".42" stop-color="${middle}"/>
        <stop offset="1" stop-color="${dark}"/>
      </linearGradient>
      <linearGradient id="curvature">
        <stop stop-opacity=".28"/><stop offset=".2" stop-opacity="0"/>
        <stop offset=".62" stop-opacity="0"/><stop offset="1" stop-opacity=".36"/>
      </linearGradient>
      <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="10"/></filter>
      <rect width="100%" height="100%" fill="url(#wall)"/>
      <rect y="890" width="100%" height="134" fill="#1A1009"/>
      <ellipse cx="410" cy="956" rx="230" ry="20" filter="url(#blur)"/>
      <path d="${outline}" fill="url(#liquid)"/>
      <path d="M208 915q176 22 352 0v5q0 36-36 36H244q-36 0-36-36z" fill="${light}" opacity=".22"/>
      <rect x="334" y="36" width="100" height="134" rx="8" fill="${capsule}"/>
      <path d="M334 76h100M334 156h100" stroke="#C9A25C" stroke-width="3"/>
      <rect x="356" y="36" width="12" height="134" fill="#FFF" opacity=".12"/>
      <path d="M218 372q166 14 332 0v370q-166 14-332 0z" fill="${paper}"/>
      <path d="M231 387q153 13 306 0v342q-153 13-306 0z" fill="none" stroke="#B58B3E" stroke-width="2"/>
      <g fill="#241A10">
        <text x="384" y="462" font-size="39">${brand}</text>
        <text x="384" y="500" font-size="20" letter-spacing="2">${description}</text>
        <text x="384" y="596" font-size="92">${age}</text>
        <text x="384" y="630" font-size="20" letter-spacing="1">YEARS OLD</text>
        <text x="384" y="676" font-size="16">SINGLE MALT ${origin} WHISKY</text>
        <text x="384" y="708" font-size="18">70cl · ${abv}% vol</text>
      </g>
      <path d="${outline}" fill="url(#curvature)"/>
    </svg>`;
}

async function generatePhotos(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: WIDTH, height: HEIGHT } });
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH).toString("base64")}`;
  const style = `body { margin: 0 } @font-face { font-family: Label; src: url(${fontUrl}) }`;
  for (const [name, sample] of Object.entries(SAMPLES)) {
    await page.setContent(`<meta charset="utf-8"><style>${style}</style>${drawBottle(sample)}`);
    await page.screenshot({ path: path.join(__dirname, `${name}.jpg`), quality: 85 });
  }
  await browser.close();
}

void generatePhotos();
