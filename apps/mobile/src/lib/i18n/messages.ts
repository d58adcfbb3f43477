import ar from "./locales/ar.json";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import he from "./locales/he.json";
import it from "./locales/it.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import nl from "./locales/nl.json";
import pt from "./locales/pt.json";
import zhHans from "./locales/zh-Hans.json";

export const MESSAGES = { en, de, fr, es, it, pt, nl, ja, ko, "zh-Hans": zhHans, ar, he };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPath<typeof en>;
