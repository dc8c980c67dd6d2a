import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, useToast } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { buildMapsUrl } from './buildMapsUrl';
import { PLACE_KIND_ICONS, PlaceTile } from './PlaceTile';

/** @param {{ place: import('@/api/schema').components['schemas']['Place'] }} props */
export function PlaceRow({ place, isDeleting, onOpenMenu }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const showToast = useToast();

  function openInMaps() {
    Linking.openURL(buildMapsUrl(place)).catch(() =>
      showToast({ tone: 'danger', message: t('places.noMapsApp') }),
    );
  }

  return (
    <ListRow
      role="link"
      accessibilityHint={t('places.openHint')}
      leading={<PlaceTile icon={PLACE_KIND_ICONS[place.kind]} rotation={place.lng * 100} />}
      title={place.name}
      subtitle={place.address}
      numberOfLines={2}
      onPress={openInMaps}
      className="py-3"
      accessory={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('places.options', { name: place.name })}
          loading={isDeleting}
          disabled={isOffline}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
