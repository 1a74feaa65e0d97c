import { create } from "zustand";

export type Question = {
  title: string;
  body?: string;
  confirm: string;
  cancel?: string;
  isDestructive?: boolean;
};

type Feedback = {
  toast?: { text: string; tone: "done" | "warning" };
  dialog?: Question & { answer(isConfirmed: boolean): void };
};

export const useFeedback = create<Feedback>(() => ({}));

export const toast = (text: string, tone: "done" | "warning" = "done") =>
  useFeedback.setState({ toast: { text, tone } });

/** Our own dialog, because the system's alert does nothing on web. */
export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useFeedback.getState().dialog?.answer(false);
    const answer = (isConfirmed: boolean) => {
      useFeedback.setState({ dialog: undefined });
      resolve(isConfirmed);
    };
    useFeedback.setState({ dialog: { ...question, answer } });
  });

/** What was said to one user is not left for the next. */
export function clearFeedback(): void {
  useFeedback.getState().dialog?.answer(false);
  useFeedback.setState({ toast: undefined });
}
