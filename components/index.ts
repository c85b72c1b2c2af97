export { AppText } from "./basics/AppText";
export { Avatar } from "./basics/Avatar";
export { AvatarStack } from "./basics/AvatarStack";
export { type Action, Button } from "./basics/Button";
export { Card } from "./basics/Card";
export { Icon, type IconName } from "./basics/Icon";
export { IconButton } from "./basics/IconButton";
export { IconTile } from "./basics/IconTile";
export { Logo } from "./basics/Logo";
export { ProgressTrack } from "./basics/ProgressTrack";
export { StatusChip } from "./basics/StatusChip";
export { Touchable } from "./basics/Touchable";
export { AppTextInput } from "./controls/AppTextInput";
export { Chip } from "./controls/Chip";
export { ChipRow, type Option } from "./controls/ChipRow";
export { QuickActions } from "./controls/QuickActions";
export { SearchField } from "./controls/SearchField";
export { SegmentedControl } from "./controls/SegmentedControl";
export { useConfirm } from "./feedback/ConfirmProvider";
export { EmptyState } from "./feedback/EmptyState";
export { ListSkeleton } from "./feedback/ListSkeleton";
export { Notice } from "./feedback/Notice";
export { ProjectRecordsGate } from "./feedback/ProjectRecordsGate";
export { ErrorState, MissingRecordScreen, NoResults } from "./feedback/StandardStates";
export { showErrorToast, showToast, showUndoToast } from "./feedback/toast";
export { AddressFields } from "./forms/AddressFields";
export { DateTimeField } from "./forms/DateTimeField";
export { EnumField } from "./forms/EnumField";
export {
  FormDateTimeField,
  FormEnumField,
  FormMultiSelectField,
  FormSegmentedControl,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from "./forms/FormFields";
export { FormScreen } from "./forms/FormScreen";
export { PickerField } from "./forms/PickerField";
export { MultiSelectField, SelectField } from "./forms/SelectField";
export { SwitchRow } from "./forms/SwitchRow";
export { TextField } from "./forms/TextField";
export { BarControls } from "./layout/BarControls";
export { BottomBar } from "./layout/BottomBar";
export { FloatingButton } from "./layout/FloatingButton";
export { ScreenLayout } from "./layout/ScreenLayout";
export { ScrollBody } from "./layout/ScrollBody";
export { TitleBar } from "./layout/TitleBar";
export { TopBar } from "./layout/TopBar";
export { GroupedRow } from "./lists/GroupedRow";
export { ListRow } from "./lists/ListRow";
export { type ListSection, RecordList } from "./lists/RecordList";
export { RowGroup } from "./lists/RowGroup";
export { SectionHeader } from "./lists/SectionHeader";
export { ActionMenu, ActionSheet, type MenuAction } from "./sheets/ActionSheet";
export { BottomSheet } from "./sheets/BottomSheet";
export { SelectionSheet, type SheetOption } from "./sheets/SelectionSheet";
export { SheetBody } from "./sheets/SheetBody";
export { TextPromptSheet } from "./sheets/TextPromptSheet";
