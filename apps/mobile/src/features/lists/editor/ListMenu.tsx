import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { MenuItem } from "@/components/MenuItem";
import { Sheet } from "@/components/Sheet";
import { ChanceSheet } from "@/features/admission/ChanceSheet";
import { requestConfirmation } from "@/lib/confirmation";

import { listStore, updateList } from "../list-store";
import { ListNameDialog } from "../ListNameDialog";
import { NewListDialog } from "../NewListDialog";
import type { PreferenceList } from "../preference-list";
import { ListRanksDialog } from "./ListRanksDialog";

interface ListMenuProps {
  list: PreferenceList;
  onDuplicated: (listId: string) => void;
  onDeleted?: () => void;
}

export function ListMenu({ list, onDuplicated, onDeleted }: ListMenuProps) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<"menu" | "rename" | "ranks" | "duplicate" | "help">();
  const closeOverlay = () => setOverlay(undefined);

  function confirmDeletion() {
    closeOverlay();
    requestConfirmation({
      title: t("lists.menu.deleteTitle"),
      message: t("lists.menu.deleteMessage", { name: list.name }),
      confirmLabel: t("common.delete"),
      onConfirm: () => {
        onDeleted?.();
        listStore.removeRecord(list.id);
      },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("lists.menu.title")}
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && (
        <Sheet title={t("lists.menu.title")} onClose={closeOverlay}>
          <MenuItem
            icon="pencil"
            title={t("lists.menu.rename")}
            onPress={() => setOverlay("rename")}
          />
          <MenuItem
            icon="podium"
            accent="amber"
            title={t("lists.ranks.edit")}
            onPress={() => setOverlay("ranks")}
          />
          <MenuItem
            icon="copy"
            accent="purple"
            title={t("lists.menu.duplicate")}
            onPress={() => setOverlay("duplicate")}
          />
          <MenuItem
            icon="help-circle"
            accent="teal"
            title={t("admission.guide.title")}
            onPress={() => setOverlay("help")}
          />
          <MenuItem
            icon="trash"
            accent="red"
            title={t("lists.menu.delete")}
            onPress={confirmDeletion}
          />
        </Sheet>
      )}
      {overlay === "rename" && (
        <ListNameDialog
          title={t("lists.menu.rename")}
          initialName={list.name}
          onSave={(name) => updateList(list.id, (current) => ({ ...current, name }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === "ranks" && <ListRanksDialog list={list} onClose={closeOverlay} />}
      {overlay === "duplicate" && (
        <NewListDialog content={list} onCreated={onDuplicated} onClose={closeOverlay} />
      )}
      {overlay === "help" && <ChanceSheet onClose={closeOverlay} />}
    </>
  );
}
