import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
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
  DayEntry: { date: string };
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
