import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components';
import { getLinkTitle } from '@/features/links/getLinkTitle';
import { PlatformIcon } from '@/features/links/PlatformIcon';
import { useOpenLink } from '@/features/links/useOpenLink';

/** An applicant's public links as icons that open them. */
export function ApplicantLinks({ links }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  return (
    <View className="flex-row">
      {links.map((link, index) => (
        // The index lets a recycled card reuse these views.
        <Touchable
          key={index}
          role="link"
          aria-label={getLinkTitle(link, t)}
          onPress={() => openLink(link)}
          className="h-11 w-11 items-center justify-center"
        >
          <PlatformIcon platform={link.platform} size={32} />
        </Touchable>
      ))}
    </View>
  );
}
