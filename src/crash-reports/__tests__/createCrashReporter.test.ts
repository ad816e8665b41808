import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { createTestDatabase } from "@/__tests__/support/database";

import { createCrashReporter } from "../createCrashReporter";

const APP_INFO = { appVersion: "1.0.0", platform: "android" };

let server;
let endpoint;
let receivedReports;
/** The status that the server answers with, or null to leave requests pending. */
let responseStatus;

beforeEach(async () => {
  receivedReports = [];
  responseStatus = 200;
  server = createServer(async (request, response) => {
    receivedReports.push(JSON.parse(await text(request)));
    if (responseStatus !== null) response.writeHead(responseStatus).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  endpoint = `http://127.0.0.1:${server.address().port}/reports`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createReporter(overrides = {}) {
  const testDatabase = await createTestDatabase();
  const network = { subscribeToConnection: jest.fn() };
  const dependencies = { ...APP_INFO, database: testDatabase.database, network, endpoint, ...overrides };
  const readQueue = () =>
    testDatabase.database.read((sql) => sql.getAll("SELECT payload FROM crashReports ORDER BY id"));
  const reporter = createCrashReporter(dependencies);

  async function reportAndFlush(error = new TypeError("Ana Souza")) {
    await reporter.report(error);
    await reporter.flushQueue();
  }
  return { ...testDatabase, reporter, network, dependencies, readQueue, reportAndFlush };
}

/** Leaves one report queued, then lets the server accept. */
async function createReporterWithQueuedReport() {
  responseStatus = 500;
  const context = await createReporter();
  await context.reportAndFlush();
  responseStatus = 200;
  receivedReports = [];
  return context;
}

test("an accepted report is posted once and leaves the queue", async () => {
  const { reportAndFlush, readQueue } = await createReporter();

  await reportAndFlush();

  expect(receivedReports).toEqual([{ ...APP_INFO, errorType: "TypeError", frames: expect.any(Array) }]);
  expect(await readQueue()).toEqual([]);
});

test.each([
  ["a 500 response", 500],
  ["a timeout", null],
])("a report stays queued after %s", async (_title, status) => {
  responseStatus = status;
  const { reportAndFlush, readQueue } = await createReporter({ timeoutMs: 100 });

  await reportAndFlush();

  expect(await readQueue()).toHaveLength(1);
});

test("a report stays queued after a refused connection", async () => {
  await once(server.close(), "close");
  const { reportAndFlush, readQueue } = await createReporter();

  await reportAndFlush();

  expect(await readQueue()).toHaveLength(1);
});

test("two flushes at once send a report once", async () => {
  const { reporter } = await createReporterWithQueuedReport();

  await Promise.all([reporter.flushQueue(), reporter.flushQueue()]);

  expect(receivedReports).toHaveLength(1);
});

test("a returning connection flushes the queue", async () => {
  const { network, readQueue } = await createReporterWithQueuedReport();

  const [listener] = network.subscribeToConnection.mock.lastCall;
  await listener();

  expect(await readQueue()).toEqual([]);
});

test("a launch flushes the queue", async () => {
  const { dependencies } = await createReporterWithQueuedReport();

  createCrashReporter(dependencies);

  const [request] = await once(server, "request");
  expect(request.method).toBe("POST");
});

test("the queue keeps the newest 50 reports", async () => {
  responseStatus = 500;
  const { reportAndFlush, readQueue } = await createReporter();

  for (let number = 1; number <= 52; number += 1)
    await reportAndFlush(Object.assign(new Error(), { name: `N${number}Error` }));

  const errorTypes = (await readQueue()).map(({ payload }) => JSON.parse(payload).errorType);
  expect([errorTypes.length, errorTypes[0]]).toEqual([50, "N3Error"]);
});

test("without an endpoint nothing is queued", async () => {
  const { reportAndFlush, readQueue } = await createReporter({ endpoint: null });

  await reportAndFlush();

  expect(await readQueue()).toEqual([]);
});

test("reporting resolves when the database fails", async () => {
  const { reportAndFlush, failStatements } = await createReporter();
  failStatements(/./);

  await expect(reportAndFlush()).resolves.toBeUndefined();
});
