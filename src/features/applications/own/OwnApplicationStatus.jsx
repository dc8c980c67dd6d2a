import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components';

import { ApplicationStatusBadge } from '../ApplicationStatusBadge';
import { WithdrawButton } from './WithdrawButton';

/** The state of the user's `application`, shown on the opportunity that `poster` posted. */
export function OwnApplicationStatus({ application, poster }) {
  const { t } = useTranslation();

  return (
    <Card className="pt-1.5">
      <View className="min-h-11 flex-row items-center justify-between gap-x-2">
        <ApplicationStatusBadge status={application.status} />
        <WithdrawButton application={application} className="-me-2 shrink" />
      </View>
      <Text>
        {t(`applications.own.explanations.${application.status}`, { name: poster.displayName })}
      </Text>
    </Card>
  );
}
