import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";

export function FieldError({ message }: { message: string }) {
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="red" />
      <Column fill>
        <AppText role="alert" aria-live="polite" variant="badge" color="red">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}
