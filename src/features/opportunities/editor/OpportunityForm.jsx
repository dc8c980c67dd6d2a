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
  useToast,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { normalizeText } from '@/utils/text';

import { OpportunityDetails } from '../OpportunityDetails';
import { OpportunityFields } from './OpportunityFields';

function pickFields({ kind = 'hiring', title = '', description = '', category = null } = {}) {
  return { kind, title: normalizeText(title), description: normalizeText(description), category };
}

/** The editor, filled from the optional opportunity `source`. `mutation` takes the four fields. */
export function OpportunityForm({ title, submitTitle, source, mutation, onSaved }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const form = useForm({ defaultValues: pickFields(source) });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);

  function leaveForm() {
    allowLeave();
    onSaved();
  }

  // An invalid text field takes focus. The category cannot, and its error may be off the screen.
  function reportCategoryError(errors) {
    if (errors.title || errors.description) return;
    showToast({ tone: 'danger', message: errors.category.message });
  }

  const showPreview = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsPreviewVisible(true);
  }, reportCategoryError);
  const submitForm = form.handleSubmit(
    (values) => mutation.mutate(pickFields(values), { onSuccess: leaveForm }),
    reportCategoryError,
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
