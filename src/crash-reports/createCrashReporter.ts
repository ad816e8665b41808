import axios from "axios";
import noop from "lodash/noop";

import type { CrashReporter, Database, NetworkService } from "@/services";

import { createReport, type AppInfo } from "./createReport";
import { deleteReport, enqueueReport, getOldestReport } from "./repository";

const DEFAULT_TIMEOUT_MS = 10_000;

type Dependencies = AppInfo & {
  database: Database;
  network: NetworkService;
  /** When null, nothing is queued or sent. */
  endpoint: string | null;
  timeoutMs?: number;
};

type QueuedCrashReporter = CrashReporter & {
  /** Sends queued reports, oldest first, until one fails. Never rejects. */
  flushQueue(): Promise<void>;
};

/** Flushes on creation, after each report, and whenever `network` reports a connection. */
export function createCrashReporter(dependencies: Dependencies): QueuedCrashReporter {
  const { database, network, endpoint, timeoutMs = DEFAULT_TIMEOUT_MS } = dependencies;
  let lastFlush = Promise.resolve();

  async function sendQueuedReports(): Promise<void> {
    if (endpoint === null) return;
    for (let report = await database.read(getOldestReport); report; report = await database.read(getOldestReport)) {
      const { id, payload } = report;
      await axios.post(endpoint, payload, { timeout: timeoutMs, headers: { "Content-Type": "application/json" } });
      await database.write((sql) => deleteReport(sql, id));
    }
  }

  // Flushes run one after another, so no report is sent twice.
  function flushQueue(): Promise<void> {
    lastFlush = lastFlush.then(sendQueuedReports).catch(noop);
    return lastFlush;
  }

  async function report(error: unknown): Promise<void> {
    if (endpoint === null) return;
    await database.write(async (sql) => enqueueReport(sql, createReport(error, dependencies))).catch(noop);
    void flushQueue();
  }

  if (endpoint !== null) network.subscribeToConnection(flushQueue);
  void flushQueue();
  return { report, flushQueue };
}
