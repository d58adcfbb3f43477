import { ListRow } from "@/components/ListRow";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Match } from "@/lib/api/types";
import { getBottleName, getBottlingLabel, joinFacts } from "@/lib/collection/bottle-name";

type MatchRowProps = { match: Match; value?: string; onPress: () => void };

/** The subtitle holds what tells two bottlings of the same name apart. */
export function MatchRow({ match, value, onPress }: MatchRowProps) {
  const { t, formatNumber, formatPercent } = useLocalizer();
  const { abv, volumeMl } = match;
  const subtitle = joinFacts([
    getBottlingLabel(match, t),
    abv !== null && t("bottleDetails.strength", { percent: formatPercent(abv / 100, 2) }),
    volumeMl !== null && t("bottleDetails.volume", { volume: formatNumber(volumeMl) }),
  ]);
  return (
    <ListRow title={getBottleName(match)} subtitle={subtitle} value={value} onPress={onPress} />
  );
}
