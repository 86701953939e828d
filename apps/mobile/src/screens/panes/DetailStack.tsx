import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import type { Catalogue } from "@/features/catalogue/catalogue";
import { useHardwareBack } from "@/lib/use-hardware-back";
import type { DetailTarget } from "@/navigation/routes";

import { DetailPane } from "./DetailPane";

interface DetailStackProps {
  catalogue: Catalogue;
  targets: DetailTarget[];
  onChange: (targets: DetailTarget[]) => void;
}

/** The second pane of Explore. Earlier pages stay mounted below the last, keeping their state. */
export function DetailStack({ catalogue, targets, onChange }: DetailStackProps) {
  const { t } = useTranslation();
  useHardwareBack(targets.length > 1 ? () => onChange(targets.slice(0, -1)) : undefined);

  if (targets.length === 0) {
    return (
      <EmptyState
        title={t("explore.detail.placeholderTitle")}
        message={t("explore.detail.placeholderMessage")}
      />
    );
  }
  return targets.map((target, index) => (
    <View
      key={`${index}:${JSON.stringify(target)}`}
      aria-hidden={index < targets.length - 1}
      style={StyleSheet.absoluteFill}
    >
      <DetailPane
        catalogue={catalogue}
        target={target}
        onOpen={(nextTarget) => onChange([...targets.slice(0, index + 1), nextTarget])}
        onBack={index > 0 ? () => onChange(targets.slice(0, index)) : undefined}
      />
    </View>
  ));
}
