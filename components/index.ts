/** Screens import from here. Components and hooks import by path, which avoids require cycles. */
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
export { ButtonRow } from "./controls/ButtonRow";
export { Chip } from "./controls/Chip";
export { ChipRow, type SingleChoiceProps } from "./controls/ChipRow";
export { PeriodStepper } from "./controls/PeriodStepper";
export { QuickActions } from "./controls/QuickActions";
export { SearchField } from "./controls/SearchField";
export { SegmentedControl } from "./controls/SegmentedControl";
export { WeekStepper } from "./controls/WeekStepper";
export { ConfirmProvider, useConfirm } from "./feedback/ConfirmProvider";
export { EmptyState } from "./feedback/EmptyState";
export { ListSkeleton } from "./feedback/ListSkeleton";
export { Notice } from "./feedback/Notice";
export { ProjectRecordsGate } from "./feedback/ProjectRecordsGate";
export { ErrorState, MissingRecordScreen, NoResults } from "./feedback/StandardStates";
export { showErrorToast, showToast, showUndoToast } from "./feedback/toast";
export { ToastHost } from "./feedback/ToastHost";
export { StoredImage } from "./files/StoredImage";
export { FileSpinner, UnavailableFile } from "./files/UnavailableFile";
export { UploadFailureNotice } from "./files/UploadFailureNotice";
export { UploadStatusChip } from "./files/UploadStatusChip";
export { ZoomableImage } from "./files/ZoomableImage";
export { AddressFields } from "./forms/AddressFields";
export { DateTimeField } from "./forms/DateTimeField";
export { EnumField } from "./forms/EnumField";
export { ErrorScroller, useErrorScrollTarget } from "./forms/ErrorScroller";
export { FieldColumns } from "./forms/FieldColumns";
export { FieldFrame, type FieldProps } from "./forms/FieldFrame";
export { FocusChain } from "./forms/FocusChain";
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
export type { TextFieldProps } from "./forms/TextField";
export { AsideRow } from "./layout/AsideRow";
export { BarControls } from "./layout/BarControls";
export { BarSurface } from "./layout/BarSurface";
export { BottomBar } from "./layout/BottomBar";
export { DarkAppearance } from "./layout/DarkAppearance";
export { FloatingButton } from "./layout/FloatingButton";
export { ScreenLayout } from "./layout/ScreenLayout";
export { ScrollBody } from "./layout/ScrollBody";
export { TitleBar } from "./layout/TitleBar";
export { TopBar } from "./layout/TopBar";
export { useBottomInset } from "./layout/useBottomInset";
export { useSyncRefreshControl } from "./layout/useSyncRefreshControl";
export { useFontScale, useIsNarrowLayout, useIsShortLayout } from "./layout/useTextSize";
export { CheckRow } from "./lists/CheckRow";
export { GridCells } from "./lists/GridCells";
export { ListRow } from "./lists/ListRow";
export { OnlineRow } from "./lists/OnlineRow";
export { type ListSection, RecordList } from "./lists/RecordList";
export { RecyclingList } from "./lists/RecyclingList";
export { ReorderableList } from "./lists/ReorderableList";
export { RowGroup } from "./lists/RowGroup";
export { SectionHeader } from "./lists/SectionHeader";
export { ActionMenu, ActionSheet, type MenuAction } from "./sheets/ActionSheet";
export { BottomSheet } from "./sheets/BottomSheet";
export { FormSheet } from "./sheets/FormSheet";
export { SelectionSheet, type SheetOption } from "./sheets/SelectionSheet";
export { SheetBody } from "./sheets/SheetBody";
export { TextPromptSheet } from "./sheets/TextPromptSheet";
