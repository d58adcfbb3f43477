import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useLocalizer } from "@/hooks/use-localizer";
import { type PaywallProblem, usePaywall } from "@/hooks/use-paywall";
import { RESTORE_MESSAGES } from "@/hooks/use-restore-purchase";
import type { MessageKey } from "@/lib/i18n/messages";

type ProblemNotice = Pick<ComponentProps<typeof Notice>, "icon" | "tone"> & { key: MessageKey };

const NOTICES: Record<PaywallProblem, ProblemNotice> = {
  purchaseCancelled: { key: "paywall.cancelled", icon: "information-outline", tone: "neutral" },
  purchaseFailed: { key: "paywall.failed", icon: "alert-circle-outline", tone: "error" },
  notFound: { key: RESTORE_MESSAGES.notFound, icon: "information-outline", tone: "neutral" },
  storeUnreachable: { key: RESTORE_MESSAGES.storeUnreachable, icon: "cloud-off-outline" },
  storeUnavailable: { key: RESTORE_MESSAGES.storeUnavailable, icon: "store-off-outline" },
};

export function PaywallActions() {
  const { t, isRtl } = useLocalizer();
  const paywall = usePaywall();
  const { price, problem, isPurchasing, isRestoring } = paywall;
  const notice = problem && NOTICES[problem];
  // Without isolation, right-to-left text moves the symbol of "£9.99" behind the digits.
  const priceText = isRtl ? `\u2068${price}\u2069` : `${price}`;

  return (
    <View style={styles.actions}>
      {notice && <Notice message={t(notice.key)} icon={notice.icon} tone={notice.tone} />}
      {price === undefined ? (
        <Button
          variant="tonal"
          label={t(paywall.isLoadingPrice ? "paywall.loadingPrice" : "common.tryAgain")}
          icon="refresh"
          isLoading={paywall.isLoadingPrice}
          onPress={paywall.reloadPrice}
          style={styles.mainButton}
        />
      ) : (
        <Button
          label={isPurchasing ? t("paywall.purchasing") : t("paywall.buy", { price: priceText })}
          isLoading={isPurchasing}
          isDisabled={isRestoring}
          onPress={paywall.buyPro}
          style={styles.mainButton}
        />
      )}
      <Button
        variant="text"
        label={t("restorePurchase.action")}
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={paywall.restorePro}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 4, paddingHorizontal: 24, paddingVertical: 8 },
  mainButton: { minHeight: 54, marginTop: 4, borderRadius: 27 },
});
