/**
 * Returns the props that give a row the screen-reader actions "Move up" and "Move down".
 * @param {{ canMoveUp: boolean, canMoveDown: boolean, onMove: (offset: -1 | 1) => void }} options
 */
export function getMoveActionProps({ canMoveUp, canMoveDown, onMove }, t) {
  return {
    accessibilityActions: [
      canMoveUp && { name: 'moveUp', label: t('links.actions.moveUp') },
      canMoveDown && { name: 'moveDown', label: t('links.actions.moveDown') },
    ].filter(Boolean),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'moveUp') onMove(-1);
      if (actionName === 'moveDown') onMove(1);
    },
  };
}
