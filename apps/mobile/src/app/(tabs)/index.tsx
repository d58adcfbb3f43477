import { Screen } from "@/components/Screen";
import { useLocalizer } from "@/hooks/use-localizer";

export default function TabScreen() {
  const { t } = useLocalizer();
  return <Screen isTab title={t("tabs.scan")} />;
}
