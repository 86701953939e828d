import type { Catalogue } from "@/features/catalogue/catalogue";
import type { DetailTarget } from "@/navigation/routes";

export interface DetailPaneProps<Kind extends DetailTarget["kind"] = DetailTarget["kind"]> {
  catalogue: Catalogue;
  target: Extract<DetailTarget, { kind: Kind }>;
  onOpen: (target: DetailTarget) => void;
  /** Undefined for the first page of a tablet's second pane. */
  onBack?: () => void;
}
