import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";

import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SearchResults } from "@/components/search/SearchResults";
import { SearchField } from "@/components/SearchField";
import { useChooseSearchResult } from "@/hooks/use-choose-search-result";
import { useLocalizer } from "@/hooks/use-localizer";
import { MAX_QUERY_LENGTH } from "@/services/identify-client";

/** With `bottleId`, this is "Change match" for a saved bottle. */
export default function SearchScreen() {
  const { t } = useLocalizer();
  const router = useRouter();
  const { bottleId } = useLocalSearchParams<{ bottleId?: string }>();
  const [text, setText] = useState("");
  const chooseResult = useChooseSearchResult(bottleId);

  function openManualEntry(): void {
    router.navigate({ pathname: "/manual-entry", params: { name: text.trim(), bottleId } });
  }

  return (
    <Screen title={t(bottleId ? "nameSearch.changeMatchTitle" : "nameSearch.title")}>
      <ScrollContent>
        <SearchField
          autoFocus
          label={t("nameSearch.title")}
          placeholder={t("nameSearch.placeholder")}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <SearchResults
          text={text}
          onChangeText={setText}
          onChoose={chooseResult}
          onEnterByHand={openManualEntry}
        />
      </ScrollContent>
    </Screen>
  );
}
