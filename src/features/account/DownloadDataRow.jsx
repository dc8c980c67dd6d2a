import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow, Spinner, useErrorToast } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/hooks/useServices';

/** A row that downloads the account export and passes it to the system share sheet. */
export function DownloadDataRow({ subtitle }) {
  const { t } = useTranslation();
  const api = useApi();
  const { fileExporter } = useServices();
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();

  const shareExport = useMutation({
    mutationFn: async () => {
      const accountExport = await api.GET('/me/export');
      const fileName = `octavo-${accountExport.user.shortId}.json`;
      await fileExporter.shareJson(accountExport, { fileName });
    },
    onError: (error) => showErrorToast(error, () => shareExport.mutate()),
  });

  return (
    <ListRow
      icon="download"
      title={t('account.downloadData')}
      subtitle={subtitle}
      trailing={shareExport.isPending ? <Spinner /> : undefined}
      disabled={isOffline || shareExport.isPending}
      onPress={() => shareExport.mutate()}
    />
  );
}
