import * as z from "zod";

const endpointSchema = z.url({ protocol: /^https$/ });

/** Returns the configured URL, or null when it is unset or not HTTPS. */
export function readEndpoint(configuredUrl: string | undefined): string | null {
  if (!configuredUrl?.trim()) return null;
  const endpoint = endpointSchema.safeParse(configuredUrl.trim()).data;
  if (!endpoint) console.warn("EXPO_PUBLIC_CRASH_REPORT_URL is not an HTTPS URL; crash reporting is disabled");
  return endpoint ?? null;
}
