import { useTranslation } from 'react-i18next';

import { Button, ScreenHeader, Text } from '@/components';

/** The header of selection mode. "All" applies to `visibleLinks`, which a search may narrow. */
export function SelectionHeader({ selection, selectedCount, visibleLinks }) {
  const { t } = useTranslation();
  const areAllSelected = visibleLinks.every(({ id }) => selection.selectedIds.has(id));

  return (
    <ScreenHeader
      leading="close"
      onLeadingPress={selection.endSelection}
      title={
        <Text role="heading" variant="section">
          {t('links.selection.count', { count: selectedCount })}
        </Text>
      }
      actions={
        <Button
          variant="text"
          size="small"
          title={areAllSelected ? t('links.selection.none') : t('links.selection.all')}
          disabled={visibleLinks.length === 0}
          onPress={() => selection.setSelected(visibleLinks, !areAllSelected)}
          className="max-w-[45%]"
        />
      }
    />
  );
}
