import { type Href, useRouter } from "expo-router";

import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";

type LinkRowProps = { icon: IconName; title: string; value?: string; href: Href };

export function LinkRow({ icon, title, value, href }: LinkRowProps) {
  const router = useRouter();
  return (
    <ListRow
      leading={<Icon name={icon} color="primary" />}
      title={title}
      value={value}
      onPress={() => router.navigate(href)}
    />
  );
}
