import {
  useNavigation,
  useNavigationState,
  useRoute,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Expense } from "@shared/schemas/expenses";
import type { Order } from "@shared/schemas/orders";
import type { CvEntry, WorkerDocument } from "@shared/schemas/worker-files";
import type { RemoteFile } from "./use-files";

export type Tabs = {
  hours: { month: string } | undefined;
  shifts: { date: string } | undefined;
} & Record<"expenses" | "payslips" | "profile" | "orders" | "approvals" | "settings", undefined>;

export type Screens = {
  Home: NavigatorScreenParams<Tabs> | undefined;
  DayEntry: { date: string; entryId?: string };
  EntryHistory: { id: string };
  ExpenseForm: { expense?: Expense };
  FileViewer: { title: string; file: RemoteFile };
  CvEntryForm: { kind: CvEntry["kind"]; entry?: CvEntry };
  DocumentForm: { document?: WorkerDocument };
  OrderDetail: { order: Order };
  CandidateReview: { id: string };
  Attendance: { shiftId: string };
} & Record<
  "HoursOverview" | "Decided" | "ProfileForm" | "Settings" | "Password" | "TwoFactor" | "Devices" | "Privacy",
  undefined
>;

export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<Screens, Name>;

export const useScreens = () => useNavigation<NativeStackNavigationProp<Screens>>();

/**
 * Screens stay mounted behind others, so a list follows this to refresh when its screen is back. A tab is
 * still in front under a pushed screen, or its cards would move just as the user returns to tap one.
 */
export function useIsInFront(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
