import { ListRow } from "@/components/ListRow";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Match } from "@/lib/api/types";
import { getBottleName, getSizeLabel, joinFacts } from "@/lib/collection/bottle-name";

type MatchRowProps = { match: Match; value?: string; onPress: () => void };

/** The subtitle holds what tells two bottlings of the same name apart. */
export function MatchRow({ match, value, onPress }: MatchRowProps) {
  const localizer = useLocalizer();
  const { t, formatPercent } = localizer;
  const { abv, bottler, bottling } = match;
  const subtitle = joinFacts([
    bottler,
    bottling,
    getSizeLabel(match, localizer),
    abv !== null && t("bottleDetails.strength", { percent: formatPercent(abv / 100, 2) }),
  ]);
  return (
    <ListRow
      title={getBottleName(match)}
      subtitle={subtitle || t("identity.distilleryBottling")}
      value={value}
      onPress={onPress}
    />
  );
}
