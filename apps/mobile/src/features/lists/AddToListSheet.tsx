import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LabelRow } from "@/components/LabelRow";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/lib/toast";

import { formatEntryCount } from "./format-entry-count";
import { addToList } from "./list-commands";
import { getAdditionError, setListRanks } from "./list-edits";
import { type ListContent, listStore, updateList } from "./list-store";
import { NewListDialog } from "./NewListDialog";

interface AddToListSheetProps {
  /** An existing list takes its entries and ranks; a new list takes all of it. */
  content: ListContent;
  onAdded?: (listId: string) => void;
  onClose: () => void;
}

export function AddToListSheet({ content, onAdded, onClose }: AddToListSheetProps) {
  const { t } = useTranslation();
  const lists = listStore.useRecords();
  const [isNaming, setIsNaming] = useState(false);

  function finishAdding(listId: string) {
    showToast({
      tone: "success",
      message: t("lists.add.added", { name: listStore.findRecord(listId)?.name }),
    });
    onClose();
    onAdded?.(listId);
  }

  function addToExistingList(listId: string) {
    if (!addToList(listId, content.entries)) return;
    // The list keeps its own ranks, and takes those that it lacks.
    updateList(listId, (list) => setListRanks(list, { ...content.ranks, ...list.ranks }));
    finishAdding(listId);
  }

  if (isNaming) {
    return (
      <NewListDialog
        content={content}
        onCreated={finishAdding}
        onClose={() => setIsNaming(false)}
      />
    );
  }

  return (
    <Sheet title={t("lists.add.title")} onClose={onClose}>
      {lists.length === 0 && (
        <LabelRow
          icon="list"
          accent="green"
          title={t("lists.emptyTitle")}
          description={t("lists.add.firstList")}
        />
      )}
      {lists.map((list) => {
        const error = getAdditionError(list, content.entries);
        return (
          <PressableCard key={list.id} onPress={() => addToExistingList(list.id)}>
            <LabelRow
              icon="list"
              accent={error ? "grey" : "green"}
              title={list.name}
              description={formatEntryCount(list)}
            >
              {error ? (
                <Badge label={t(`lists.add.${error}`)} />
              ) : (
                <Icon name="add-circle" size={28} color="blue" />
              )}
            </LabelRow>
          </PressableCard>
        );
      })}
      <Button
        variant={lists.length > 0 ? "secondary" : "primary"}
        icon="add"
        label={t("lists.create")}
        onPress={() => setIsNaming(true)}
      />
    </Sheet>
  );
}
