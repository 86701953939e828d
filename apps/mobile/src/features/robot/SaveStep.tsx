import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Grid } from "@/components/Grid";
import { Notice } from "@/components/Notice";
import { Column } from "@/components/Stack";
import { AddToListSheet } from "@/features/lists/AddToListSheet";
import { EntryLabel } from "@/features/lists/EntryLabel";
import { type ListContent, listStore } from "@/features/lists/list-store";
import { ListNameField } from "@/features/lists/ListNameField";

interface SaveStepProps {
  content: ListContent;
  name: string;
  onChangeName: (name: string) => void;
  onAddedToList: (listId: string) => void;
}

export function SaveStep({ content, name, onChangeName, onAddedToList }: SaveStepProps) {
  const { t } = useTranslation();
  const hasLists = listStore.useRecords().length > 0;
  const [isPickingList, setIsPickingList] = useState(false);
  return (
    <Grid>
      <Column gap="md">
        <ListNameField value={name} onChangeText={onChangeName} />
        {hasLists && (
          <Button
            variant="secondary"
            size="small"
            icon="list"
            label={t("robot.save.addToExisting")}
            onPress={() => setIsPickingList(true)}
          />
        )}
        <Notice accent="blue" icon="information-circle" message={t("robot.save.caution")} />
        {isPickingList && (
          <AddToListSheet
            content={content}
            onAdded={onAddedToList}
            onClose={() => setIsPickingList(false)}
          />
        )}
      </Column>
      <Card title={t("explore.programmeCount", { count: content.entries.length })}>
        {content.entries.map((entry, index) => (
          <EntryLabel key={entry.programmeCode} position={index + 1} reference={entry} />
        ))}
      </Card>
    </Grid>
  );
}
