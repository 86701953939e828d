import { AppText } from "./AppText";
import { Row } from "./Stack";

export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <Row spread wrap accessible>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}
