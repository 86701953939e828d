import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Stack";
import type { Programme } from "@/features/catalogue/types";

export function RestrictionBadges({ programme: { restrictions = [] } }: { programme: Programme }) {
  const { t } = useTranslation();
  if (restrictions.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {restrictions.map((restriction) => (
        <Badge
          key={restriction}
          accent="amber"
          icon="lock-closed"
          label={t(`catalogue.restriction.${restriction}`)}
        />
      ))}
    </Row>
  );
}
