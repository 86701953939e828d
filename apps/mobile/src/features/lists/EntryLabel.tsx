import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/Stack";
import type { ProgrammeReference } from "@/features/candidate/programme-reference";
import { createStylesHook, MAX_FIGURE_FONT_SCALE, radius, spacing } from "@/theme";

export function PositionTile({ position }: { position: number }) {
  return (
    <View style={useStyles().tile}>
      <AppText variant="badge" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {position}
      </AppText>
    </View>
  );
}

/** An entry by its saved names, which needs no catalogue. */
export function EntryLabel({
  position,
  reference,
}: {
  position: number;
  reference: ProgrammeReference;
}) {
  return (
    <Row gap="md">
      <PositionTile position={position} />
      <Column fill>
        <AppText variant="label">{reference.universityName}</AppText>
        <AppText variant="caption" color="secondaryText">
          {reference.programmeName}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: spacing.xxxl,
    height: spacing.xxxl,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.muted,
    borderRadius: radius.badge,
  },
}));
