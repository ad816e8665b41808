import noop from "lodash/noop";
import type { ReactElement } from "react";
import { captureRef } from "react-native-view-shot";

import type { DatePickerProps, OutgoingFile, PickedFile, Services } from "@/services";
import { fontFamilies, radii, useTheme } from "@/theme";

/** A download stands in for both the share sheet and the photo library. */
async function downloadFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href =
    mimeType === "image/png"
      ? `data:image/png;base64,${content}`
      : URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

function BrowserDatePicker({ date, onChange }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        alignSelf: "stretch",
        padding: 16,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.input,
        font: `16px ${fontFamilies.regular}`,
        color: colors.text,
        background: colors.surface,
      }}
    />
  );
}

export const browserServices: Omit<Services, "database" | "crashReporter"> = {
  files: {
    shareFile: downloadFile,
    saveToPhotos: (file) => downloadFile(file).then(() => "saved"),
    pickFile,
    clearCache: () => Promise.resolve(),
  },
  display: {
    hideSplash: noop,
    setScoreboardMode: noop,
    applyTheme(preference, backgroundColor) {
      document.body.style.background = backgroundColor;
      document.body.style.colorScheme = preference === "system" ? "light dark" : preference;
    },
    captureView: (view) => captureRef(view, { format: "png", result: "base64" }),
  },
  datePicker: { presentation: "inline", Component: BrowserDatePicker },
  clipboard: {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  },
  playHaptic: noop,
};
