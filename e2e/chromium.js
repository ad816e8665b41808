const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

const launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-quic", "--disable-background-networking", "--disable-component-update"],
};

module.exports = { launchOptions };
