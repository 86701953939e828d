import { StyleSheet, type TextInputProps } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { FramedInput } from "./FramedInput";
import { Column } from "./Stack";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="small" color="secondaryText">
        {label}
      </AppText>
      <FramedInput
        label={label}
        isInvalid={error !== undefined}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  multiline: { height: 132, paddingVertical: spacing.md, textAlignVertical: "top" },
});
