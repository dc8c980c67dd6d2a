import { randomUUID } from 'expo-crypto';

import { Avatar, Card, ListRow, Sheet, Text } from '@/components';

import accounts from '../server/dev/seed/accounts.json';
import { createPrompt } from './createPrompt';

const { requestChoice, usePrompt } = createPrompt();

/** Opens the chooser and resolves to the selected subject, or to null when it is closed. */
export const selectSubject = requestChoice;

export function AccountChooser() {
  const { isOpen, resolveChoice } = usePrompt();

  return (
    <Sheet visible={isOpen} title="Choose an account" onClose={() => resolveChoice(null)}>
      <Text tone="secondary">In development, sample accounts replace Google.</Text>
      <Card divided>
        {accounts.map(({ subject, displayName, description }) => (
          <ListRow
            key={subject}
            title={displayName}
            subtitle={description}
            leading={<Avatar user={{ shortId: subject, displayName }} />}
            onPress={() => resolveChoice(subject)}
          />
        ))}
        <ListRow
          title="New account"
          subtitle="Starts at Onboarding"
          leading={<Avatar user={{}} />}
          onPress={() => resolveChoice(`new-${randomUUID()}`)}
        />
      </Card>
    </Sheet>
  );
}
