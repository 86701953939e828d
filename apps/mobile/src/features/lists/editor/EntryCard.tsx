import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import type { DragHandle } from "@/components/ReorderableList";
import { Column, Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { Touchable } from "@/components/Touchable";
import { RiskBadge } from "@/features/admission/RiskBadge";
import {
  createProgrammeReference,
  type ProgrammeReference,
} from "@/features/candidate/programme-reference";
import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { ProgrammeSummary } from "@/features/explore/ProgrammeSummary";
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from "@/theme";

import { PositionTile } from "../EntryLabel";
import type { DisplayedEntry } from "../use-assessed-entries";

interface EntryCardProps extends DragHandle {
  entry: DisplayedEntry;
  onPress: () => void;
  onReplace: (reference: ProgrammeReference) => void;
}

export function EntryCard({ entry, isDragging, startDrag, onPress, onReplace }: EntryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const catalogue = useCatalogue();
  const { position, programme, assessment } = entry;
  const isDiscontinued = assessment?.status === "discontinued";
  const successor = isDiscontinued && catalogue?.programmesByPreviousCode.get(entry.programmeCode);

  return (
    <Card
      style={[styles.card, isDiscontinued && styles.discontinued, isDragging && styles.dragging]}
    >
      <Touchable accessibilityHint={t("lists.entry.hint")} onPress={onPress}>
        <Row style={styles.content}>
          <PositionTile position={position} />
          <Column fill>
            {catalogue && programme && assessment ? (
              <ProgrammeSummary
                catalogue={catalogue}
                programme={programme}
                assessment={assessment}
                trailingWidth={spacing.xxxl}
              />
            ) : (
              <SavedNames entry={entry} />
            )}
          </Column>
        </Row>
      </Touchable>
      {catalogue && successor && (
        <TextButton
          icon="swap-horizontal"
          label={t("lists.entry.useNewCode", { code: successor.code })}
          onPress={() => onReplace(createProgrammeReference(catalogue, successor))}
        />
      )}
      <Pressable
        aria-label={t("lists.entry.drag", { position })}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} />
      </Pressable>
    </Card>
  );
}

function SavedNames({
  entry: { universityName, programmeName, assessment },
}: {
  entry: DisplayedEntry;
}) {
  return (
    <Column gap="xxs" style={useStyles().savedNames}>
      <AppText variant="strong" color={assessment ? "secondaryText" : "text"}>
        {universityName}
      </AppText>
      <AppText color="secondaryText">{programmeName}</AppText>
      {assessment && <RiskBadge assessment={assessment} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingHorizontal: spacing.md },
  content: { alignItems: "flex-start" },
  discontinued: { backgroundColor: colors.background },
  dragging: { borderColor: colors.primary, borderBottomColor: colors.primary },
  savedNames: { alignItems: "flex-start", paddingRight: spacing.xxxl },
  handle: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE + spacing.xs,
    height: MIN_TOUCH_SIZE + spacing.md,
    alignItems: "center",
    justifyContent: "center",
  },
}));
