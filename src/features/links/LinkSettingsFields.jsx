import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, SwitchRow } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { GroupNameSheet } from './groups/GroupNameSheet';

/** The form fields `groupId`, with inline creation of a group, and `isPublic`. */
export function LinkSettingsFields({ control, groups }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const { value: groupId, onChange: setGroupId } = useController({
    control,
    name: 'groupId',
  }).field;
  const { value: isPublic, onChange: setIsPublic } = useController({
    control,
    name: 'isPublic',
  }).field;

  return (
    <>
      <SwitchRow
        icon={isPublic ? 'earth' : 'lock-closed'}
        title={t('links.visibility.public')}
        subtitle={isPublic ? t('links.editor.publicHint') : t('links.editor.privateHint')}
        value={isPublic}
        onValueChange={setIsPublic}
        className="p-0"
      />
      <ChipGroup label={t('links.editor.group')}>
        {[{ id: null, name: t('links.editor.noGroup') }, ...groups].map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === groupId} onPress={() => setGroupId(id)} />
        ))}
        <Chip
          icon="add"
          label={t('links.editor.newGroup')}
          aria-label={t('links.groups.new')}
          disabled={isOffline}
          onPress={() => setIsCreatingGroup(true)}
        />
      </ChipGroup>
      <GroupNameSheet
        visible={isCreatingGroup}
        groups={groups}
        onClose={() => setIsCreatingGroup(false)}
        onSaved={({ id }) => setGroupId(id)}
      />
    </>
  );
}
