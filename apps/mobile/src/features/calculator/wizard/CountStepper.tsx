import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { FramedInput } from "@/components/FramedInput";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { clamp } from "@/lib/numbers";
import {
  createStylesHook,
  fontFamily,
  MAX_FIGURE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  typography,
} from "@/theme";

import { parseCount } from "./field-parsers";

interface CountStepperProps {
  caption: string;
  /** Names the field for screen readers, which do not see the card around it. */
  label: string;
  text: string;
  maxCount: number;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

export function CountStepper({
  caption,
  label,
  text,
  maxCount,
  isInvalid,
  onChange,
}: CountStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeCount(difference: number) {
    onChange(String(clamp((parseCount(text) ?? 0) + difference, 0, maxCount)));
  }

  return (
    <Column fill gap="xs">
      <AppText aria-hidden variant="small" color="secondaryText">
        {caption}
      </AppText>
      <FramedInput
        label={label}
        value={text}
        onChangeText={onChange}
        isInvalid={isInvalid}
        placeholder="0"
        inputMode="numeric"
        maxLength={4}
        maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
        isCentered
        selectTextOnFocus
        style={styles.input}
        leading={
          <Touchable
            aria-label={t("calculator.wizard.decrease", { label })}
            onPress={() => changeCount(-1)}
            style={styles.button}
          >
            <Icon name="remove" color="text" />
          </Touchable>
        }
        trailing={
          <Touchable
            aria-label={t("calculator.wizard.increase", { label })}
            onPress={() => changeCount(1)}
            style={styles.button}
          >
            <Icon name="add" color="text" />
          </Touchable>
        }
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: fontFamily.extraBold,
    fontSize: typography.subheading.fontSize,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.muted,
  },
}));
