export type CrashReport = { errorType: string; frames: string[]; appVersion: string; platform: string };

export type AppInfo = Pick<CrashReport, "appVersion" | "platform">;

const MAX_FRAME_COUNT = 50;
const ERROR_TYPE = /^\w{0,60}(?:Error|Exception)$/;
/** "at name (location:line:column)" in Hermes and V8. Only the location's last path segment is kept. */
const FRAME = /^\s+at (?:async |new )?([\w$.<>?]+) \((?:.*[/ ])?([\w.-]+)(?:\?\S*)?:(\d+:\d+)\)$/;

function getFrames({ stack, message }: Error): string[] {
  if (typeof stack !== "string") return [];
  // The stack starts with the message, which can span lines and hold user text that resembles a frame.
  const messageIndex = stack.indexOf(message);
  const trace = messageIndex === -1 ? stack : stack.slice(messageIndex + message.length);
  return trace
    .split("\n")
    .slice(1)
    .flatMap((line) => {
      const [, functionName, fileName, position] = line.match(FRAME) ?? [];
      return functionName ? [`${functionName} (${fileName}:${position})`] : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

/** Leaves out the error's message, which may hold names, notes or SQL values. */
export function createReport(error: unknown, { appVersion, platform }: AppInfo): CrashReport {
  if (!(error instanceof Error)) return { errorType: typeof error, frames: [], appVersion, platform };
  return {
    errorType: ERROR_TYPE.test(error.name) ? error.name : "Error",
    frames: getFrames(error),
    appVersion,
    platform,
  };
}
