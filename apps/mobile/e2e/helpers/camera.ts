import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import config from "../../playwright.config";

/** Returns `test.use` options that make Chromium's camera show one of dev/sample-photos. */
export function createCameraOptions(photoName) {
  const directory = mkdtempSync(path.join(tmpdir(), "dramworth-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  // Chromium picks the decoder by extension, and a single JPEG is a valid MJPEG stream.
  const videoPath = path.join(directory, "camera.mjpeg");
  copyFileSync(path.join(__dirname, "../../dev/sample-photos", `${photoName}.jpg`), videoPath);
  const args = [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return { permissions: ["camera"], launchOptions: { ...config.use.launchOptions, args } };
}

/** In a browser, expo-camera reports that it is ready before the first frame has arrived. */
export async function waitForCameraFrame(page) {
  await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0.2);
  // It also mirrors a webcam's preview, which a phone's back camera never does.
  await page.addStyleTag({ content: "video { transform: none !important }" });
}
