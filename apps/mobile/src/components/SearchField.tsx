import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { FramedInput } from "./FramedInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, query, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <FramedInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      trailing={
        query !== "" && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: "center", paddingLeft: spacing.md, paddingRight: spacing.sm },
});
