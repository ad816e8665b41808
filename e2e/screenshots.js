const { mkdir, writeFile } = require("node:fs/promises");

const { test } = require("./Preview");
const { SCENARIOS, SETTLE_DELAY_MS } = require("./scenarios");

const DEVICES = [
  { name: "360x640", viewport: { width: 360, height: 640 }, insets: { top: 24 } },
  { name: "390x844", viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: "820x1180", viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
];

for (const { name: deviceName, viewport, insets } of DEVICES) {
  for (const colorScheme of ["light", "dark"]) {
    test.describe(`${deviceName}-${colorScheme}`, () => {
      test.use({ viewport, colorScheme });

      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(scenarioName, async ({ preview, page, context }) => {
          const outputDirectory = `screenshots/${deviceName}-${colorScheme}`;
          await mkdir(outputDirectory, { recursive: true });
          const session = await context.newCDPSession(page);
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets });

          await runScenario(preview, async (stateName, image) => {
            const path = `${outputDirectory}/${scenarioName}-${stateName}.png`;
            if (image) return writeFile(path, image.buffer);
            await page.waitForTimeout(SETTLE_DELAY_MS);
            await page.screenshot({ path });
          });
        });
      }
    });
  }
}
