import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { CatalogueGate } from "@/features/catalogue/CatalogueGate";

export function MissingCatalogueScreen({ title, onBack }: { title: string; onBack?: () => void }) {
  return (
    <Screen header={<ScreenHeader title={title} onBack={onBack} />}>
      <CatalogueGate>{() => null}</CatalogueGate>
    </Screen>
  );
}
