import { TextEncoder } from "node:util";

// Hermes has TextEncoder and Expo's URL needs it, but jsdom lacks it.
Object.assign(globalThis, { TextEncoder });
