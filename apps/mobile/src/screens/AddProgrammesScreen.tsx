import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SplitView } from "@/components/SplitView";
import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { EntryList } from "@/features/lists/editor/EntryList";
import { ProgrammeSearch } from "@/features/lists/editor/ProgrammeSearch";
import { listStore } from "@/features/lists/list-store";
import { MAX_ENTRY_COUNT } from "@/features/lists/preference-list";
import type { StackScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";

export function AddProgrammesScreen({ navigation, route }: StackScreenProps<"AddProgrammes">) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const list = listStore.useRecord(route.params.listId);
  const title = t("lists.editor.addTitle");
  if (!list) return null;
  if (!catalogue) return <MissingCatalogueScreen title={title} onBack={navigation.goBack} />;

  const doneLabel = t("lists.editor.done", {
    entryCount: list.entries.length,
    maxCount: MAX_ENTRY_COUNT,
  });
  const openProgramme = (programmeCode: string) =>
    navigation.navigate("Detail", { kind: "programme", programmeCode, ranks: list.ranks });

  return (
    <SplitView
      detail={
        <Screen header={<ScreenHeader title={list.name} />}>
          <EntryList list={list} onOpenProgramme={openProgramme} />
        </Screen>
      }
    >
      <Screen
        header={<ScreenHeader title={title} onBack={navigation.goBack} />}
        footer={<Button fill label={doneLabel} onPress={navigation.goBack} />}
      >
        <ProgrammeSearch catalogue={catalogue} list={list} onOpenProgramme={openProgramme} />
      </Screen>
    </SplitView>
  );
}
