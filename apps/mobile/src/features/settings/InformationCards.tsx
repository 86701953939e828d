import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LabelRow } from "@/components/LabelRow";
import { LinkCard } from "@/components/LinkCard";
import { Sheet } from "@/components/Sheet";

const TOPICS = [
  {
    name: "privacy",
    icon: "shield-checkmark",
    accent: "green",
    sections: ["collection", "storage", "network", "control"],
  },
  {
    name: "sources",
    icon: "library",
    accent: "purple",
    sections: ["programmes", "coefficients", "translations"],
  },
] as const;

export function InformationCards() {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState<(typeof TOPICS)[number]>();
  return (
    <>
      {TOPICS.map((topic) => (
        <LinkCard
          key={topic.name}
          icon={topic.icon}
          accent={topic.accent}
          title={t(`settings.topic.${topic.name}.title`)}
          description={t(`settings.topic.${topic.name}.summary`)}
          onPress={() => setOpenTopic(topic)}
        />
      ))}
      {openTopic && (
        <Sheet
          title={t(`settings.topic.${openTopic.name}.title`)}
          onClose={() => setOpenTopic(undefined)}
        >
          {openTopic.sections.map((section) => (
            <LabelRow
              key={section}
              title={t(`settings.section.${section}.title`)}
              description={t(`settings.section.${section}.text`)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
