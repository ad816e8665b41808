export { BackupReminder } from "./components/BackupReminder";
export { BackupSections } from "./components/BackupSections";
