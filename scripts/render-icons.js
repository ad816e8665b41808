// Renders assets/source/*.svg to the PNG files that app.json names.
const { chromium } = require("@playwright/test");
const { readFileSync } = require("node:fs");

const { launchOptions } = require("../e2e/chromium");

const SIZE = 1024;

function createLayer(sourceName, style = "") {
  const source = readFileSync(`assets/source/${sourceName}.svg`, "base64");
  return `<img src="data:image/svg+xml;base64,${source}" style="position: fixed; inset: 0; width: 100%; ${style}">`;
}

const ICONS = {
  icon: createLayer("background") + createLayer("mark", "scale: 1.4"),
  "adaptive-icon": createLayer("mark"),
  "adaptive-icon-background": createLayer("background"),
  "monochrome-icon": createLayer("mark", "filter: brightness(0) invert(1)"),
  splash: createLayer("mark", "scale: 1.25"),
};

async function renderIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, html] of Object.entries(ICONS)) {
    await page.setContent(html);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

renderIcons();
