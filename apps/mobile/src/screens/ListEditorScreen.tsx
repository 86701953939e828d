import { useTranslation } from "react-i18next";

import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SplitView } from "@/components/SplitView";
import { ListCheck } from "@/features/lists/editor/ListCheck";
import { listStore } from "@/features/lists/list-store";
import type { StackScreenProps } from "@/navigation/routes";

import { ListEditorPane } from "./panes/ListEditorPane";

export function ListEditorScreen({ navigation, route }: StackScreenProps<"ListEditor">) {
  const { t } = useTranslation();
  const list = listStore.useRecord(route.params.listId);
  if (!list) return null;
  return (
    <SplitView
      detail={
        <Screen header={<ScreenHeader title={t("lists.check.title")} />}>
          <ScrollBody>
            <ListCheck list={list} />
          </ScrollBody>
        </Screen>
      }
    >
      <ListEditorPane
        key={list.id}
        list={list}
        onDuplicated={(listId) => navigation.setParams({ listId })}
        onBack={navigation.goBack}
      />
    </SplitView>
  );
}
