import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Text, Touchable, UserRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

import { DecisionButton, NEXT_STATUSES } from '../DecisionButton';
import { useNoteDraftStore } from '../noteDraftStore';
import { ShortlistActions } from '../ShortlistActions';
import { ApplicantLinks } from './ApplicantLinks';
import { DecisionSwipe } from './DecisionSwipe';

function ApplicantRow({ application }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const hasNoteDraft = useNoteDraftStore((state) => application.id in state.drafts);
  const hasNote = hasNoteDraft || Boolean(application.reviewNote);
  const isUnread = !hasNote && !application.viewedAt && application.status === 'submitted';

  return (
    <UserRow
      user={application.applicant}
      detail={formatRelativeTime(application.createdAt)}
      wideTrailing={
        hasNote && (
          <Badge
            icon="document-text"
            tone={hasNoteDraft ? 'warning' : 'neutral'}
            label={hasNoteDraft ? t('applications.note.unsaved') : t('applications.note.badge')}
          />
        )
      }
      trailing={
        isUnread && (
          <View
            role="img"
            aria-label={t('applications.review.unread')}
            className="h-2.5 w-2.5 rounded-full bg-primary"
          />
        )
      }
      className="p-0"
    />
  );
}

export const ApplicantCard = memo(function ApplicantCard({ application, onOpen, onDecide }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { applicant, message } = application;
  const nextStatuses = NEXT_STATUSES[application.status];
  const decisionActions = nextStatuses.map((status) => ({
    name: status,
    label: t(`applications.decisions.${status}.title`),
  }));

  return (
    <DecisionSwipe application={application} onDecide={onDecide}>
      <Card padded={false}>
        <Touchable
          accessibilityActions={isOffline ? [] : decisionActions}
          onAccessibilityAction={(event) => onDecide(application, event.nativeEvent.actionName)}
          onPress={() => onOpen(application)}
          className="gap-2.5 px-4 pb-2 pt-4"
        >
          <ApplicantRow application={application} />
          <Text tone={message ? 'text' : 'secondary'} numberOfLines={3}>
            {message || t('applications.noMessage')}
          </Text>
        </Touchable>
        <View className="flex-row flex-wrap items-center gap-y-1 pb-3.5 pe-3.5 ps-2.5">
          <ApplicantLinks links={applicant.links} />
          <View className="max-w-full grow flex-row flex-wrap justify-end gap-1.5">
            {nextStatuses.map((status) => (
              <DecisionButton
                key={status}
                size="small"
                application={application}
                status={status}
                onDecide={onDecide}
              />
            ))}
          </View>
        </View>
        {application.status === 'shortlisted' && <ShortlistActions applicant={applicant} />}
      </Card>
    </DecisionSwipe>
  );
});
