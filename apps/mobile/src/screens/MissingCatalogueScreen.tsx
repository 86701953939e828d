import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { MissingCatalogue } from "@/features/catalogue/MissingCatalogue";

export function MissingCatalogueScreen({ title, onBack }: { title: string; onBack?: () => void }) {
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      <MissingCatalogue />
    </Screen>
  );
}
