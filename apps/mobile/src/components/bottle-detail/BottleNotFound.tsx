import { useRouter } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollContent } from "@/components/ScrollContent";
import { useLocalizer } from "@/hooks/use-localizer";

export function BottleNotFound() {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <ScrollContent>
      <EmptyState
        icon="bottle-wine-outline"
        title={t("bottleDetail.notFound.title")}
        message={t("bottleDetail.notFound.message")}
      >
        <Button
          label={t("bottleDetail.notFound.action")}
          onPress={() => router.dismissTo("/collection")}
        />
      </EmptyState>
    </ScrollContent>
  );
}
