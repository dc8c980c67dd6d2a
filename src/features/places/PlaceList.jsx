import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, PaginatedList, useConfirm, useErrorToast, useToast } from '@/components';

import { PlaceRow } from './PlaceRow';
import { RenamePlaceSheet } from './RenamePlaceSheet';
import { usePlaceMutations } from './usePlaceMutations';

/** A PaginatedList of places, with the menu that renames and deletes them. */
export function PlaceList(listProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { deletePlace } = usePlaceMutations();
  // The place stays selected while a sheet closes, so that its title does not disappear.
  const [selectedPlace, setSelectedPlace] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openMenu(place) {
    setSelectedPlace(place);
    setOpenSheet('menu');
  }

  async function requestDeletion(id) {
    try {
      await deletePlace.mutateAsync(id);
      showToast({ message: t('places.delete.done') });
    } catch (error) {
      showErrorToast(error, () => requestDeletion(id));
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('places.delete.title', { name: selectedPlace.name }),
      message: t('places.delete.message'),
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) requestDeletion(selectedPlace.id);
  }

  const menuActions = [
    { title: t('places.rename.action'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
    { title: t('common.delete'), icon: 'trash', tone: 'danger', onPress: confirmDeletion },
  ];

  return (
    <>
      <PaginatedList
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            isDeleting={deletePlace.isPending && deletePlace.variables === item.id}
            onOpenMenu={() => openMenu(item)}
          />
        )}
        {...listProps}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={selectedPlace?.name}
        actions={menuActions}
        onClose={closeSheet}
      />
      {selectedPlace && (
        <RenamePlaceSheet
          place={selectedPlace}
          visible={openSheet === 'rename'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
