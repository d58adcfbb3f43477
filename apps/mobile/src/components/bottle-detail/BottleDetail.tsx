import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Badge } from "@/components/Badge";
import { BottleDetailsCard } from "@/components/bottle/BottleDetailsCard";
import { BottleHeader } from "@/components/bottle/BottleHeader";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { PriceHistorySection } from "@/components/pro/PriceHistorySection";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { usePhotoUri } from "@/hooks/use-collection";
import { useLocalizer } from "@/hooks/use-localizer";
import { useAppStore } from "@/hooks/use-stores";
import type { BottleRecord } from "@/lib/collection/bottle";
import { getBottleName } from "@/lib/collection/bottle-name";

import { OwnershipCard } from "./OwnershipCard";
import { PhotoViewer } from "./PhotoViewer";
import { SnapshotCard } from "./SnapshotCard";

type BottleDetailProps = { record: BottleRecord; isJustSaved: boolean };

export function BottleDetail({ record, isJustSaved }: BottleDetailProps) {
  const { t, formatDate } = useLocalizer();
  const router = useRouter();
  const isOnline = useAppStore("network", (state) => state.isOnline);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { bottle } = record;
  const photoUri = usePhotoUri(bottle.photoPath);
  const name = getBottleName(bottle);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFocused = useIsFocused();
  const matchKey = `${bottle.catalogId} ${name}`;
  const shownMatchKey = useRef(matchKey);

  // Change match is at the bottom, and the new name and value at the top.
  // A covered screen cannot scroll.
  useEffect(() => {
    if (!isFocused || shownMatchKey.current === matchKey) return;
    shownMatchKey.current = matchKey;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isFocused, matchKey]);

  function openMatchSearch(): void {
    router.navigate({ pathname: "/search", params: { bottleId: bottle.id } });
  }

  return (
    <ScrollContent ref={scrollRef}>
      <BottleHeader
        identity={bottle}
        photoUri={photoUri}
        onPhotoPress={photoUri ? () => setIsPhotoOpen(true) : undefined}
        badge={
          isJustSaved ? (
            <Badge tone="success" icon="check" label={t("bottleDetail.saved")} />
          ) : (
            <Badge label={t("bottleDetail.added", { date: formatDate(bottle.createdAt) })} />
          )
        }
      />
      <SnapshotCard record={record} onFindMatch={openMatchSearch} />
      <PriceHistorySection catalogId={bottle.catalogId} />
      <Section title={t("bottleDetail.yourBottle")}>
        <OwnershipCard record={record} />
      </Section>
      <Section title={t("bottleDetail.details")}>
        <BottleDetailsCard identity={bottle} />
      </Section>
      <Card hasRows>
        <ListRow
          title={t("bottleDetail.changeMatch")}
          subtitle={t("bottleDetail.changeMatchHint")}
          leading={<IconCircle name="swap-horizontal" />}
          isDisabled={!isOnline}
          onPress={openMatchSearch}
        />
      </Card>
      {isPhotoOpen && photoUri ? (
        <PhotoViewer
          photoUri={photoUri}
          label={t("bottleDetail.photo", { name })}
          onClose={() => setIsPhotoOpen(false)}
        />
      ) : null}
    </ScrollContent>
  );
}
