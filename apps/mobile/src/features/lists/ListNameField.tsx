import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { TextField } from "@/components/TextField";

import { MAX_NAME_LENGTH, parseListName } from "./preference-list";

export function ListNameField(props: TextInputProps & { value: string }) {
  const { t } = useTranslation();
  const isValid = parseListName(props.value) !== null;
  return (
    <TextField
      label={t("lists.name")}
      error={isValid ? undefined : t("lists.error.name", { maxLength: MAX_NAME_LENGTH })}
      selectTextOnFocus
      {...props}
    />
  );
}
