import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldLabel, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { ApplicantLinkList } from './ApplicantLinkList';
import { ApplicantProfileCard } from './ApplicantProfileCard';
import { ReviewNoteField } from './ReviewNoteField';

export function ApplicationDetails({ application, onMenuPress }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { applicant, message } = application;

  return (
    <>
      <ApplicantProfileCard application={application} onMenuPress={onMenuPress} />
      <View className="gap-1.5">
        <View className="flex-row justify-between gap-3">
          <FieldLabel>{t('applications.detail.message')}</FieldLabel>
          <Text variant="caption" tone="secondary" className="shrink">
            {formatRelativeTime(application.createdAt)}
          </Text>
        </View>
        <Card>
          <Text selectable tone={message ? 'text' : 'secondary'}>
            {message || t('applications.noMessage')}
          </Text>
        </Card>
      </View>
      <View className="gap-1.5">
        <FieldLabel>{t('applications.detail.links')}</FieldLabel>
        <ApplicantLinkList links={applicant.links} />
      </View>
      <ReviewNoteField key={application.id} application={application} />
    </>
  );
}
