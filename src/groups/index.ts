export { GroupScreen } from "./components/GroupScreen";
export { GroupsScreen } from "./components/GroupsScreen";
export { useGroups } from "./hooks";
