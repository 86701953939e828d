import { StyleSheet } from "react-native";

import { type AccentName, radius, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";

interface NoticeProps {
  message: string;
  accent?: AccentName;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, accent = "amber", icon = "warning", action }: NoticeProps) {
  const { accents } = useColors();
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: accents[accent].tint }]}>
      <Row>
        <Icon name={icon} color={accent} />
        <Column fill>
          <AppText variant="badge" color={accent}>
            {message}
          </AppText>
        </Column>
      </Row>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
