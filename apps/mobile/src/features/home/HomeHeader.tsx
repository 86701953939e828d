import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { HeaderBar } from "@/components/ScreenHeader";

export function HomeHeader({ dataYear }: { dataYear: number | undefined }) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <AppText variant="title" color="blue" role="heading">
        Sıram
      </AppText>
      {dataYear !== undefined && (
        <Badge icon="checkmark-circle" label={t("home.dataYear", { year: dataYear })} />
      )}
    </HeaderBar>
  );
}
