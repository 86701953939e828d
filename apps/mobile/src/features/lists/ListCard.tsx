import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { LabelRow } from "@/components/LabelRow";
import { BandMix } from "@/features/admission/BandMix";
import { ScoreTypeBadge } from "@/features/catalogue/ScoreTypeBadge";
import { useFormatters } from "@/i18n/formatters";
import { joinDetails } from "@/lib/text";

import { formatEntryCount } from "./format-entry-count";
import { countBands } from "./list-review";
import { MAX_ENTRY_COUNT, type PreferenceList } from "./preference-list";
import { useAssessedEntries } from "./use-assessed-entries";

interface ListCardProps {
  list: PreferenceList;
  isSelected: boolean;
  onPress: () => void;
}

export function ListCard({ list, isSelected, onPress }: ListCardProps) {
  const { formatShortDate } = useFormatters();
  const bandCounts = countBands(useAssessedEntries(list) ?? []);
  const entryCount = formatEntryCount(list);
  return (
    <PressableCard isSelected={isSelected} onPress={onPress}>
      <LabelRow
        icon="list"
        accent="green"
        title={list.name}
        description={joinDetails([entryCount, formatShortDate(list.updatedAt)])}
      >
        {list.sourceScoreType && <ScoreTypeBadge scoreType={list.sourceScoreType} />}
        <Icon name="chevron-forward" />
      </LabelRow>
      <BandMix bandCounts={bandCounts} total={MAX_ENTRY_COUNT} />
    </PressableCard>
  );
}
