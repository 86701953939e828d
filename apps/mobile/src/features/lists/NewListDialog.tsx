import { useTranslation } from "react-i18next";

import { useRecordId } from "@/lib/use-record-id";

import { createList, type ListContent } from "./list-store";
import { ListNameDialog } from "./ListNameDialog";
import { useDefaultListName } from "./use-default-list-name";

interface NewListDialogProps {
  content: ListContent;
  onCreated: (listId: string) => void;
  onClose: () => void;
}

export function NewListDialog({ content, onCreated, onClose }: NewListDialogProps) {
  const { t } = useTranslation();
  const listId = useRecordId();
  return (
    <ListNameDialog
      title={t("lists.create")}
      initialName={useDefaultListName()}
      onClose={onClose}
      onSave={(name) => {
        createList(listId, name, content);
        onCreated(listId);
      }}
    />
  );
}
