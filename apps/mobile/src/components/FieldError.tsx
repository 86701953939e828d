import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";

export function FieldError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="red" />
      <Column fill>
        <AppText role="alert" variant="badge" color="red">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}
