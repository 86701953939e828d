import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_FIGURE_FONT_SCALE } from "@/theme";

import { AppText } from "./AppText";
import { Row } from "./Stack";

interface TableRowProps {
  /** The relative width of each column. */
  columnWeights: readonly number[];
  cells: readonly ReactNode[];
  isHeader?: boolean;
}

/** One row of a small table: the first column aligns left, and the figures align right. */
export function TableRow({ columnWeights, cells, isHeader }: TableRowProps) {
  return (
    <Row gap="xs" accessible>
      {cells.map((cell, index) => (
        <View
          key={index}
          style={{
            flex: columnWeights[index],
            alignItems: index === 0 ? "flex-start" : "flex-end",
          }}
        >
          {typeof cell === "string" ? (
            <AppText
              variant={isHeader ? "small" : "label"}
              color={isHeader ? "secondaryText" : "text"}
              align={index === 0 ? undefined : "right"}
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
            >
              {cell}
            </AppText>
          ) : (
            cell
          )}
        </View>
      ))}
    </Row>
  );
}
