import type { ComponentProps } from "react";

import { EmptyState } from "./EmptyState";
import { Screen, ScrollBody } from "./Screen";

export function FailureScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState mood="worried" {...props} />
      </ScrollBody>
    </Screen>
  );
}
