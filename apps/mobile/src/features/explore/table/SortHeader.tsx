import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { borderWidth, createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { DEFAULT_SORT_ORDERS, type SortOrder } from "./list-programmes";
import { RANK_COLUMN_WIDTH } from "./ProgrammeTableRow";

interface SortHeaderProps {
  title: string;
  sortOrder: SortOrder;
  onChange: (sortOrder: SortOrder) => void;
}

export function SortHeader({ title, sortOrder, onChange }: SortHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAscending } = sortOrder;
  const direction = isAscending ? t("explore.table.ascending") : t("explore.table.descending");
  return (
    <Row gap="xs" style={styles.header}>
      <Column fill>
        <AppText variant="small" color="secondaryText">
          {title}
        </AppText>
      </Column>
      {Object.values(DEFAULT_SORT_ORDERS).map((defaultOrder) => {
        const { column } = defaultOrder;
        const isActive = column === sortOrder.column;
        return (
          <Touchable
            key={column}
            aria-label={t(`explore.table.sortBy.${column}`)}
            aria-valuetext={isActive ? direction : undefined}
            onPress={() =>
              onChange(isActive ? { column, isAscending: !isAscending } : defaultOrder)
            }
            style={styles.sortButton}
          >
            <AppText variant="badge" color={isActive ? "blue" : "secondaryText"}>
              {t(`explore.column.${column}`)}
            </AppText>
            {isActive && (
              <Icon name={isAscending ? "arrow-up" : "arrow-down"} size={14} color="blue" />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: borderWidth.outline,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  sortButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xxs,
    minWidth: RANK_COLUMN_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
