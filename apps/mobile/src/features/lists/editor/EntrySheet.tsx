import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { MenuItem } from "@/components/MenuItem";
import { Sheet } from "@/components/Sheet";

import { EntryLabel } from "../EntryLabel";
import { removeFromList } from "../list-commands";
import { moveEntry } from "../list-edits";
import { updateList } from "../list-store";
import type { PreferenceList } from "../preference-list";
import type { DisplayedEntry } from "../use-assessed-entries";

interface EntrySheetProps {
  list: PreferenceList;
  entry: DisplayedEntry;
  onOpenProgramme: (programmeCode: string) => void;
  onClose: () => void;
}

export function EntrySheet({ list, entry, onOpenProgramme, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const { position, programmeCode } = entry;

  function moveToPosition(newPosition: string) {
    onClose();
    // Applied to the list as shown, so that a double tap does not move a second entry.
    updateList(list.id, () => moveEntry(list, position - 1, Number(newPosition) - 1));
  }

  function openProgramme() {
    onClose();
    onOpenProgramme(programmeCode);
  }

  function removeEntry() {
    onClose();
    removeFromList(list.id, programmeCode);
  }

  return (
    <Sheet title={t("lists.entry.title", { position })} onClose={onClose}>
      <EntryLabel position={position} reference={entry} />
      <AppText variant="small" color="secondaryText">
        {t("lists.entry.moveTo")}
      </AppText>
      <ChipGroup
        role="radio"
        options={list.entries.map((other) => String(other.position))}
        selectedOptions={[String(position)]}
        getLabel={String}
        onPress={moveToPosition}
      />
      <Divider />
      {entry.programme && (
        <MenuItem icon="stats-chart" title={t("lists.entry.details")} onPress={openProgramme} />
      )}
      <MenuItem icon="trash" accent="red" title={t("lists.entry.remove")} onPress={removeEntry} />
    </Sheet>
  );
}
