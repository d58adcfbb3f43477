import { isHttpsUrl } from "@/lib/api/https-url";

import { useLocalizer } from "./use-localizer";
import { useServices } from "./use-services";
import { useToast } from "./use-toast";

/** The returned function opens an HTTPS URL in the in-app browser, and shows a failure. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const showToast = useToast();
  const { t } = useLocalizer();
  const showFailure = () => showToast(t("valueCard.linkFailed"));

  return (url) => {
    if (isHttpsUrl(url)) links.openInAppBrowser(url).catch(showFailure);
    else showFailure();
  };
}
