import { Component, type ReactNode } from "react";

import { i18n } from "@/i18n";

import { FailureScreen } from "./FailureScreen";

/** Replaces a crashed tree with a way back, which mounts `children` anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title={i18n.t("common.crash.title")}
        message={i18n.t("common.crash.message")}
        action={{
          label: i18n.t("common.crash.action"),
          icon: "home",
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
