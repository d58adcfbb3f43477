import { useRouter } from "expo-router";

import { ActionRow } from "@/components/search/ActionRow";
import { MatchList } from "@/components/search/MatchList";
import { Section } from "@/components/Section";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Match } from "@/lib/api/types";

// A smaller confidence would round to "0%".
const MIN_DISPLAYED_CONFIDENCE = 0.005;

type AlternativesSectionProps = {
  alternatives: Match[];
  /** Set for a match outside the catalog, whose name is label text that may be misread. */
  isCorrectable: boolean;
  onChoose: (match: Match) => void;
};

export function AlternativesSection({
  alternatives,
  isCorrectable,
  onChoose,
}: AlternativesSectionProps) {
  const { t, formatPercent } = useLocalizer();
  const router = useRouter();
  const formatConfidence = ({ confidence }: Match) =>
    confidence < MIN_DISPLAYED_CONFIDENCE ? undefined : formatPercent(confidence);

  return (
    <Section title={t("result.alternatives")}>
      <MatchList matches={alternatives} getValue={formatConfidence} onChoose={onChoose}>
        {isCorrectable && (
          <ActionRow
            icon="pencil-outline"
            label={t("result.correctDetails")}
            onPress={() => router.navigate("/manual-entry?origin=result")}
          />
        )}
        <ActionRow
          icon="magnify"
          label={t("nameSearch.title")}
          onPress={() => router.navigate("/search")}
        />
      </MatchList>
    </Section>
  );
}
