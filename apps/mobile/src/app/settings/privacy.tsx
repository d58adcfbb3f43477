import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { TopicCard } from "@/components/settings/TopicCard";
import { useLocalizer } from "@/hooks/use-localizer";

const TOPICS = [
  { name: "photos", icon: "camera-outline" },
  { name: "collection", icon: "cellphone-lock" },
  { name: "account", icon: "account-off-outline" },
  { name: "ads", icon: "bullhorn-outline" },
] as const;

export default function PrivacyScreen() {
  const { t } = useLocalizer();
  return (
    <Screen title={t("privacy.title")}>
      <ScrollContent>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`privacy.${name}Title`)}
            message={t(`privacy.${name}Message`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
