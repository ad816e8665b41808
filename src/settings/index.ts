export { SettingsScreen } from "./components/SettingsScreen";
export { useSettings, useUpdateSettings } from "./hooks";
