import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/features/catalogue/catalogue-store";
import type { DetailTarget, StackScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";
import { DetailPane } from "./panes/DetailPane";

export function DetailScreen({ navigation, route }: StackScreenProps<"Detail">) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  if (!catalogue)
    return <MissingCatalogueScreen title={t("common.tabs.Explore")} onBack={navigation.goBack} />;

  function openDetail(target: DetailTarget) {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.push("Detail", target);
  }

  return (
    <DetailPane
      catalogue={catalogue}
      target={route.params}
      onOpen={openDetail}
      onBack={navigation.goBack}
    />
  );
}
