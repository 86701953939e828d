import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { PageModal } from "@/components/PageModal";
import { ScrollBody } from "@/components/Screen";
import { RankField } from "@/features/candidate/RankField";
import { parseRank } from "@/features/candidate/ranks";

import { ChipFilter } from "./ChipFilter";
import { FilterForm, type FilterFormProps } from "./FilterForm";
import { DEGREE_LEVELS, NO_FILTERS } from "./programme-filters";

const RANK_BOUNDS = ["bestRank", "worstRank"] as const;

interface FilterModalProps extends FilterFormProps {
  matchCount: number;
  onClose: () => void;
}

export function FilterModal({
  catalogue,
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterModalProps) {
  const { t } = useTranslation();
  const [rankTexts, setRankTexts] = useState({
    bestRank: String(filters.bestRank ?? ""),
    worstRank: String(filters.worstRank ?? ""),
  });

  function clearFilters() {
    setRankTexts({ bestRank: "", worstRank: "" });
    onChange(NO_FILTERS);
  }

  return (
    <PageModal
      title={t("explore.filters.title")}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t("explore.filters.clear")} onPress={clearFilters} />
          <Button fill label={t("explore.filters.show", { count: matchCount })} onPress={onClose} />
        </>
      }
    >
      <ScrollBody>
        <FilterForm catalogue={catalogue} filters={filters} onChange={onChange}>
          <Card title={t("explore.filters.rankRange")}>
            <Grid phoneColumnCount={2}>
              {RANK_BOUNDS.map((bound) => (
                <RankField
                  key={bound}
                  label={t(`explore.filters.${bound}`)}
                  text={rankTexts[bound]}
                  onChange={(text) => {
                    setRankTexts({ ...rankTexts, [bound]: text });
                    onChange({ ...filters, [bound]: parseRank(text) });
                  }}
                />
              ))}
            </Grid>
          </Card>
          <ChipFilter
            title={t("explore.detail.duration")}
            options={DEGREE_LEVELS}
            selection={filters.degreeLevels}
            getLabel={(level) => t(`explore.filters.degreeLevel.${level}`)}
            onChange={(degreeLevels) => onChange({ ...filters, degreeLevels })}
          />
        </FilterForm>
      </ScrollBody>
    </PageModal>
  );
}
