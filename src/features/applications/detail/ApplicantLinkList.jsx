import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components';
import { PublicLinkRow } from '@/features/links/PublicLinkRow';

const INITIAL_LINK_COUNT = 4;
const LINK_COUNT_INCREMENT = 20;

/** The first of `links`, and more on request, so that a large library does not hide the note. */
export function ApplicantLinkList({ links }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINK_COUNT);

  if (links.length === 0) {
    return (
      <Card>
        <Text tone="secondary">{t('applications.detail.noLinks')}</Text>
      </Card>
    );
  }
  return (
    <Card divided>
      {links.slice(0, visibleCount).map((link) => (
        <PublicLinkRow key={link.id} link={link} />
      ))}
      {links.length > visibleCount && (
        <Button
          variant="text"
          title={t('applications.detail.moreLinks')}
          onPress={() => setVisibleCount(visibleCount + LINK_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}
