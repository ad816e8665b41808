const { expect, test } = require("./Preview");
const { SCENARIOS, SETTLE_DELAY_MS } = require("./scenarios");

const MIN_TARGET_SIZE = 44;

async function findViolations(page) {
  if (!(await page.evaluate(() => "axe" in window)))
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      // "wcag21a" is left out: its one rule requires a label to repeat all visible text, initials and badges included.
      runOnly: ["wcag2a", "wcag2aa", "wcag21aa"],
      // These concern the browser's Tab key. On a phone, `aria-hidden` also removes focus, and screen readers scroll by gesture.
      rules: { "aria-hidden-focus": { enabled: false }, "scrollable-region-focusable": { enabled: false } },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
}

function findSmallTargets(preview) {
  return preview
    .getControl(/./)
    .or(preview.page.getByRole("textbox"))
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no axe violation or small target`, async ({ preview, page }) => {
        await runScenario(preview, async (stateName, image) => {
          if (image) return;
          await page.waitForTimeout(SETTLE_DELAY_MS);
          expect.soft(await findViolations(page), stateName).toEqual([]);
          expect.soft(await findSmallTargets(preview), stateName).toEqual([]);
        });
      });
    }
  });
}
