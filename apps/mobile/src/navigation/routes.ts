import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { CandidateRanks } from "@/features/candidate/ranks";
import type { RobotPreset } from "@/features/robot/use-robot-form";

export const EXPLORE_MODES = ["department", "university", "city"] as const;

/** A page of the catalogue: a screen on a phone, and the second pane of Explore on a tablet. */
export type DetailTarget =
  | {
      kind: "programme";
      programmeCode: string;
      /** Overrides the candidate's ranks, when a list or the robot has its own. */
      ranks?: CandidateRanks;
    }
  | { kind: "university"; universityCode: string }
  | { kind: "city"; city: string }
  | { kind: "cityProgrammes"; city: string; isBranchOnly: boolean };

export type TabParams = {
  Home: undefined;
  History: undefined;
  Explore: { mode: (typeof EXPLORE_MODES)[number] } | undefined;
  Lists: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Calculator: { calculationId: string } | undefined;
  Results: { calculationId: string };
  Robot: RobotPreset | undefined;
  Detail: DetailTarget;
  Comparison: undefined;
  ListEditor: { listId: string };
  AddProgrammes: { listId: string };
  AisChecklist: { listId: string };
  ImportList: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<"Tabs">
>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
