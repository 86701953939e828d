import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Grid } from "@/components/Grid";
import { Screen, ScrollBody } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { confirmDiscard } from "@/lib/confirmation";
import { useHardwareBack } from "@/lib/use-hardware-back";
import { useRecordId } from "@/lib/use-record-id";

import { createList } from "../list-store";
import { ListNameField } from "../ListNameField";
import { parseListName } from "../preference-list";
import { useDefaultListName } from "../use-default-list-name";
import { CodesField } from "./CodesField";
import { planImport } from "./import-plan";
import { ImportPreview } from "./ImportPreview";

interface ImportFormProps {
  catalogue: Catalogue;
  onSaved: (listId: string) => void;
  onClose: () => void;
}

export function ImportForm({ catalogue, onSaved, onClose }: ImportFormProps) {
  const { t } = useTranslation();
  const listId = useRecordId();
  const [codes, setCodes] = useState<string[]>([]);
  const [nameText, setNameText] = useState(useDefaultListName());
  const name = parseListName(nameText);
  const plan = planImport(codes, catalogue);
  const closeForm = () => (codes.length > 0 ? confirmDiscard(onClose) : onClose());
  useHardwareBack(closeForm);

  function saveList() {
    if (name === null) return;
    createList(listId, name, { entries: plan.entries });
    onSaved(listId);
  }

  return (
    <Screen
      header={<ScreenHeader title={t("lists.import.title")} onBack={closeForm} />}
      footer={
        <Button
          fill
          label={t("lists.save")}
          isDisabled={name === null || plan.entries.length === 0}
          onPress={saveList}
        />
      }
    >
      <ScrollBody>
        <Grid>
          <Column gap="md">
            <ListNameField value={nameText} onChangeText={setNameText} />
            <CodesField label={t("lists.import.text")} onChange={setCodes} />
          </Column>
          <ImportPreview plan={plan} />
        </Grid>
      </ScrollBody>
    </Screen>
  );
}
