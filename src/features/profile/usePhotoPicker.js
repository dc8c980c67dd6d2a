import { useMutation } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';

import { preparePhoto } from './preparePhoto';

const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

/** `pickPhoto('library' | 'camera')` passes the URI of the cropped photo to `onPick`. */
export function usePhotoPicker(onPick) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function launchCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return ImagePicker.launchCameraAsync({ ...PICKER_OPTIONS, cameraType: 'front' });

    showToast({
      tone: 'warning',
      message: t('profile.photo.cameraDenied'),
      action: { title: t('common.openSettings'), onPress: Linking.openSettings },
    });
    return { canceled: true };
  }

  const { mutate: pickPhoto, isPending } = useMutation({
    async mutationFn(source) {
      // The system's photo picker needs no permission.
      const { canceled, assets } = await (source === 'camera'
        ? launchCamera()
        : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
      if (!canceled) onPick(await preparePhoto(assets[0]));
    },
    onError: () => showToast({ tone: 'danger', message: t('profile.photo.failed') }),
  });

  return { pickPhoto, isPending };
}
