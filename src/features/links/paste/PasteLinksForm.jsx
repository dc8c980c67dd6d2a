import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, FormTextField, Notice, SheetScreen, SubmitFooter } from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useIsOffline } from '@/hooks/useIsOffline';

import { createLinks } from '../data/libraryChanges';
import { LinkSettingsFields } from '../LinkSettingsFields';
import { PasteButton } from '../PasteButton';
import { useSaveLinkForm } from '../useSaveLinkForm';
import { DetectedLinkList } from './DetectedLinkList';
import { extractLinks } from './extractLinks';
import { InvalidEntryList } from './InvalidEntryList';
import { useLinkReview } from './useLinkReview';

const MAX_TEXT_LENGTH = 30_000;
// The maxItems of LinkBatchCreate in openapi.yaml.
const MAX_LINK_COUNT = 100;
const EXAMPLE_TEXT = 'youtube.com/@name\nInstagram: @name\nPortfolio: example.com';
const DEFAULT_VALUES = { text: '', groupId: null, isPublic: true };
const EMPTY_RESULT = { links: [], invalidEntries: [] };

/** Returns the result of extractLinks, or an empty one with the message in `error`. */
function readText(text, t) {
  if (text.length > MAX_TEXT_LENGTH) {
    return {
      ...EMPTY_RESULT,
      error: t('common.textTooLong', { count: text.length - MAX_TEXT_LENGTH }),
    };
  }
  const result = extractLinks(text);
  const entryCount = result.links.length + result.invalidEntries.length;
  if (entryCount <= MAX_LINK_COUNT) return result;
  return {
    ...EMPTY_RESULT,
    error: t('links.paste.tooMany', { max: MAX_LINK_COUNT, total: entryCount }),
  };
}

export function PasteLinksForm({ library, initialValues = DEFAULT_VALUES }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { openPaywall } = usePaywall();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: initialValues,
  });
  const text = useWatch({ control, name: 'text' }).trim();
  const { mutation, saveForm } = useSaveLinkForm(text !== '');
  const { links, invalidEntries, error } = useMemo(() => readText(text, t), [t, text]);
  const review = useLinkReview(links, library);
  const { selectedCount, remainingCount } = review;
  const excessCount = selectedCount - remainingCount;

  const submitForm = handleSubmit(({ groupId, isPublic }) =>
    saveForm({
      change: createLinks(review.assignIds().map((link) => ({ ...link, groupId, isPublic }))),
      groupId,
      successMessage: t('links.added', { count: selectedCount }),
    }),
  );
  const emptyHint = text ? t('links.paste.noLinks') : t('links.paste.hint');

  return (
    <SheetScreen
      fill
      title={t('links.paste.title')}
      footer={
        <>
          {excessCount > 0 && (
            <FieldError message={t('links.paste.excess', { count: excessCount })} />
          )}
          <SubmitFooter
            title={
              selectedCount ? t('links.paste.save', { count: selectedCount }) : t('common.save')
            }
            mutation={mutation}
            disabled={selectedCount === 0 || excessCount > 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        ltr
        label={t('links.paste.label')}
        placeholder={EXAMPLE_TEXT}
        hint={links.length === 0 ? emptyHint : undefined}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {text === '' && (
        <PasteButton
          variant="tinted"
          icon="clipboard-outline"
          onPaste={(clipboardText) => setValue('text', clipboardText)}
        />
      )}
      {review.exceedsLimit && (
        <Notice
          tone="warning"
          message={
            remainingCount > 0
              ? t('links.paste.remaining', { count: remainingCount })
              : t('errors.link_limit_reached')
          }
          action={{
            title: t('links.library.goUnlimited'),
            disabled: isOffline,
            onPress: () => openPaywall('links'),
          }}
        />
      )}
      {links.length > 0 && <DetectedLinkList links={review.links} onUpdate={review.updateLink} />}
      {invalidEntries.length > 0 && <InvalidEntryList entries={invalidEntries} />}
      {links.length > 0 && <LinkSettingsFields control={control} groups={library.groups} />}
    </SheetScreen>
  );
}
