import { useTranslation } from 'react-i18next';

import { QueryPlaceholder, SheetScreen } from '@/components';

import { useLinkLibrary } from '../useLinkLibrary';
import { PasteLinksForm } from './PasteLinksForm';

export function PasteLinksScreen() {
  const { t } = useTranslation();
  const query = useLinkLibrary();

  if (query.data) return <PasteLinksForm library={query.data} />;
  return (
    <SheetScreen title={t('links.paste.title')}>
      <QueryPlaceholder query={query} />
    </SheetScreen>
  );
}
