import { useToast } from "@/components/ui";
import { useServices } from "@/services";

/** Returns a function that shows `userMessage` as an error toast and reports `error`. */
export function useReportFailure(): (userMessage: string, error: unknown) => void {
  const { crashReporter } = useServices();
  const showToast = useToast();
  return (userMessage, error) => {
    showToast(userMessage, { isError: true });
    void crashReporter.report(error);
  };
}
