import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/Dialog";

import { ListNameField } from "./ListNameField";
import { parseListName } from "./preference-list";

interface ListNameDialogProps {
  title: string;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function ListNameDialog({ title, initialName, onSave, onClose }: ListNameDialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const name = parseListName(text);

  function saveName() {
    if (name === null) return;
    onClose();
    onSave(name);
  }

  return (
    <Dialog
      title={title}
      confirmButton={{ label: t("common.save"), isDisabled: name === null, onPress: saveName }}
      hasChanges={text !== initialName}
      onCancel={onClose}
    >
      <ListNameField autoFocus value={text} onChangeText={setText} onSubmitEditing={saveName} />
    </Dialog>
  );
}
