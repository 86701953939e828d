import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import type { IconName } from "@/components/Icon";
import { LinkCard } from "@/components/LinkCard";
import { OptionCard } from "@/components/OptionCard";
import { PageModal } from "@/components/PageModal";
import { Toolbar } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { toggleItem } from "@/lib/arrays";
import type { AccentName } from "@/theme";

import { NoMatchState } from "../NoMatchState";
import type { FilterOption } from "./filter-options";
import { useTextFilter } from "../search/use-text-filter";

interface SelectionProps {
  title: string;
  options: FilterOption[];
  selection: string[];
  onChange: (selection: string[]) => void;
}

function getSearchText(option: FilterOption): string {
  return option.searchText;
}

/** A card that names the selection and opens a searchable list of the options. */
export function OptionPicker({
  icon,
  accent,
  ...props
}: SelectionProps & { icon: IconName; accent: AccentName }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = props.options
    .filter(({ value }) => props.selection.includes(value))
    .map(({ label }) => label);
  return (
    <>
      <LinkCard
        icon={icon}
        accent={accent}
        title={props.title}
        description={selectedLabels.join(", ") || t("explore.filters.any")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionListModal {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function OptionListModal({
  title,
  options,
  selection,
  onChange,
  onClose,
}: SelectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matchingOptions = useTextFilter(options, query, getSearchText);
  return (
    <PageModal
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("explore.filters.clear")}
            onPress={() => onChange([])}
          />
          <Button
            fill
            label={t("explore.filters.done", { count: selection.length })}
            onPress={onClose}
          />
        </>
      }
    >
      <Toolbar>
        <SearchField label={t("explore.search.options")} query={query} onChange={setQuery} />
      </Toolbar>
      <CardList
        key={query}
        data={matchingOptions}
        extraData={selection}
        ListEmptyComponent={NoMatchState}
        renderItem={({ item }) => (
          <OptionCard
            role="checkbox"
            title={item.label}
            description={item.description}
            isSelected={selection.includes(item.value)}
            onPress={() => onChange(toggleItem(selection, item.value))}
          />
        )}
      />
    </PageModal>
  );
}
