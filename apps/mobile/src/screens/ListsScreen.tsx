import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { LinkCard } from "@/components/LinkCard";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SplitView } from "@/components/SplitView";
import { listStore } from "@/features/lists/list-store";
import { ListCard } from "@/features/lists/ListCard";
import { NewListDialog } from "@/features/lists/NewListDialog";
import type { TabScreenProps } from "@/navigation/routes";

import { ListEditorPane } from "./panes/ListEditorPane";
import { usePaneSelection } from "./panes/use-pane-selection";

export function ListsScreen({ navigation }: TabScreenProps<"Lists">) {
  const { t } = useTranslation();
  const lists = listStore.useRecords();
  const [isNaming, setIsNaming] = useState(false);
  const { selectedRecord, openRecord } = usePaneSelection(lists, (listId) =>
    navigation.navigate("ListEditor", { listId }),
  );
  const createAction = { label: t("lists.create"), onPress: () => setIsNaming(true) };

  return (
    <SplitView
      detail={
        selectedRecord && (
          <ListEditorPane key={selectedRecord.id} list={selectedRecord} onDuplicated={openRecord} />
        )
      }
    >
      <Screen
        header={
          <ScreenHeader title={t("lists.title")}>
            {lists.length > 0 && (
              <IconButton icon="add-circle" size={34} color="blue" {...createAction} />
            )}
          </ScreenHeader>
        }
      >
        <ScrollBody>
          {lists.length === 0 && (
            <EmptyState
              title={t("lists.emptyTitle")}
              message={t("lists.emptyMessage")}
              action={{
                label: t("lists.openRobot"),
                icon: "sparkles",
                onPress: () => navigation.navigate("Robot"),
              }}
              secondaryAction={{ ...createAction, icon: "add" }}
            />
          )}
          {lists.map((list) => (
            <ListCard
              key={list.id}
              list={list}
              isSelected={list === selectedRecord}
              onPress={() => openRecord(list.id)}
            />
          ))}
          <LinkCard
            icon="download"
            accent="purple"
            title={t("lists.import.title")}
            description={t("lists.import.summary")}
            onPress={() => navigation.navigate("ImportList")}
          />
        </ScrollBody>
        {isNaming && (
          <NewListDialog
            content={{ entries: [] }}
            onCreated={openRecord}
            onClose={() => setIsNaming(false)}
          />
        )}
      </Screen>
    </SplitView>
  );
}
