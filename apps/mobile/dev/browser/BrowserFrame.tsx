import type { PropsWithChildren } from "react";

export function BrowserFrame({ children }: PropsWithChildren) {
  return children;
}
