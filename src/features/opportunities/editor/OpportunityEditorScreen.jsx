import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  SkeletonList,
  useGoBack,
  useToast,
} from '@/components';

import { useCreateOpportunity, useOpportunity, useUpdateOpportunity } from '../opportunityQueries';
import { OpportunityForm } from './OpportunityForm';

/** Edits `opportunityId`, or creates an opportunity, optionally from a copy of `duplicateId`. */
export function OpportunityEditorScreen() {
  const { t } = useTranslation();
  const { opportunityId, duplicateId } = useLocalSearchParams();
  const goBack = useGoBack();
  const showToast = useToast();
  const sourceId = opportunityId ?? duplicateId;
  const sourceQuery = useOpportunity(sourceId);
  const createOpportunity = useCreateOpportunity();
  const updateOpportunity = useUpdateOpportunity(opportunityId);

  const editProps = {
    title: t('opportunities.editor.editTitle'),
    submitTitle: t('common.save'),
    mutation: updateOpportunity,
    onSaved: () => {
      goBack();
      showToast({ message: t('opportunities.toasts.saved') });
    },
  };
  const createProps = {
    title: t('opportunities.editor.createTitle'),
    submitTitle: t('opportunities.editor.post'),
    mutation: createOpportunity,
    onSaved: () => {
      router.dismissTo('/workspace?segment=hiring');
      showToast({ message: t('opportunities.toasts.posted') });
    },
  };
  const formProps = opportunityId ? editProps : createProps;

  if (sourceId && !sourceQuery.data) {
    return (
      <Screen header={<ScreenHeader title={formProps.title} />}>
        <QueryPlaceholder
          query={sourceQuery}
          skeleton={<SkeletonList variant="cards" rowCount={3} />}
        />
      </Screen>
    );
  }
  return <OpportunityForm source={sourceQuery.data} {...formProps} />;
}
