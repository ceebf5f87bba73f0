export { Avatar } from './avatar.component';
export { Badge } from './badge.component';
export { Button, type ButtonProps } from './button.component';
export { Chip } from './chip.component';
export { ConfirmSheet } from './confirm-sheet.component';
export { Countdown } from './countdown.component';
export { DiscardGuard } from './discard-guard.component';
export {
  EmptyState,
  ErrorState,
  QueryPlaceholder,
  type PendingQuery,
} from './empty-state.component';
export { Field } from './field.component';
export { FormField } from './form-field.component';
export { IconButton } from './icon-button.component';
export { Icon, type IconName } from './icon.component';
export { Card, Divider, ListCard, Row, Stack } from './layout.component';
export { ListRow, type ListRowProps } from './list-row.component';
export { CoveredEdges, MapFrame } from './map-frame.component';
export { ErrorNotice, Notice } from './notice.component';
export { PagedList } from './paged-list.component';
export { PriceBreakdown } from './price-breakdown.component';
export { Screen } from './screen.component';
export { Sheet, type SheetControl } from './sheet.component';
export { Skeleton } from './skeleton.component';
export { StopMark } from './stop-mark.component';
export { SwitchRow } from './switch-row.component';
export { TapShield } from './tap-guard.component';
export { Heading, Hint, Text } from './text.component';
export { showError, showToast, ToastHost } from './toast.component';
export { Touchable, type ControlProps } from './touchable.component';
export { ValueRow } from './value-row.component';
