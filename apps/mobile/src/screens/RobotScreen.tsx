import { useTranslation } from "react-i18next";

import { useCatalogue } from "@/features/catalogue/catalogue-store";
import { RobotWizard } from "@/features/robot/RobotWizard";
import type { StackScreenProps } from "@/navigation/routes";

import { MissingCatalogueScreen } from "./MissingCatalogueScreen";

export function RobotScreen({ navigation, route }: StackScreenProps<"Robot">) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  if (!catalogue)
    return <MissingCatalogueScreen title={t("robot.title")} onBack={navigation.goBack} />;
  return (
    <RobotWizard
      catalogue={catalogue}
      preset={route.params}
      onOpenProgramme={(programmeCode, ranks) =>
        navigation.navigate("Detail", { kind: "programme", programmeCode, ranks })
      }
      onSaved={(listId) => navigation.replace("ListEditor", { listId })}
      onClose={navigation.goBack}
    />
  );
}
