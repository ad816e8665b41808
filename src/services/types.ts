import type { ComponentType } from "react";
import type { View } from "react-native";

import type { CalendarDate } from "@/lib/dates";
import type { ThemePreference } from "@/lib/domain";

import type { Database } from "./database";

export type CrashReporter = {
  /** Never rejects. Resolves once the report is queued or dropped. */
  report(error: unknown): Promise<void>;
};

/** A file that the app hands to another app. The `content` of a PNG is base64. */
export type OutgoingFile = { name: string; mimeType: "image/png" | "application/json"; content: string };

export type PickedFile = { byteCount: number; readText(): Promise<string> };

export type FileService = {
  /** Opens the share sheet and resolves when it closes, whether or not the file was sent. */
  shareFile(file: OutgoingFile): Promise<void>;
  saveToPhotos(file: OutgoingFile): Promise<"saved" | "denied">;
  /** Resolves with null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. */
  clearCache(): Promise<void>;
};

export type DisplayService = {
  hideSplash(): void;
  /** Applies the theme to native surfaces: the root view, the keyboard and system dialogs. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  /** While enabled, the screen stays awake and may rotate; otherwise it is locked to portrait. */
  setScoreboardMode(isEnabled: boolean): void;
  /** Renders `view` at the device's pixel density and returns a base64 PNG. */
  captureView(view: View): Promise<string>;
};

export type DatePickerProps = {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
  onDismiss(): void;
};

export type DatePickerService = {
  /** A "dialog" picker presents itself and calls back once; an "inline" picker is placed in a sheet. */
  presentation: "dialog" | "inline";
  Component: ComponentType<DatePickerProps>;
};

export type ClipboardService = { readText(): Promise<string>; writeText(text: string): Promise<void> };

export type HapticPurpose = "point" | "selection" | "swap" | "setEnd";

export type NetworkService = {
  /** Calls `listener` whenever the device reports a connection. */
  subscribeToConnection(listener: () => void): void;
};

export type Services = {
  database: Database;
  crashReporter: CrashReporter;
  files: FileService;
  display: DisplayService;
  datePicker: DatePickerService;
  clipboard: ClipboardService;
  playHaptic(purpose: HapticPurpose): void;
};
