import { useTranslation } from "react-i18next";

import { TextField } from "@/components/TextField";

import { isInvalidRankText, MAX_RANK } from "./ranks";

interface RankFieldProps {
  label: string;
  text: string;
  placeholder?: string;
  onChange: (text: string) => void;
}

export function RankField({ label, text, placeholder, onChange }: RankFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      inputMode="numeric"
      maxLength={16}
      value={text}
      onChangeText={onChange}
      error={
        isInvalidRankText(text) ? t("candidate.invalidRank", { maxRank: MAX_RANK }) : undefined
      }
    />
  );
}
