import { View } from "react-native";

import { Button } from "@/components/Button";
import { LoadingState } from "@/components/LoadingState";
import { useLocalizer } from "@/hooks/use-localizer";
import { useNameSearch } from "@/hooks/use-name-search";
import { describeRequestError } from "@/lib/api/describe-request-error";
import type { Match } from "@/lib/api/types";

import { ActionRow } from "./ActionRow";
import { MatchList } from "./MatchList";
import { SearchExamples } from "./SearchExamples";
import { SearchMessage } from "./SearchMessage";

type SearchResultsProps = {
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (match: Match) => void;
  onEnterByHand: () => void;
};

export function SearchResults({ text, onChangeText, onChoose, onEnterByHand }: SearchResultsProps) {
  const { t } = useLocalizer();
  const search = useNameSearch(text);
  const manualEntry = {
    icon: "pencil-outline",
    label: t("manualEntry.title"),
    onPress: onEnterByHand,
  } as const;

  switch (search.status) {
    case "loading":
      return (
        <View>
          <LoadingState />
        </View>
      );
    case "empty":
      return (
        <SearchMessage
          icon="text-search"
          title={t("nameSearch.emptyTitle")}
          message={t("nameSearch.emptyMessage")}
        >
          <SearchExamples onChoose={onChangeText} />
          <Button variant="text" {...manualEntry} />
        </SearchMessage>
      );
    case "offline":
      return (
        <SearchMessage
          icon="wifi-off"
          title={t("nameSearch.offlineTitle")}
          message={t("nameSearch.offlineMessage")}
        >
          <Button {...manualEntry} />
        </SearchMessage>
      );
    case "failed":
      return (
        <SearchMessage
          icon="cloud-alert-outline"
          title={t("nameSearch.failedTitle")}
          message={describeRequestError(search.error, t)}
        >
          <Button icon="refresh" label={t("common.tryAgain")} onPress={search.retry} />
          <Button variant="text" {...manualEntry} />
        </SearchMessage>
      );
    case "loaded":
      return search.matches.length > 0 ? (
        <MatchList matches={search.matches} onChoose={onChoose}>
          <ActionRow {...manualEntry} label={t("nameSearch.notListed")} />
        </MatchList>
      ) : (
        <SearchMessage
          icon="magnify-close"
          title={t("nameSearch.noResultsTitle")}
          message={t("nameSearch.noResultsMessage")}
        >
          <Button {...manualEntry} />
        </SearchMessage>
      );
  }
}
