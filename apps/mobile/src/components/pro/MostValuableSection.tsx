import { useRouter } from "expo-router";
import { Fragment } from "react";
import { Divider } from "react-native-paper";

import { BottleThumbnail } from "@/components/bottle/BottleThumbnail";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { usePhotoUri } from "@/hooks/use-collection";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useLocalizer } from "@/hooks/use-localizer";
import { type PricedLine, selectMostValuable } from "@/lib/charts/most-valuable";
import { getBottleName, joinFacts } from "@/lib/collection/bottle-name";
import type { CollectionLine } from "@/lib/collection/collection-total";

type MostValuableSectionProps = { lines: CollectionLine[] };

export function MostValuableSection({ lines }: MostValuableSectionProps) {
  const { t } = useLocalizer();
  const topLines = selectMostValuable(lines);

  if (topLines.length === 0) return null;
  return (
    <Section title={t("collectionValue.mostValuable")}>
      <Card hasRows>
        {topLines.map((line, index) => (
          <Fragment key={line.bottle.id}>
            {index > 0 && <Divider />}
            <MostValuableRow {...line} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function MostValuableRow({ bottle, lineTotal }: PricedLine) {
  const { t, formatMoney } = useLocalizer();
  const router = useRouter();
  const photoUri = usePhotoUri(bottle.photoPath);
  const total = formatMoney(lineTotal);
  const isTotalBelow = useIsNarrow(total);
  const count = t("collection.bottleCount", { count: bottle.quantity });
  return (
    <ListRow
      leading={<BottleThumbnail photoUri={photoUri} width={36} />}
      title={getBottleName(bottle)}
      subtitle={joinFacts([isTotalBelow && total, count, bottle.bottling])}
      trailing={isTotalBelow ? undefined : <Text variant="rowPrice">{total}</Text>}
      onPress={() => router.navigate(`/bottle/${bottle.id}`)}
    />
  );
}
