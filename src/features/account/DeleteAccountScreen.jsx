import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  FormScreen,
  Notice,
  ScreenHeader,
  useGoBack,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { normalizeShortId } from '@/utils/parseShortId';

import { ConfirmationField } from './ConfirmationField';
import { DeletionSummary } from './DeletionSummary';
import { DownloadDataRow } from './DownloadDataRow';
import { useDeleteAccount } from './useDeleteAccount';
import { useManageSubscription } from './useManageSubscription';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const goBack = useGoBack();
  const manageSubscription = useManageSubscription();
  const deleteAccount = useDeleteAccount();
  const [input, setInput] = useState('');
  const typedShortId = normalizeShortId(input);

  return (
    <FormScreen header={<ScreenHeader title={t('account.deletion.title')} />}>
      <DeletionSummary />
      {user.plan === 'pro' && (
        <Notice
          tone="warning"
          icon="card"
          message={t('account.deletion.billingContinues')}
          action={{ title: t('account.manageSubscription'), onPress: manageSubscription }}
        />
      )}
      <Card padded={false}>
        <DownloadDataRow subtitle={t('account.deletion.downloadHint')} />
      </Card>
      <ConfirmationField expectedShortId={user.shortId} value={input} onChangeText={setInput} />
      <ErrorNotice error={deleteAccount.error} />
      <View className="mt-2 gap-3">
        <Button
          size="large"
          variant="danger"
          title={t('account.deletion.submit')}
          loading={deleteAccount.isPending}
          disabled={isOffline || typedShortId !== user.shortId}
          onPress={() => deleteAccount.mutate(typedShortId)}
        />
        <Button
          size="large"
          variant="secondary"
          title={t('account.deletion.cancel')}
          disabled={deleteAccount.isPending}
          onPress={goBack}
        />
      </View>
    </FormScreen>
  );
}
