import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { BAND_STYLES } from "@/features/admission/band-styles";
import type { Catalogue } from "@/features/catalogue/catalogue";

import { findFilterToLoosen } from "./filter-advice";
import { STRATEGY_RULES } from "./strategies";
import type { BandSuggestions, RobotQuery } from "./suggest-programmes";

interface ShortageNoticeProps {
  catalogue: Catalogue;
  query: RobotQuery;
  group: BandSuggestions;
}

interface BandHeadingProps extends ShortageNoticeProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function BandHeading({ catalogue, query, group, isExpanded, onToggle }: BandHeadingProps) {
  const { t } = useTranslation();
  const { band, picks, matchCount } = group;
  const { icon, accent } = BAND_STYLES[band];
  return (
    <Column gap="xs">
      <Row>
        <Icon name={icon} color={accent} />
        <Column fill>
          <AppText variant="subheading" role="heading">
            {t(`admission.band.${band}`)}
          </AppText>
        </Column>
        {matchCount > picks.length && (
          <TextButton
            label={
              isExpanded
                ? t("robot.suggestions.collapse")
                : t("robot.suggestions.showAll", { count: matchCount })
            }
            onPress={onToggle}
          />
        )}
      </Row>
      {picks.length < STRATEGY_RULES[query.strategy].bandCounts[band] && (
        <ShortageNotice catalogue={catalogue} query={query} group={group} />
      )}
    </Column>
  );
}

function ShortageNotice({ catalogue, query, group }: ShortageNoticeProps) {
  const { t } = useTranslation();
  const filterName = useMemo(
    () => findFilterToLoosen(catalogue, query, group),
    [catalogue, query, group],
  );
  const advice = filterName
    ? t("robot.suggestions.loosenFilter", { filter: t(`explore.filters.name.${filterName}`) })
    : t("robot.suggestions.noSingleFilter");
  return (
    <Notice
      accent="grey"
      icon="funnel"
      message={`${t("robot.suggestions.shortage", { count: group.picks.length })} ${advice}`}
    />
  );
}
