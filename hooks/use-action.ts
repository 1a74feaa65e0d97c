import { useMutation, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { toast } from "@/lib/feedback";
import { describeFailure, isDropped } from "@/lib/i18n/failures";

type ActionOptions<Input, Result> = {
  /** The lists that the action changes. They are fetched again also after a failure, which may have got through. */
  refreshes?: QueryKey;
  onDone?(result: Result, input: Input): unknown;
  onError?(error: Error): unknown;
};

/** Something that the user does: it needs a connection, runs once, and can be tried again. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
) {
  const client = useQueryClient();
  const { refreshes, onDone, onError } = options;
  const { mutate, isPending, error, data, variables, reset } = useMutation({
    mutationFn: perform,
    networkMode: "always",
    gcTime: 0,
    onSuccess: (result, input) => void onDone?.(result, input),
    onError: (failure) => void onError?.(failure),
    onSettled: () => void (refreshes && client.invalidateQueries({ queryKey: refreshes })),
  });
  return {
    run: mutate,
    isPending,
    error,
    data,
    input: variables,
    reset,
    retry: () => mutate(variables as Input),
  };
}

/** For an action with no room for a banner beside it. */
export function toastFailure(error: unknown): void {
  if (!isDropped(error)) toast(describeFailure(error), "warning");
}
