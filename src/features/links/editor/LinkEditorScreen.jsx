import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, SheetScreen, UnavailableState } from '@/components';

import { PasteLinksForm } from '../paste/PasteLinksForm';
import { useLinkLibrary } from '../useLinkLibrary';
import { LinkForm } from './LinkForm';

/** Edits the link in the `linkId` parameter, or adds a link to the group in `groupId`. */
export function LinkEditorScreen() {
  const { t } = useTranslation();
  const { linkId, groupId = null } = useLocalSearchParams();
  const query = useLinkLibrary();
  const library = query.data;
  const [pasteValues, setPasteValues] = useState(null);

  // The form edits the link as it was first loaded, so a refetch cannot replace or drop the input.
  const [link, setLink] = useState(undefined);
  const storedLink = library?.links.find(({ id }) => id === linkId);
  if (storedLink && !link) setLink(storedLink);

  if (!library || (linkId && !link)) {
    return (
      <SheetScreen title={linkId ? t('links.editor.editTitle') : t('links.editor.newTitle')}>
        <QueryView query={query}>{() => <UnavailableState plain />}</QueryView>
      </SheetScreen>
    );
  }
  if (pasteValues) {
    return <PasteLinksForm library={library} initialValues={pasteValues} />;
  }
  return (
    <LinkForm
      library={library}
      link={link}
      initialGroupId={groupId}
      onPasteSeveral={setPasteValues}
    />
  );
}
