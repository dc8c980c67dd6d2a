import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useServices } from '@/hooks/useServices';

/** Two mutations that export the view `viewRef` as a PNG: to the share sheet, and to Photos. */
export function useImageExport(viewRef, fileName) {
  const { t } = useTranslation();
  const { imageExporter } = useServices();
  const showToast = useToast();
  const showFailure = () => showToast({ tone: 'danger', message: t('share.exportFailed') });

  const shareImage = useMutation({
    mutationFn: () => imageExporter.shareImage(viewRef, { fileName }),
    onError: showFailure,
  });

  const saveImage = useMutation({
    mutationFn: () => imageExporter.saveImage(viewRef, { fileName }),
    onError: showFailure,
    onSuccess: (result) =>
      showToast(
        result === 'saved'
          ? { message: t('share.saved') }
          : {
              tone: 'warning',
              message: t('share.photosDenied'),
              action: { title: t('common.openSettings'), onPress: Linking.openSettings },
            },
      ),
  });

  return { shareImage, saveImage };
}
