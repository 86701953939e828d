import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { RestrictionBadges } from "@/features/admission/RestrictionBadges";
import { type Catalogue, getUniversity } from "@/features/catalogue/catalogue";
import { ScoreTypeBadge } from "@/features/catalogue/ScoreTypeBadge";
import type { Programme } from "@/features/catalogue/types";
import { copyText } from "@/lib/clipboard";
import { joinDetails } from "@/lib/text";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { useProgrammeLabels } from "../use-programme-labels";

interface ProgrammeHeadingProps {
  catalogue: Catalogue;
  programme: Programme;
  onOpenUniversity: () => void;
}

export function ProgrammeHeading({
  catalogue,
  programme,
  onOpenUniversity,
}: ProgrammeHeadingProps) {
  const { t } = useTranslation();
  const labels = useProgrammeLabels(catalogue);
  const { code, name, department, faculty, city, scoreType, educationType } = programme;
  const englishName = labels.translateDepartment(department);
  const facts = [
    labels.getUniversityKind(programme),
    labels.getTuition(programme),
    labels.getDuration(programme),
    labels.getLanguage(programme),
    educationType === "formal" ? undefined : labels.getEducationType(programme),
  ].filter((fact) => fact !== undefined);

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        {englishName !== undefined && <AppText color="secondaryText">{englishName}</AppText>}
        <Touchable role="link" onPress={onOpenUniversity} style={styles.university}>
          <AppText variant="strong" color="blue">
            {getUniversity(catalogue, programme).name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails([faculty, city])}
          </AppText>
        </Touchable>
      </View>
      <Row wrap>
        <ScoreTypeBadge scoreType={scoreType} />
        {facts.map((fact) => (
          <Badge key={fact} label={fact} />
        ))}
        <Touchable
          aria-label={t("explore.detail.copyCode", { code })}
          hitSlop={spacing.md}
          onPress={() => copyText(code)}
        >
          <Badge icon="copy-outline" accent="blue" label={code} />
        </Touchable>
      </Row>
      <RestrictionBadges programme={programme} />
    </>
  );
}

const styles = StyleSheet.create({
  university: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.xs },
});
