import { useRouter } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocalizer } from "@/hooks/use-localizer";

export function NotIdentified() {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Screen title={t("result.title")}>
      <ScrollContent>
        <EmptyState
          icon="image-search-outline"
          title={t("result.notIdentifiedTitle")}
          message={t("result.notIdentifiedMessage")}
        >
          <Button
            icon="camera-outline"
            label={t("common.tryAgain")}
            onPress={() => router.dismissTo("/")}
          />
          <Button
            variant="text"
            label={t("nameSearch.title")}
            onPress={() => router.navigate("/search")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
