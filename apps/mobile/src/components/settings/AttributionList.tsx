import { Fragment } from "react";
import { Divider } from "react-native-paper";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import type { Attribution } from "@/lib/about/attributions";

type AttributionListProps = { attributions: Attribution[] };

export function AttributionList({ attributions }: AttributionListProps) {
  const { t } = useLocalizer();
  const openLink = useOpenLink();
  return (
    <Card hasRows>
      {attributions.map(({ name, url, message, license = "" }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <ListRow
            title={name}
            subtitle={t(message, { license })}
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={() => openLink(url)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
