import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { toggleItem } from "@/lib/arrays";

interface ChipFilterProps<Option> {
  title: string;
  options: readonly Option[];
  selection: Option[];
  getLabel: (option: Option) => string;
  onChange: (selection: Option[]) => void;
}

export function ChipFilter<Option extends string>({
  title,
  selection,
  onChange,
  ...chips
}: ChipFilterProps<Option>) {
  return (
    <Card title={title}>
      <ChipGroup
        {...chips}
        role="checkbox"
        selectedOptions={selection}
        onPress={(option) => onChange(toggleItem(selection, option))}
      />
    </Card>
  );
}
