import { useRouter } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocalizer } from "@/hooks/use-localizer";

export default function NotFoundScreen() {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Screen title="Dramworth">
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title={t("notFound.title")}
          message={t("notFound.message")}
        >
          <Button
            label={t("notFound.action")}
            icon="camera-outline"
            onPress={() => router.replace("/")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
