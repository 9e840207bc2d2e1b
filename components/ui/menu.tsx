import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconCircle, type IconCircleVariant } from "@/components/ui/icon-button";
import { useServices, type MenuItem, type MenuProps } from "@/hooks/use-services";

export function Menu(props: MenuProps): ReactNode {
  const { controls } = useServices();
  return <controls.Menu {...props} />;
}

export function OverflowMenu({
  items,
  variant,
}: {
  items: MenuItem[];
  variant: IconCircleVariant;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Menu label={t("common.moreActions")} items={items}>
      <IconCircle icon="more-horiz" variant={variant} />
    </Menu>
  );
}
