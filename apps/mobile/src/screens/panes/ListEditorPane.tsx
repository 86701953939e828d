import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useReferenceData } from "@/features/catalogue/catalogue-store";
import { EntryList } from "@/features/lists/editor/EntryList";
import { ListMenu } from "@/features/lists/editor/ListMenu";
import type { PreferenceList } from "@/features/lists/preference-list";
import { shareList } from "@/features/lists/transfer/share-list";
import { useStackNavigation } from "@/navigation/routes";

interface ListEditorPaneProps {
  list: PreferenceList;
  onDuplicated: (listId: string) => void;
  onBack?: () => void;
}

export function ListEditorPane({ list, onDuplicated, onBack }: ListEditorPaneProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const examConfig = useReferenceData()?.examConfig;
  const { id: listId, ranks } = list;
  const hasEntries = list.entries.length > 0;
  const openSearch = () => navigation.navigate("AddProgrammes", { listId });

  return (
    <Screen
      header={
        <ScreenHeader title={list.name} onBack={onBack}>
          {hasEntries && (
            <IconButton
              icon="share-outline"
              label={t("lists.share.action")}
              onPress={() => shareList(list, examConfig)}
            />
          )}
          <ListMenu list={list} onDuplicated={onDuplicated} onDeleted={onBack} />
        </ScreenHeader>
      }
      footer={
        hasEntries && (
          <>
            <Button
              fill
              variant="secondary"
              icon="add"
              label={t("lists.editor.add")}
              onPress={openSearch}
            />
            <Button
              fill
              label={t("lists.editor.showCodes")}
              onPress={() => navigation.navigate("AisChecklist", { listId })}
            />
          </>
        )
      }
    >
      {hasEntries ? (
        <EntryList
          list={list}
          onOpenProgramme={(programmeCode) =>
            navigation.navigate("Detail", { kind: "programme", programmeCode, ranks })
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            title={t("lists.editor.emptyTitle")}
            message={t("lists.editor.emptyMessage")}
            action={{ label: t("lists.editor.addTitle"), icon: "add", onPress: openSearch }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
