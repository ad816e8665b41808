export { Divider } from "react-native-paper";

export { Button } from "./Button";
export { Chip, ChoiceChips } from "./ChoiceChips";
export { ColorPalette } from "./ColorPalette";
export { DateRow } from "./DateRow";
export { DetailScreen, useGoBack } from "./DetailScreen";
export { FailureScreen } from "./FailureScreen";
export { Icon, type IconName } from "./Icon";
export { IconButton, type Action } from "./IconButton";
export { Card, CardSegment, layoutStyles, Row, Section, SectionLabel, useLayout } from "./layout";
export { List, PagedList } from "./List";
export { IconTile, LiveDot, Notice, Tag, TeamDot } from "./marks";
export { useDialogs } from "./overlays/Dialog";
export { OverlayProvider, useOverlay } from "./overlays/OverlayProvider";
export { Sheet } from "./overlays/Sheet";
export { SheetList } from "./overlays/SheetList";
export { ToastProvider, useToast } from "./overlays/ToastProvider";
export { useActionSheet } from "./overlays/useActionSheet";
export { useConfirmDiscard, useDiscardGuard } from "./overlays/useDiscardGuard";
export { usePickDate } from "./overlays/usePickDate";
export { RootScreen } from "./RootScreen";
export {
  CheckMark,
  CheckRow,
  EXPAND_DURATION_MS,
  ExpandableRow,
  FieldRow,
  LinkCard,
  ListRow,
  rowStyles,
  SwitchRow,
} from "./rows";
export { ScrollContent } from "./ScrollContent";
export { SegmentedControl } from "./SegmentedControl";
export { Select } from "./Select";
export { EmptyState, InlineFallback, PendingScreen, QueryFallback } from "./states";
export { Stepper } from "./Stepper";
export { StripedBackground } from "./StripedBackground";
export { MaxFontScaleContext, Text } from "./Text";
export { Input, SearchField, TextField } from "./TextField";
export { Touchable, type PressHandler } from "./Touchable";
export { UnderlineTabs } from "./UnderlineTabs";
export { useSingleFlight } from "./useSingleFlight";
export { useToday } from "./useToday";
export { Wordmark } from "./Wordmark";
