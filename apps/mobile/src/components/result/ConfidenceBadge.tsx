import { View } from "react-native";

import { Badge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { useLocalizer } from "@/hooks/use-localizer";
import { type ConfidenceLevel, getConfidenceLevel } from "@/lib/scan/confidence";
import type { Tone } from "@/lib/theme/colors";
import type { MatchSelection } from "@/stores/scan-store";

const APPEARANCES: Record<ConfidenceLevel, { icon: IconName; tone: Tone }> = {
  high: { icon: "check-decagram", tone: "success" },
  medium: { icon: "circle-half-full", tone: "accent" },
  low: { icon: "alert-outline", tone: "warning" },
};

type ConfidenceBadgeProps = { selection: MatchSelection };

export function ConfidenceBadge({ selection: { match, isChosen } }: ConfidenceBadgeProps) {
  const { t, formatPercent } = useLocalizer();
  if (isChosen) return <Badge icon="check" tone="accent" label={t("result.confidence.chosen")} />;

  const level = getConfidenceLevel(match.confidence);
  const confidence = t(`result.confidence.${level}`, { percent: formatPercent(match.confidence) });
  return (
    <View accessible aria-label={t("result.confidence.label", { confidence })}>
      <Badge label={confidence} {...APPEARANCES[level]} />
    </View>
  );
}
