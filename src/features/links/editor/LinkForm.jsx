import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Notice, SheetScreen, SubmitFooter } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';
import { useClientId } from '@/hooks/useClientId';
import { normalizeText } from '@/utils/text';

import { createLink, editLink } from '../data/libraryChanges';
import { getLinkTitle } from '../getLinkTitle';
import { LinkSettingsFields } from '../LinkSettingsFields';
import { useSaveLinkForm } from '../useSaveLinkForm';
import { findDuplicateLink, getDefaultValues, getTarget, suggestInput } from './formValues';
import { InputSuggestion } from './InputSuggestion';
import { LinkInputField } from './LinkInputField';
import { LinkPreview } from './LinkPreview';
import { PlatformPicker } from './PlatformPicker';

/** The editor of `link`, or of a new link without it. */
export function LinkForm({ library, link, initialGroupId, onPasteSeveral }) {
  const { t } = useTranslation();
  const [newLinkId] = useClientId();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: getDefaultValues(link, initialGroupId),
  });
  const [platform, input] = useWatch({ control, name: ['platform', 'input'] });
  const { dirtyFields, isDirty } = formState;
  // Choosing a platform or a group for an empty new link is not worth a discard prompt.
  const hasUnsavedInput = link ? isDirty : Boolean(dirtyFields.input || dirtyFields.title);
  const { mutation, saveForm } = useSaveLinkForm(hasUnsavedInput);

  const id = link?.id ?? newLinkId;
  const otherLinks = useMemo(() => library.links.filter((other) => other.id !== id), [id, library]);
  const suggestedInput = useMemo(() => suggestInput(otherLinks, platform), [otherLinks, platform]);
  const { errorCode, ...parsedTarget } = getTarget({ platform, input }, link);
  const target = errorCode ? null : parsedTarget;
  const duplicateLink = target && findDuplicateLink(otherLinks, target);

  const setField = (name, value) => setValue(name, value, { shouldDirty: true });
  const submitForm = handleSubmit(({ title, groupId, isPublic }) => {
    const draft = { id, ...target, title: normalizeText(title), groupId, isPublic };
    saveForm({
      change: link ? editLink(link, draft) : createLink(draft),
      groupId,
      successMessage: link ? t('links.editor.saved') : t('links.editor.added'),
    });
  });

  function switchToPasteSeveral() {
    const { groupId, isPublic } = getValues();
    onPasteSeveral({ text: input, groupId, isPublic });
  }

  return (
    <SheetScreen
      fill
      title={link ? t('links.editor.editTitle') : t('links.editor.newTitle')}
      footer={
        <SubmitFooter title={t('links.editor.save')} mutation={mutation} onPress={submitForm} />
      }
    >
      <PlatformPicker
        value={target?.platform ?? platform}
        onChange={(platformId) => setField('platform', platformId)}
      />
      <LinkInputField
        control={control}
        platformId={platform}
        target={target}
        errorCode={errorCode}
        autoFocus={!link}
      />
      <InputSuggestion
        input={input}
        target={target}
        errorCode={errorCode}
        suggestedInput={suggestedInput}
        onUseInput={() => setField('input', suggestedInput)}
        onUseWebsite={() => setField('platform', 'website')}
        onPasteSeveral={link ? undefined : switchToPasteSeveral}
      />
      <LinkPreview control={control} platformId={platform} target={target} />
      {duplicateLink && (
        <Notice
          tone="warning"
          icon="copy"
          message={t('links.editor.duplicate', { title: getLinkTitle(duplicateLink, t) })}
          className="-mt-1 rounded-input px-3.5 py-2.5"
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('links.editor.title')}
        placeholder={target ? getLinkTitle(target, t) : t('links.editor.titlePlaceholder')}
        maxCount={TEXT_LIMITS.linkTitle}
        returnKeyType="done"
      />
      <LinkSettingsFields control={control} groups={library.groups} />
    </SheetScreen>
  );
}
