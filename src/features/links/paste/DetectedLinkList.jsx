import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldLabel, IconButton, Text, TextPromptSheet } from '@/components';
import { TEXT_LIMITS } from '@/constants/textLimits';

import { getLinkTitle } from '../getLinkTitle';
import { LinkListRow } from '../LinkListRow';

/** The links of useLinkReview, each with a checkbox and an editable title. */
export function DetectedLinkList({ links, onUpdate }) {
  const { t } = useTranslation();
  const [editedLink, setEditedLink] = useState(null);

  function saveTitle(title) {
    if (editedLink) onUpdate(editedLink.key, { title });
    setEditedLink(null);
  }

  return (
    <View className="gap-1.5">
      <FieldLabel>{t('links.found', { count: links.length })}</FieldLabel>
      <Card divided className="rounded-input border border-border">
        {links.map((link) => (
          <LinkListRow
            key={link.key}
            link={link}
            checked={link.isSelected}
            onPress={() => onUpdate(link.key, { isSelected: !link.isSelected })}
            accessory={
              <IconButton
                icon="pencil"
                iconSize={17}
                variant="plain"
                label={t('links.paste.editTitleOf', { title: getLinkTitle(link, t) })}
                onPress={() => setEditedLink(link)}
              />
            }
          >
            {link.isDuplicate && (
              <Text variant="badge" tone="warning">
                {t('links.paste.duplicate')}
              </Text>
            )}
          </LinkListRow>
        ))}
      </Card>
      <TextPromptSheet
        visible={editedLink !== null}
        onClose={() => setEditedLink(null)}
        title={t('links.paste.editTitle')}
        label={t('links.editor.title')}
        placeholder={t('links.editor.titlePlaceholder')}
        initialText={editedLink?.title ?? ''}
        maxCount={TEXT_LIMITS.linkTitle}
        submitButton={{ title: t('common.done') }}
        onSubmit={saveTitle}
      />
    </View>
  );
}
