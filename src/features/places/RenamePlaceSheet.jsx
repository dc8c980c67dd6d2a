import { useTranslation } from 'react-i18next';

import { TextPromptSheet, useToast } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useIsOffline } from '@/hooks/useIsOffline';

import { usePlaceMutations } from './usePlaceMutations';

export function RenamePlaceSheet({ place, visible, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { renamePlace } = usePlaceMutations();

  function closeWithToast() {
    showToast({ message: t('places.rename.done') });
    onClose();
  }

  return (
    <TextPromptSheet
      visible={visible}
      title={t('places.rename.title')}
      label={t('places.rename.label')}
      hint={place.address}
      initialText={place.name}
      maxCount={TEXT_LIMITS.placeName}
      requiredMessage={t('places.rename.required')}
      submitButton={{
        title: t('common.save'),
        loading: renamePlace.isPending,
        disabled: isOffline,
      }}
      error={renamePlace.error}
      onSubmit={(name) => renamePlace.mutate({ id: place.id, name }, { onSuccess: closeWithToast })}
      onClose={onClose}
      onDismiss={renamePlace.reset}
    />
  );
}
