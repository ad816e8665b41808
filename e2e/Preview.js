const { test: baseTest, expect } = require("@playwright/test");
const { readFile } = require("node:fs/promises");

/** Drives the preview by accessible names. A string matches a whole name; a RegExp matches part of one. */
class Preview {
  constructor(page) {
    this.page = page;
  }

  async openPage(query = "") {
    await this.page.goto(`/preview.html${query}`);
    await this.page.getByText("Evenside", { exact: true }).waitFor({ timeout: 60_000 });
  }

  getControl(name) {
    const [first, ...others] = ["button", "tab", "radio", "checkbox", "switch"].map((role) =>
      this.page.getByRole(role, { name, exact: true }),
    );
    return others.reduce((locator, other) => locator.or(other), first);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Taps each control in turn. */
  async tapControls(...names) {
    for (const name of names) await this.getControl(name).first().click();
  }

  async longPressControl(name) {
    await this.getControl(name).first().click({ delay: 600 });
  }

  async fillField(name, text) {
    await this.page.getByRole("textbox", { name, exact: true }).fill(text);
  }

  async scrollToControl(name) {
    await this.getControl(name).last().scrollIntoViewIfNeeded();
  }

  /** Scrolls the list under the last tap. */
  async scrollToTop() {
    await this.page.mouse.wheel(0, -10_000);
  }

  /** Taps `names` and returns the file that the share sheet's stand-in downloads. */
  async tapAndDownload(...names) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.tapControls(...names)]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  async importFile({ name, buffer }) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tapControls(/^Import backup/)]);
    await chooser.setFiles({ name, buffer, mimeType: "application/octet-stream" });
  }

  async addPoints(teamName, pointCount) {
    await this.getControl(new RegExp(`^Point for ${teamName},`)).click({ clickCount: pointCount });
  }

  /** Makes SQL statements that contain `text` "fail" or "hang", until `clearFault`. */
  async injectFault(text, mode) {
    await this.page.evaluate(installFault, [text, mode]);
  }

  async injectStartupFault(text, mode) {
    await this.page.addInitScript(installFault, [text, mode]);
  }

  /** Breaks a built-in that name searches use, so that the next search throws while rendering. */
  async injectRenderError() {
    await this.page.evaluate(() => Reflect.deleteProperty(String.prototype, "normalize"));
  }

  async clearFault() {
    await this.page.evaluate(() => window.clearPreviewFault());
  }
}

function installFault([text, mode]) {
  const faults = (window.previewFaults ??= {});
  const cleared = new Promise((resolve) => {
    window.clearPreviewFault = () => resolve(delete faults.interceptStatement);
  });
  faults.interceptStatement = async (statement) => {
    if (!statement.includes(text)) return;
    if (mode === "fail") throw new Error("Injected fault");
    await cleared;
  };
}

/** Provides `preview`, and fails a test in which the page throws. */
const test = baseTest.extend({
  async preview({ page }, runTest) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await runTest(new Preview(page));
    expect(errors).toEqual([]);
  },
});

module.exports = { test, expect };
