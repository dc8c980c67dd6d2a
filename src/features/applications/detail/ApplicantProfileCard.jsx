import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, CategoryBadge, IconButton, Text, Touchable } from '@/components';
import { openProfile } from '@/features/network/openProfile';

import { ApplicationStatusBadge } from '../ApplicationStatusBadge';
import { ShortlistActions } from '../ShortlistActions';

/** The profile that the application carries. Only a press on it opens, and views, the profile. */
export function ApplicantProfileCard({ application: { applicant, status }, onMenuPress }) {
  const { t } = useTranslation();

  return (
    <Card padded={false}>
      <View className="gap-3 p-4">
        <View className="flex-row items-start">
          <Touchable
            accessibilityHint={t('applications.detail.openProfile')}
            onPress={() => openProfile(applicant.shortId)}
            className="flex-1 flex-row gap-3"
          >
            <Avatar user={applicant} size={64} shape="square" />
            <View className="flex-1 justify-center gap-1.5">
              <Text variant="title">{applicant.displayName}</Text>
              <View className="flex-row flex-wrap gap-1.5">
                <CategoryBadge category={applicant.category} />
                {status !== 'submitted' && <ApplicationStatusBadge status={status} />}
              </View>
            </View>
          </Touchable>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('workspace.reportOrBlock')}
            onPress={onMenuPress}
            className="-me-3 -mt-2"
          />
        </View>
        {Boolean(applicant.bio) && <Text tone="secondary">{applicant.bio}</Text>}
      </View>
      {status === 'shortlisted' && <ShortlistActions applicant={applicant} />}
    </Card>
  );
}
