import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { ScrollBody } from "@/components/Screen";
import { SegmentBar } from "@/components/SegmentBar";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { AssessmentLine } from "@/features/admission/AssessmentLine";
import { formatFullName } from "@/features/candidate/programme-reference";
import { SampleNotice } from "@/features/catalogue/CatalogueNotices";
import { copyText } from "@/lib/clipboard";
import { MAX_FIGURE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "@/theme";

import { PositionTile } from "../EntryLabel";
import { toggleEntryCheck } from "../list-edits";
import { updateList } from "../list-store";
import type { PreferenceList } from "../preference-list";
import { type DisplayedEntry, useAssessedEntries } from "../use-assessed-entries";

export function AisChecklist({ list }: { list: PreferenceList }) {
  const { t } = useTranslation();
  const entries = useAssessedEntries(list) ?? list.entries;
  const checkedCount = list.entries.filter(({ isChecked }) => isChecked).length;
  return (
    <ScrollBody>
      <SampleNotice />
      <Card
        title={t("lists.ais.progress", { checkedCount, entryCount: entries.length })}
        description={t("lists.ais.instructions")}
      >
        <SegmentBar segments={[{ accent: "green", value: checkedCount }]} total={entries.length} />
      </Card>
      <Notice accent="blue" icon="shield-checkmark" message={t("lists.ais.disclaimer")} />
      <Grid>
        {entries.map((entry) => (
          <ChecklistRow
            key={entry.programmeCode}
            entry={entry}
            onToggle={() =>
              updateList(list.id, (current) => toggleEntryCheck(current, entry.programmeCode))
            }
          />
        ))}
      </Grid>
    </ScrollBody>
  );
}

function ChecklistRow({ entry, onToggle }: { entry: DisplayedEntry; onToggle: () => void }) {
  const { t } = useTranslation();
  const { programmeCode: code, position, isChecked, assessment } = entry;
  const isRejectedByAis =
    assessment?.status === "discontinued" || assessment?.status === "ineligible";
  return (
    <Card style={styles.row}>
      <PositionTile position={position} />
      <Touchable
        accessibilityHint={t("explore.detail.copyCode", { code })}
        onPress={() => copyText(code)}
        style={styles.copyArea}
      >
        <Row>
          <AppText
            variant="title"
            color={isChecked ? "green" : "text"}
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {code}
          </AppText>
          <Icon name="copy-outline" size={16} color="blue" />
        </Row>
        <AppText variant="caption" color="secondaryText">
          {formatFullName(entry)}
        </AppText>
        {isRejectedByAis && (
          <Row wrap>
            <AssessmentLine assessment={assessment} />
          </Row>
        )}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t("lists.ais.entered", { position })}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? "checkmark-circle" : "ellipse-outline"}
          size={32}
          color={isChecked ? "green" : "secondaryText"}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  copyArea: { flex: 1 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
