import type { ReactNode } from "react";

import type { AccentName } from "@/theme";

import { AppText } from "./AppText";
import { type IconName, IconTile } from "./Icon";
import { Column, Row } from "./Stack";

export interface LabelRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  accent?: AccentName;
}

/** An icon, a title over a description, and a trailing control. */
export function LabelRow({
  title,
  description,
  icon,
  accent = "blue",
  children,
}: LabelRowProps & { children?: ReactNode }) {
  return (
    <Row gap="md">
      {icon && <IconTile name={icon} accent={accent} />}
      <Column fill>
        <AppText variant="strong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}
