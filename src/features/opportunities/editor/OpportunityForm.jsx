import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  ButtonRow,
  ErrorNotice,
  FormScreen,
  ScreenHeader,
  Sheet,
  Text,
  useDiscardGuard,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { normalizeText } from '@/utils/text';

import { OpportunityDetails } from '../OpportunityDetails';
import { OpportunityFields } from './OpportunityFields';

function pickFields({ kind = 'hiring', title = '', description = '', category = null } = {}) {
  return { kind, title: normalizeText(title), description: normalizeText(description), category };
}

// An invalid text field takes focus. The category cannot, and the keyboard would cover its error.
function revealCategoryError(errors) {
  if (!errors.title && !errors.description) Keyboard.dismiss();
}

/** The editor, filled from the optional opportunity `source`. `mutation` takes the four fields. */
export function OpportunityForm({ title, submitTitle, source, mutation, onSaved }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: pickFields(source) });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  function leaveForm() {
    allowLeave();
    onSaved();
  }

  const showPreview = form.handleSubmit(() => setIsPreviewVisible(true), revealCategoryError);
  const submitForm = form.handleSubmit(
    (values) => mutation.mutate(pickFields(values), { onSuccess: leaveForm }),
    revealCategoryError,
  );

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <ButtonRow>
            <Button
              size="large"
              variant="secondary"
              icon="eye"
              title={t('opportunities.editor.preview')}
              onPress={showPreview}
            />
            <Button
              size="large"
              title={submitTitle}
              loading={mutation.isPending}
              disabled={isOffline}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <OpportunityFields form={form} />
      <Sheet
        title={t('opportunities.editor.preview')}
        visible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      >
        <Text tone="secondary">{t('opportunities.editor.previewHint')}</Text>
        <OpportunityDetails
          opportunity={{ ...pickFields(form.getValues()), poster: user, createdAt: new Date() }}
          className="border border-border"
        />
      </Sheet>
    </FormScreen>
  );
}
