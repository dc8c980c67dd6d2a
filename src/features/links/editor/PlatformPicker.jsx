import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { EmptyState, Icon, SearchField, Sheet } from '@/components';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { foldText } from '@/utils/text';

import { PlatformIcon } from '../PlatformIcon';
import { getPlatform, getPlatformName, PLATFORMS } from '../platforms';
import { PlatformTile } from './PlatformTile';

function PlatformOptions({ platforms, value, onChange, className }) {
  const { t } = useTranslation();
  return platforms.map((platform) => (
    <PlatformTile
      key={platform.id}
      icon={<PlatformIcon platform={platform.id} size={44} />}
      label={getPlatformName(platform, t)}
      selected={platform.id === value}
      onPress={() => onChange(platform.id)}
      className={className}
    />
  ));
}

function PlatformSearch({ value, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [searchText, setSearchText] = useState('');
  // The hosts make former names searchable, such as "twitter".
  const platforms = PLATFORMS.filter((platform) =>
    [getPlatformName(platform, t), platform.id, ...platform.hosts].some((name) =>
      foldText(name).includes(foldText(searchText)),
    ),
  );

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('links.picker.search')}
      />
      {platforms.length > 0 ? (
        <View testID="platform-grid" className="flex-row flex-wrap">
          <PlatformOptions
            platforms={platforms}
            value={value}
            onChange={onChange}
            className={isNarrow ? 'w-1/3' : 'w-1/4'}
          />
        </View>
      ) : (
        <EmptyState
          plain
          icon="search"
          title={t('links.picker.emptyTitle')}
          message={t('links.picker.emptyMessage')}
          action={{ title: t('links.picker.useCustom'), onPress: () => onChange('custom') }}
        />
      )}
    </>
  );
}

/** A row of the common platforms, and a sheet with all. The row always includes `value`. */
export function PlatformPicker({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const commonPlatforms = PLATFORMS.slice(0, useIsNarrow() ? 3 : 4);
  const selectedPlatform = getPlatform(value);
  const platforms = commonPlatforms.includes(selectedPlatform)
    ? commonPlatforms
    : commonPlatforms.with(-1, selectedPlatform);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectPlatform(platformId) {
    setIsSheetVisible(false);
    onChange(platformId);
  }

  return (
    <View role="group" aria-label={t('links.picker.label')} className="flex-row">
      <PlatformOptions
        platforms={platforms}
        value={value}
        onChange={onChange}
        className="min-w-[17%] shrink grow"
      />
      <PlatformTile
        icon={
          <View className="h-11 w-11 items-center justify-center rounded-input bg-background">
            <Icon name="grid" tone="secondary" />
          </View>
        }
        label={t('links.picker.all')}
        aria-label={t('links.picker.title')}
        onPress={openSheet}
        className="min-w-[17%] shrink grow"
      />
      <Sheet
        fill
        visible={isSheetVisible}
        title={t('links.picker.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <PlatformSearch value={value} onChange={selectPlatform} />
      </Sheet>
    </View>
  );
}
