import type { CrashReporter } from "@/services";

export function createFakeCrashReporter(): CrashReporter & { errors: unknown[] } {
  const errors: unknown[] = [];
  return {
    errors,
    async report(error) {
      errors.push(error);
    },
  };
}
