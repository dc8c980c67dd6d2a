import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActionSheet, Avatar, Icon, Spinner, Touchable } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { usePhotoPicker } from './usePhotoPicker';

/** The form field `photoUrl`: the saved photo's path, the URI of a picked one, or null. */
export function PhotoField({ control }) {
  const { t } = useTranslation();
  const { shortId } = useCurrentUser();
  const displayName = useWatch({ control, name: 'displayName' });
  const { value: photoUrl, onChange } = useController({ control, name: 'photoUrl' }).field;
  const { pickPhoto, isPending } = usePhotoPicker(onChange);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  return (
    <>
      <Touchable
        aria-label={photoUrl ? t('profile.photo.change') : t('profile.photo.add')}
        onPress={openMenu}
        className="self-center px-2.5 pb-2"
      >
        <Avatar user={{ shortId, displayName, photoUrl }} size={108} shape="square" />
        <View className="absolute bottom-0 end-0 h-[42px] w-[42px] items-center justify-center rounded-full border-[3px] border-background bg-primary">
          {isPending ? (
            <Spinner aria-hidden tone="onDark" />
          ) : (
            <Icon name="camera" size={18} tone="onDark" />
          )}
        </View>
      </Touchable>
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('profile.photo.title')}
        actions={[
          { title: t('profile.photo.choose'), icon: 'images', onPress: () => pickPhoto('library') },
          { title: t('profile.photo.take'), icon: 'camera', onPress: () => pickPhoto('camera') },
          photoUrl && {
            title: t('profile.photo.remove'),
            icon: 'trash',
            tone: 'danger',
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}
