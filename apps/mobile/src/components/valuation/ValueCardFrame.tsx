import type { PropsWithChildren } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useLocalizer } from "@/hooks/use-localizer";

type ValueCardFrameProps = PropsWithChildren<{ notes?: string[] }>;

/** The card of every price state, which always ends with the disclaimer. */
export function ValueCardFrame({ notes = [], children }: ValueCardFrameProps) {
  const { t } = useLocalizer();
  return (
    <Card>
      {children}
      <Text variant="caption">{[...notes, t("common.disclaimer")].join(" ")}</Text>
    </Card>
  );
}
