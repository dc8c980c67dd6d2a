import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';

import { GroupMenu } from '../groups/GroupMenu';
import { GroupNameSheet } from '../groups/GroupNameSheet';
import { GroupOrderSheet } from '../groups/GroupOrderSheet';
import { MoveToGroupSheet } from '../groups/MoveToGroupSheet';
import { LinkQrSheet } from '../LinkQrSheet';
import { LinkMenu } from './LinkMenu';

/**
 * The library's sheets. `sheet` is null, or has the `name` of the visible one and its subject: a
 * `linkId`, a `groupId`, or the `links` to move.
 */
export function LibrarySheets({ sheet, onChange, library, actions, selection }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { groups } = library;
  const { name, linkId, groupId, links } = sheet ?? {};
  const link = linkId && library.links.find(({ id }) => id === linkId);
  const closeSheet = () => onChange(null);

  function moveLinks(group) {
    actions.moveToGroup(links, group);
    selection.endSelection();
  }

  return (
    <>
      <LinkMenu
        link={name === 'linkMenu' ? link : undefined}
        actions={actions}
        onClose={closeSheet}
        onOpenSheet={onChange}
        onSelect={selection.setSelected}
      />
      <LinkQrSheet visible={name === 'qrCode' && Boolean(link)} link={link} onClose={closeSheet} />
      <MoveToGroupSheet
        visible={name === 'moveToGroup'}
        links={links}
        groups={groups}
        onClose={closeSheet}
        onMove={moveLinks}
        onCreateGroup={() => onChange({ name: 'groupName', links })}
      />
      <GroupMenu
        visible={name === 'groupMenu'}
        groupId={groupId}
        groups={groups}
        links={library.links}
        actions={actions}
        onClose={closeSheet}
        onOpenSheet={onChange}
      />
      <GroupNameSheet
        visible={name === 'groupName'}
        group={groups.find(({ id }) => id === groupId)}
        groups={groups}
        onClose={closeSheet}
        onSaved={links ? moveLinks : () => showToast({ message: t('links.groups.saved') })}
      />
      <GroupOrderSheet
        visible={name === 'groupOrder'}
        groups={groups}
        onClose={closeSheet}
        onReorder={actions.moveGroup}
      />
    </>
  );
}
