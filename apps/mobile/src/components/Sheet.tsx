import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "@/lib/use-hardware-back";
import { createStylesHook, MAX_PANEL_WIDTH, radius, spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useSheetModality } from "./SheetHost";
import { Column, Row } from "./Stack";

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

// The library's own background and handle speak English labels to screen readers.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Rendered in the portal, where no footer or tab bar has consumed the bottom inset. */
function SheetContent({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <Column gap="md" style={{ paddingHorizontal: spacing.lg, paddingBottom }}>
      {children}
    </Column>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. Forms that take typing use Dialog or PageModal instead. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useHardwareBack(onClose);
  useSheetModality();

  function handleDismiss() {
    // The closing animation also ends after an unmount, when another sheet may already be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      onDismiss={handleDismiss}
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_PANEL_WIDTH) / 2) }}
    >
      <BottomSheetScrollView>
        <SheetContent>
          <Row style={styles.header}>
            <Column fill>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            </Column>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("common.close")}
              onPress={onClose}
            />
          </Row>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
  },
  handleArea: { alignItems: "center", padding: spacing.sm },
  handle: {
    width: 40,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  header: { marginRight: -spacing.sm },
}));
