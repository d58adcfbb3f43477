import { useEffect, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { BottleDetailsCard } from "@/components/bottle/BottleDetailsCard";
import { BottleHeader } from "@/components/bottle/BottleHeader";
import { Notice } from "@/components/Notice";
import { PriceHistorySection } from "@/components/pro/PriceHistorySection";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSaveResult } from "@/hooks/use-save-result";
import { useAppStore } from "@/hooks/use-stores";
import { useValueEstimate } from "@/hooks/use-value-estimate";
import { selectAlternatives, selectBottlingOptions } from "@/lib/scan/alternatives";
import { getConfidenceLevel } from "@/lib/scan/confidence";
import type { MatchSelection } from "@/stores/scan-store";

import { AlternativesSection } from "./AlternativesSection";
import { AskingPriceCard } from "./AskingPriceCard";
import { BottlingChoice } from "./BottlingChoice";
import { ConfidenceBadge } from "./ConfidenceBadge";
import { OwnedBottleCard } from "./OwnedBottleCard";
import { ResultActions } from "./ResultActions";
import { ResultValueCard } from "./ResultValueCard";

type MatchResultProps = { selection: MatchSelection };

export function MatchResult({ selection }: MatchResultProps) {
  const { match, isChosen } = selection;
  const { t } = useLocalizer();
  const { matches, photoUri, chooseMatch } = useAppStore("scan", (state) => state);
  const price = useValueEstimate(match.catalogId);
  const { isSaving, saveResult } = useSaveResult(selection, price);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The alternatives are at the bottom, and the chosen one's name and price at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [match]);

  const confidenceLevel = isChosen ? "high" : getConfidenceLevel(match.confidence);
  const bottlingOptions = selectBottlingOptions(matches, match);
  // A search result's details repeat the query, which is no label text.
  const matchedDetails = matches.includes(match) ? match.matchedDetails : [];

  return (
    <Screen
      title={t("result.title")}
      footer={<ResultActions isSaving={isSaving} onSave={saveResult} />}
    >
      <ScrollContent ref={scrollRef}>
        <BottleHeader
          identity={match}
          photoUri={photoUri}
          badge={<ConfidenceBadge selection={selection} />}
        />
        {confidenceLevel === "low" && (
          <Notice icon="alert-outline" message={t("result.lowConfidence")} />
        )}
        {bottlingOptions.length > 0 && (
          <BottlingChoice options={bottlingOptions} selectedMatch={match} onChoose={chooseMatch} />
        )}
        <OwnedBottleCard identity={match} />
        <ResultValueCard price={price} catalogId={match.catalogId} />
        <AskingPriceCard
          estimate={price.status === "loaded" ? price.estimate : null}
          isMatchReliable={confidenceLevel === "high"}
        />
        <PriceHistorySection catalogId={match.catalogId} />
        <Section title={t(matchedDetails.length > 0 ? "result.matchedDetails" : "result.details")}>
          <BottleDetailsCard identity={match} matchedDetails={matchedDetails} />
        </Section>
        <AlternativesSection
          alternatives={selectAlternatives(matches, match)}
          isCorrectable={match.catalogId === null}
          onChoose={chooseMatch}
        />
      </ScrollContent>
    </Screen>
  );
}
