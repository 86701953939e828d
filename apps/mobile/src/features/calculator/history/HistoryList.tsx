import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useBodyScrollProps } from "@/components/Screen";
import { Touchable } from "@/components/Touchable";
import { createStylesHook, radius, spacing } from "@/theme";

import type { Calculation } from "../calculation";
import { deleteCalculation } from "../calculation-store";
import { CalculationCard } from "../CalculationCard";

const DELETE_BUTTON_WIDTH = 80;

interface HistoryListProps {
  calculations: Calculation[];
  selectedId?: string;
  header: ReactElement;
  onOpen: (calculationId: string) => void;
}

function Separator() {
  return <View style={useStyles().separator} />;
}

export function HistoryList({ calculations, selectedId, header, onOpen }: HistoryListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SwipeListView
      {...useBodyScrollProps()}
      data={calculations}
      keyExtractor={({ id }) => id}
      disableRightSwipe
      recalculateHiddenLayout
      rightOpenValue={-(DELETE_BUTTON_WIDTH + spacing.md)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" align="center" style={styles.hint}>
          {t("calculator.history.swipeHint")}
        </AppText>
      }
      renderItem={({ item, index }) => (
        // SwipeListView wraps any other element in a touchable of its own, which hides the card's
        // actions from screen readers, so the card's `onPress` must be at the top level.
        <CalculationCard
          calculation={item}
          isSelected={item.id === selectedId}
          title={
            item.name || t("calculator.history.untitled", { number: calculations.length - index })
          }
          onPress={() => onOpen(item.id)}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={() => deleteCalculation(item)}
        />
      )}
      renderHiddenItem={({ item }) => (
        <View style={styles.hiddenRow}>
          <Touchable onPress={() => deleteCalculation(item)} style={styles.deleteButton}>
            <Icon name="trash" color="onPrimary" />
            <AppText variant="badge" color="onPrimary">
              {t("common.delete")}
            </AppText>
          </Touchable>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { marginBottom: spacing.md },
  separator: { height: spacing.sm },
  hint: { marginTop: spacing.md },
  // The padding keeps the button from showing around the card's corners.
  hiddenRow: { flex: 1, alignItems: "flex-end", padding: spacing.xs },
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
    borderRadius: radius.card,
  },
}));
