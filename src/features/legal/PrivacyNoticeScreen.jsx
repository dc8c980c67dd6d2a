import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTION_ICONS = {
  storage: 'server',
  visibility: 'people',
  activity: 'eye',
  device: 'phone-portrait',
  thirdParties: 'business',
  deletion: 'trash',
  rights: 'download',
};

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const sections = Object.entries(SECTION_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`legal.privacy.titles.${name}`),
    body: t(`legal.privacy.bodies.${name}`),
  }));

  return (
    <LegalDocument
      title={t('common.privacyNotice')}
      revisionDate="2027-01-08"
      sections={sections}
    />
  );
}
