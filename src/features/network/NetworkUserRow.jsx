import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, IconCircle, UserRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOffline } from '@/hooks/useIsOffline';

import { openProfile } from './openProfile';
import { useContactMutations } from './useContactMutations';

function AddContactButton({ user, source, title }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { addContact } = useContactMutations();
  const isNarrow = useIsNarrow();
  const label = t('network.actionForUser', { action: title, name: user.displayName });
  const buttonProps = {
    loading: addContact.isPending,
    disabled: isOffline,
    onPress: () => addContact.mutate({ user, source }),
    className: isNarrow ? 'me-1' : 'me-1 min-w-16',
  };

  return isNarrow ? (
    <IconButton icon="person-add" iconSize={18} label={label} {...buttonProps} />
  ) : (
    <Button variant="tinted" size="small" title={title} aria-label={label} {...buttonProps} />
  );
}

function ContactMark() {
  const { t } = useTranslation();

  return (
    <View role="img" aria-label={t('network.contact')} className="pe-[3px]">
      <IconCircle icon="checkmark" tone="success" />
    </View>
  );
}

/**
 * A person in a network list. With `addTitle`, it ends in an add button or a contact mark.
 * @param {{ user: import('@/api/schema').components['schemas']['NetworkUser'] }} props
 */
export function NetworkUserRow({ user, source = 'id', addTitle }) {
  const { formatRelativeTime } = useFormatters();
  // No-break spaces move the age to the next line as a whole.
  const age = user.occurredAt && formatRelativeTime(user.occurredAt).replaceAll(' ', '\u00A0');

  return (
    <UserRow
      user={user}
      detail={age}
      onPress={() => openProfile(user.shortId, source)}
      trailing={addTitle && user.isContact && <ContactMark />}
      accessory={
        addTitle &&
        !user.isContact && (
          // The key keeps a pending request from showing on the next user of a recycled row.
          <AddContactButton key={user.shortId} user={user} source={source} title={addTitle} />
        )
      }
    />
  );
}
