import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { ImportForm } from "@/features/lists/transfer/ImportForm";
import type { StackScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";

export function ImportListScreen({ navigation }: StackScreenProps<"ImportList">) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  if (!catalogue)
    return <MissingCatalogueScreen title={t("lists.import.title")} onBack={navigation.goBack} />;
  return (
    <ImportForm
      catalogue={catalogue}
      onSaved={(listId) => navigation.replace("ListEditor", { listId })}
      onClose={navigation.goBack}
    />
  );
}
