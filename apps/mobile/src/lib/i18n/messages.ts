import collection from "./locales/en/collection.json";
import common from "./locales/en/common.json";
import pro from "./locales/en/pro.json";
import scan from "./locales/en/scan.json";
import settings from "./locales/en/settings.json";

const en = { ...common, ...scan, ...collection, ...pro, ...settings };

export const MESSAGES = { en };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPath<typeof en>;
