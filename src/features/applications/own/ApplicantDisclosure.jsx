import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldLabel, Text, UserRow } from '@/components';
import { getPublicLinks } from '@/features/links/getPublicLinks';
import { PlatformIcon } from '@/features/links/PlatformIcon';
import { useLinkLibrary } from '@/features/links/useLinkLibrary';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const MAX_ICON_COUNT = 3;

/** Shows an applicant what `poster` will receive. */
export function ApplicantDisclosure({ poster }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: library } = useLinkLibrary();
  const links = library ? getPublicLinks(library).slice(0, MAX_ICON_COUNT) : [];

  return (
    <View className="gap-1.5">
      <FieldLabel>
        {t('applications.apply.disclosureTitle', { name: poster.displayName })}
      </FieldLabel>
      <View className="gap-2 rounded-input bg-surface-muted p-3">
        <UserRow
          user={user}
          trailing={
            <View className="flex-row gap-1">
              {links.map((link) => (
                <PlatformIcon key={link.id} platform={link.platform} size={26} />
              ))}
            </View>
          }
          className="p-0"
        />
        <Text variant="caption" tone="secondary">
          {t('applications.apply.disclosure')}
        </Text>
      </View>
    </View>
  );
}
