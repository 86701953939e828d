import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { Screen, Toolbar } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SplitView } from "@/components/SplitView";
import { useCandidateRanks } from "@/features/candidate/candidate-store";
import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { CityPicker } from "@/features/explore/browse/CityPicker";
import { UniversityList } from "@/features/explore/browse/UniversityList";
import { useComparedProgrammes } from "@/features/explore/comparison/comparison-store";
import { DepartmentSearch } from "@/features/explore/search/DepartmentSearch";
import { type DetailTarget, EXPLORE_MODES, type TabScreenProps } from "@/navigation/routes";
import { useWindowClass } from "@/theme";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";
import { DetailStack } from "./panes/DetailStack";

export function ExploreScreen({ navigation, route }: TabScreenProps<"Explore">) {
  const { t } = useTranslation();
  const { hasPanes } = useWindowClass();
  const catalogue = useCatalogue();
  const ranks = useCandidateRanks();
  const hasComparison = useComparedProgrammes(catalogue).length > 0;
  const [paneTargets, setPaneTargets] = useState<DetailTarget[]>([]);
  const title = t("common.tabs.Explore");
  if (!catalogue) return <MissingCatalogueScreen title={title} />;

  const mode = route.params?.mode ?? "department";
  const [rootTarget] = paneTargets;

  function openDetail(target: DetailTarget) {
    if (hasPanes) setPaneTargets([target]);
    else navigation.navigate("Detail", target);
  }

  return (
    <SplitView
      detail={<DetailStack catalogue={catalogue} targets={paneTargets} onChange={setPaneTargets} />}
    >
      <Screen
        header={
          <ScreenHeader title={title}>
            {hasComparison && (
              <IconButton
                icon="git-compare"
                color="blue"
                label={t("explore.comparison.title")}
                onPress={() => navigation.navigate("Comparison")}
              />
            )}
          </ScreenHeader>
        }
      >
        <Toolbar>
          <SegmentedControl
            label={title}
            options={EXPLORE_MODES}
            value={mode}
            getLabel={(option) => t(`explore.mode.${option}`)}
            onChange={(option) => navigation.setParams({ mode: option })}
          />
        </Toolbar>
        {mode === "department" && (
          <DepartmentSearch
            catalogue={catalogue}
            rowOptions={{
              ranks,
              selectedCode: rootTarget?.kind === "programme" ? rootTarget.programmeCode : undefined,
              onOpenProgramme: (programmeCode) => openDetail({ kind: "programme", programmeCode }),
            }}
          />
        )}
        {mode === "university" && (
          <UniversityList
            catalogue={catalogue}
            onOpenUniversity={(universityCode) =>
              openDetail({ kind: "university", universityCode })
            }
          />
        )}
        {mode === "city" && (
          <CityPicker
            catalogue={catalogue}
            onSelect={(city) => openDetail({ kind: "city", city })}
          />
        )}
      </Screen>
    </SplitView>
  );
}
