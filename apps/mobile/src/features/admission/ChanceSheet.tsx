import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/Sheet";

import { ChanceGuide } from "./ChanceGuide";

export function ChanceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("admission.guide.title")} onClose={onClose}>
      <ChanceGuide />
    </Sheet>
  );
}
