import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ButtonRow,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
  useCopyText,
} from '@/components';
import { getLinkTitle } from '@/features/links/getLinkTitle';
import { getPublicLinks } from '@/features/links/getPublicLinks';
import { useLinkLibrary } from '@/features/links/useLinkLibrary';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { buildProfileCode } from '@/utils/parseShortId';

import { buildContactCard } from './buildContactCard';
import { CodeCard } from './CodeCard';
import { useImageExport } from './useImageExport';
import { useRaisedBrightness } from './useRaisedBrightness';
import { useShareLayout } from './useShareLayout';

function ContactCard({ user, exportRef }) {
  const { t } = useTranslation();
  const { data: library } = useLinkLibrary();
  const { vCard, links } = useMemo(
    () => buildContactCard(user, library ? getPublicLinks(library) : []),
    [library, user],
  );
  const titles = links.map((link) => getLinkTitle(link, t)).join(t('components.separator'));

  return (
    <>
      <CodeCard
        user={user}
        value={vCard}
        label={t('share.contactCardLabel')}
        hint={t('share.contactCardHint')}
        exportRef={exportRef}
      />
      {links.length > 0 && (
        <Text variant="caption" tone="onDark" align="center" className="-mb-2 px-2 pt-2">
          {t('share.includedLinks', { titles })}
        </Text>
      )}
    </>
  );
}

function ShareActions({ shortId, exportRef, fileName }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { shareImage, saveImage } = useImageExport(exportRef, fileName);
  const buttonSize = useShareLayout().isCompact ? 'small' : 'large';

  return (
    <View className="gap-1 px-2">
      <ButtonRow>
        <Button
          variant="overlay"
          size={buttonSize}
          icon="copy-outline"
          title={t('share.copyId')}
          onPress={() => copyText(shortId, t('components.shortIdCopied'))}
        />
        <Button
          variant="onDark"
          size={buttonSize}
          icon="share-outline"
          title={t('share.shareImage')}
          loading={shareImage.isPending}
          onPress={() => shareImage.mutate()}
        />
      </ButtonRow>
      <Button
        variant="onDarkText"
        icon="download-outline"
        title={t('share.saveImage')}
        loading={saveImage.isPending}
        onPress={() => saveImage.mutate()}
      />
    </View>
  );
}

export function ShareScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const exportRef = useRef(null);
  const [codeKind, setCodeKind] = useState('profile');
  useRaisedBrightness();

  return (
    <Screen
      background="gradient"
      offlineMessage={t('share.offline')}
      header={<ScreenHeader onDark leading="close" title={t('share.title')} />}
    >
      <SegmentedControl
        onDark
        value={codeKind}
        onChange={setCodeKind}
        segments={[
          { value: 'profile', label: t('share.profileCode') },
          { value: 'contact', label: t('share.contactCard') },
        ]}
      />
      <View className="grow py-1">
        {codeKind === 'contact' ? (
          <ContactCard user={user} exportRef={exportRef} />
        ) : (
          <CodeCard
            user={user}
            value={buildProfileCode(user.shortId)}
            label={t('share.profileCodeLabel')}
            hint={t('share.profileCodeHint')}
            exportRef={exportRef}
          />
        )}
      </View>
      <ShareActions
        shortId={user.shortId}
        exportRef={exportRef}
        fileName={`octavo-${codeKind}-${user.shortId}.png`}
      />
    </Screen>
  );
}
