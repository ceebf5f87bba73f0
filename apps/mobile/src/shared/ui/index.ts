export { Avatar } from './avatar.component';
export { Badge } from './badge.component';
export { Button } from './button.component';
export { Chip } from './chip.component';
export { Countdown } from './countdown.component';
export { DiscardGuard } from './discard-guard.component';
export { EmptyState, ErrorState } from './empty-state.component';
export { Field } from './field.component';
export { FormField } from './form-field.component';
export { IconButton } from './icon-button.component';
export { Icon, type IconName } from './icon.component';
export { Card, Divider, Row, Stack } from './layout.component';
export { ListRow } from './list-row.component';
export { CoveredEdges, MapFrame } from './map-frame.component';
export { Notice } from './notice.component';
export { PagedList } from './paged-list.component';
export { PriceBreakdown } from './price-breakdown.component';
export {
  QueryPlaceholder,
  type PendingQuery,
} from './query-placeholder.component';
export { Screen } from './screen.component';
export { Sheet, type SheetControl } from './sheet.component';
export { Skeleton } from './skeleton.component';
export { StopMark } from './stop-mark.component';
export { Switch } from './switch.component';
export { TapShield } from './tap-guard.component';
export { Text } from './text.component';
export { showError, showToast, ToastHost } from './toast.component';
export { Touchable, type ControlProps } from './touchable.component';
export { ValueRow } from './value-row.component';
