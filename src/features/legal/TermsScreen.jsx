import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTION_ICONS = {
  account: 'person',
  content: 'create',
  conduct: 'hand-left',
  agreements: 'briefcase',
  subscription: 'sparkles',
  termination: 'log-out',
};

export function TermsScreen() {
  const { t } = useTranslation();
  const sections = Object.entries(SECTION_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`legal.terms.titles.${name}`),
    body: t(`legal.terms.bodies.${name}`),
  }));

  return <LegalDocument title={t('common.terms')} revisionDate="2027-01-08" sections={sections} />;
}
