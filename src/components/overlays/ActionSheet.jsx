import { Icon } from '../base/Icon';
import { ListRow } from '../layout/ListRow';
import { useIsModalVisible } from './ModalLayer';
import { waitForModalDismissal } from './overlayStore';
import { Sheet } from './Sheet';

function ActionRow({ action: { selected, onPress, ...rowProps }, onClose }) {
  const isSheetVisible = useIsModalVisible();

  async function selectAction() {
    // A second press during the exit animation would run the action twice.
    if (!isSheetVisible) return;
    onClose();
    await waitForModalDismissal();
    onPress();
  }

  return (
    <ListRow
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={rowProps.title}
      aria-checked={selected}
      accessibilityHint={rowProps.subtitle}
      chevron={false}
      trailing={selected && <Icon name="checkmark-circle" size={22} tone="accent" />}
      onPress={selectAction}
      className={
        selected ? 'min-h-[52px] rounded-input bg-surface-muted px-2.5' : 'min-h-[52px] px-2.5'
      }
      {...rowProps}
    />
  );
}

/** A menu, or an option list when `selected` is set. An action runs after the sheet is gone. */
export function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} contentClassName="gap-0 px-1.5" {...sheetProps}>
      {children}
      {actions.filter(Boolean).map((action, index) => (
        <ActionRow key={index} action={action} onClose={onClose} />
      ))}
    </Sheet>
  );
}
