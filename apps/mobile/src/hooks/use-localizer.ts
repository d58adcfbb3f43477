import { createContext, use } from "react";

import { createLocalizer, type Localizer } from "@/lib/i18n/localizer";

export const LocalizerContext = createContext(createLocalizer("en"));

export function useLocalizer(): Localizer {
  return use(LocalizerContext);
}
