import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Column } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { showToast } from "@/lib/toast";

import { extractProgrammeCodes, MAX_PASTED_LENGTH } from "./programme-codes";

/** Takes any text and reports the programme codes in it. The text itself is never stored. */
export function CodesField({
  label,
  onChange,
}: {
  label: string;
  onChange: (codes: string[]) => void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [error, setError] = useState<"tooLong" | "noCodes">();

  function changeText(newText: string) {
    if (newText.length > MAX_PASTED_LENGTH) {
      setError("tooLong");
      return;
    }
    const codes = extractProgrammeCodes(newText);
    setText(newText);
    setError(newText.trim() !== "" && codes.length === 0 ? "noCodes" : undefined);
    onChange(codes);
  }

  async function pasteClipboard() {
    const clipboardText = await getStringAsync().catch(() => "");
    if (clipboardText) changeText(clipboardText);
    else showToast({ tone: "error", message: t("lists.paste.emptyClipboard") });
  }

  return (
    <Column gap="sm">
      <TextField
        multiline
        label={label}
        placeholder={t("lists.paste.placeholder")}
        value={text}
        onChangeText={changeText}
        error={error && t(`lists.paste.${error}`, { maxLength: MAX_PASTED_LENGTH })}
      />
      <Button
        variant="secondary"
        size="small"
        icon="clipboard-outline"
        label={t("lists.paste.fromClipboard")}
        onPress={pasteClipboard}
      />
    </Column>
  );
}
