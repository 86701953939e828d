import { StyleSheet, View } from "react-native";

import { AddToggle } from "@/components/AddToggle";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { assessProgramme } from "@/features/admission/assessment";
import { createProgrammeReference, formatFullName } from "@/features/candidate/programme-reference";
import type { Catalogue } from "@/features/catalogue/catalogue";
import type { Programme } from "@/features/catalogue/types";
import { ProgrammeSummary } from "@/features/explore/ProgrammeSummary";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

interface SuggestionCardProps {
  catalogue: Catalogue;
  programme: Programme;
  rank: number;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function SuggestionCard({
  catalogue,
  programme,
  rank,
  isSelected,
  onToggle,
  onOpen,
}: SuggestionCardProps) {
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen}>
        <ProgrammeSummary
          catalogue={catalogue}
          programme={programme}
          assessment={assessProgramme(programme, rank)}
          trailingWidth={MIN_TOUCH_SIZE + spacing.sm}
        />
      </Touchable>
      <View style={styles.toggle}>
        <AddToggle
          label={formatFullName(createProgrammeReference(catalogue, programme))}
          isAdded={isSelected}
          onPress={onToggle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  toggle: { position: "absolute", top: spacing.md, right: spacing.md },
});
