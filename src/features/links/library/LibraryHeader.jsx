import { useTranslation } from 'react-i18next';

import { Button, IconButton, ScreenHeader, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { useAddLink } from '../useAddLink';

// The width at which the longest translated title fits beside a labeled button.
const FULL_LAYOUT_MIN_WIDTH = 375;

export function LibraryHeader({ hasActions, isSearchOpen, onToggleSearch }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addLink } = useAddLink();
  const isCompact = useIsNarrow(FULL_LAYOUT_MIN_WIDTH) && hasActions;
  const addProps = { icon: 'add', disabled: isOffline, onPress: () => addLink() };

  return (
    <ScreenHeader
      className="gap-2"
      title={
        <Text role="heading" variant={isCompact ? 'section' : 'title'} numberOfLines={2}>
          {t('links.library.title')}
        </Text>
      }
      actions={
        hasActions && (
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              label={isSearchOpen ? t('links.search.close') : t('common.search')}
              onPress={onToggleSearch}
            />
            {isCompact ? (
              <IconButton variant="primary" label={t('links.library.add')} {...addProps} />
            ) : (
              <Button size="small" title={t('links.library.add')} {...addProps} />
            )}
          </>
        )
      }
    />
  );
}
