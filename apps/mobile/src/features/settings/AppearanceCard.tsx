import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";

import { LANGUAGE_OPTIONS, settingsStore, THEME_OPTIONS } from "./settings-store";

export function AppearanceCard() {
  const { t } = useTranslation();
  const settings = settingsStore.useValue();
  return (
    <Card title={t("settings.theme.title")}>
      <SegmentedControl
        label={t("settings.theme.title")}
        options={THEME_OPTIONS}
        value={settings.theme}
        getLabel={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => settingsStore.setValue({ ...settings, theme })}
      />
      <AppText variant="strong" role="heading">
        {t("settings.language.title")}
      </AppText>
      <SegmentedControl
        label={t("settings.language.title")}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        getLabel={(language) => t(`settings.language.${language}`)}
        onChange={(language) => settingsStore.setValue({ ...settings, language })}
      />
    </Card>
  );
}
