import type { ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { PaneFractionContext } from "@/theme";

import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ToastHost } from "./ToastHost";

interface PageModalProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full screen that edits the state of the screen below it. Open while it is mounted. */
export function PageModal({ title, onClose, footer, children }: PageModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <PaneFractionContext value={1}>
          <Screen header={<ScreenHeader title={title} onBack={onClose} />} footer={footer}>
            {children}
          </Screen>
          <ToastHost />
        </PaneFractionContext>
      </SafeAreaProvider>
    </Modal>
  );
}
