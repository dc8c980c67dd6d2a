import { ModalLayer } from './ModalLayer';
import { SheetPanel } from './SheetPanel';
import { useConfirmDiscard } from './useDiscardGuard';

/** A bottom sheet. While `isDirty` it asks before closing; `onDismiss` runs after it is gone. */
export function Sheet({ visible, onClose, onDismiss, isDirty = false, title, ...panelProps }) {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <ModalLayer visible={visible} label={title} onRequestClose={requestClose} onDismiss={onDismiss}>
      <SheetPanel title={title} onClose={requestClose} {...panelProps} />
    </ModalLayer>
  );
}
