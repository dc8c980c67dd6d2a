export { Badge } from './base/Badge';
export { CountBadge, getLabelWithBadge } from './base/CountBadge';
export { GradientBackground } from './base/GradientBackground';
export { Icon } from './base/Icon';
export { IconCircle } from './base/IconCircle';
export { ProgressBar } from './base/ProgressBar';
export { Spinner } from './base/Spinner';
export { Text } from './base/Text';
export { useAnnouncement } from './base/useAnnouncement';

export { Button, ButtonRow } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip, ChipGroup } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { SwitchRow } from './controls/SwitchRow';
export { Touchable } from './controls/Touchable';

export { FieldError, FieldLabel } from './forms/FieldText';
export { FormTextField } from './forms/FormTextField';
export { SearchField } from './forms/SearchField';
export { SubmitFooter } from './forms/SubmitFooter';
export { TextField } from './forms/TextField';

export { Avatar, AvatarStack } from './identity/Avatar';
export { CategoryBadge } from './identity/CategoryBadge';
export { Logo } from './identity/Logo';
export { QrCode } from './identity/QrCode';
export { ShortId } from './identity/ShortId';
export { UserRow } from './identity/UserRow';

export { Card, CardRow } from './layout/Card';
export { FormScreen } from './layout/FormScreen';
export { ListRow } from './layout/ListRow';
export { Screen } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { SectionHeader } from './layout/SectionHeader';
export { UsageMeter } from './layout/UsageMeter';
export { TabBarInsetContext, useBottomInset } from './layout/useBottomInset';
export { useGoBack } from './layout/useGoBack';
export { useRefreshControl } from './layout/useRefreshControl';

export { ActionSheet } from './overlays/ActionSheet';
export { useConfirm } from './overlays/ConfirmDialog';
export { OverlayProvider } from './overlays/OverlayProvider';
export { waitForModalDismissal } from './overlays/overlayStore';
export { Sheet } from './overlays/Sheet';
export { SheetScreen } from './overlays/SheetScreen';
export { TextPromptSheet } from './overlays/TextPromptSheet';
export { useDiscardGuard } from './overlays/useDiscardGuard';
export { useCopyText, useErrorToast, useToast } from './overlays/useToast';

export { EmptyState } from './states/EmptyState';
export { ErrorNotice, ErrorState } from './states/ErrorState';
export { Notice } from './states/Notice';
export { PaginatedList } from './states/PaginatedList';
export { QueryPlaceholder, QueryView } from './states/QueryView';
export { ShareCodeEmptyState } from './states/ShareCodeEmptyState';
export { Skeleton, SkeletonList } from './states/Skeleton';
export { UnavailableState } from './states/UnavailableState';
