import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { Grid } from "@/components/Grid";
import { Notice } from "@/components/Notice";
import { PageModal } from "@/components/PageModal";
import { ScrollBody } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { groupBy } from "@/lib/arrays";

import type { PreferenceList } from "../preference-list";
import { compareWithAis } from "./ais-comparison";
import { CodesField } from "../transfer/CodesField";

export function AisVerificationModal({
  list,
  onClose,
}: {
  list: PreferenceList;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [pastedCodes, setPastedCodes] = useState<string[]>([]);
  return (
    <PageModal title={t("lists.ais.verify")} onClose={onClose}>
      <ScrollBody>
        <AppText color="secondaryText">{t("lists.ais.verifyHint")}</AppText>
        <Grid>
          <CodesField label={t("lists.ais.summary")} onChange={setPastedCodes} />
          {pastedCodes.length > 0 && <VerificationResult list={list} pastedCodes={pastedCodes} />}
        </Grid>
      </ScrollBody>
    </PageModal>
  );
}

function VerificationResult({
  list,
  pastedCodes,
}: {
  list: PreferenceList;
  pastedCodes: string[];
}) {
  const { t } = useTranslation();
  const listCodes = list.entries.map(({ programmeCode }) => programmeCode);
  const differences = compareWithAis(listCodes, pastedCodes);
  if (differences.length === 0) {
    return (
      <EmptyState
        mood="cheerful"
        title={t("lists.ais.matchTitle")}
        message={t("lists.ais.matchMessage")}
      />
    );
  }
  return (
    <Column gap="sm">
      {[...groupBy(differences, ({ kind }) => kind)].map(([kind, group]) => (
        <Notice
          key={kind}
          accent="red"
          icon="alert-circle"
          message={group.map((difference) => t(`lists.ais.${kind}`, { ...difference })).join("\n")}
        />
      ))}
    </Column>
  );
}
