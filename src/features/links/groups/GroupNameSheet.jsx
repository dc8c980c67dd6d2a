import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useClientId } from '@/hooks/useClientId';
import { useIsOffline } from '@/hooks/useIsOffline';

import { createGroup, renameGroup } from '../data/libraryChanges';
import { useLibraryMutation } from '../data/useLibraryMutation';

/** Renames `group`, or creates a group without it. `onSaved` receives the group's ID and name. */
export function GroupNameSheet({ visible, group, groups, onClose, onSaved }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useLibraryMutation();
  const [newGroupId, renewGroupId] = useClientId();
  const id = group?.id ?? newGroupId;

  function validateName(name) {
    const isTaken = groups.some(
      (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
    );
    return !isTaken || t('links.groups.nameTaken');
  }

  function saveGroup(name) {
    const buildChange = group ? renameGroup : createGroup;
    mutation.mutate(buildChange({ id, name }), {
      onSuccess() {
        onClose();
        renewGroupId();
        onSaved?.({ id, name });
      },
    });
  }

  return (
    <TextPromptSheet
      visible={visible}
      onClose={onClose}
      onDismiss={() => {
        mutation.reset();
        renewGroupId();
      }}
      title={group ? t('links.groups.rename') : t('links.groups.new')}
      label={t('links.groups.name')}
      placeholder={t('links.groups.namePlaceholder')}
      initialText={group?.name ?? ''}
      maxCount={TEXT_LIMITS.groupName}
      requiredMessage={t('links.groups.nameRequired')}
      validate={validateName}
      submitButton={{
        title: group ? t('common.save') : t('links.groups.create'),
        loading: mutation.isPending,
        disabled: isOffline,
      }}
      onSubmit={saveGroup}
      error={mutation.error}
    />
  );
}
