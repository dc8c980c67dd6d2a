import { Alert, Platform } from 'react-native';

import { Card, ListRow, Sheet, Text } from '@/components';

import { createFakeBilling } from './billing.fake';
import { createPrompt } from './createPrompt';

const TITLE = 'Test purchase';
const MESSAGE = 'Nothing is charged. Select the response of the store.';
const OUTCOMES = [
  { outcome: 'succeed', icon: 'checkmark', title: 'Succeed', subtitle: 'Issues a receipt' },
  { outcome: 'cancel', icon: 'arrow-undo', title: 'Cancel', subtitle: 'The user backs out' },
  { outcome: 'fail', icon: 'alert', title: 'Fail', subtitle: 'The payment is declined' },
];

const prompt = createPrompt();

function selectOutcome() {
  if (Platform.OS !== 'ios') return prompt.requestChoice();

  // The root view controller is presenting the Paywall, so it cannot present a Sheet as well.
  return new Promise((resolve) => {
    const buttons = OUTCOMES.map(({ outcome, title }) => ({
      text: title,
      onPress: () => resolve(outcome),
    }));
    Alert.alert(TITLE, MESSAGE, buttons);
  });
}

export const billing = createFakeBilling({ selectOutcome });

/** Replaces the store's payment sheet, and selects the outcome of the fake purchase. */
export function BillingDialog() {
  const { isOpen, resolveChoice } = prompt.usePrompt();

  return (
    <Sheet visible={isOpen} title={TITLE} onClose={() => resolveChoice('cancel')}>
      <Text tone="secondary">{MESSAGE}</Text>
      <Card divided className="bg-surface-muted">
        {OUTCOMES.map(({ outcome, ...rowProps }) => (
          <ListRow key={outcome} onPress={() => resolveChoice(outcome)} {...rowProps} />
        ))}
      </Card>
    </Sheet>
  );
}
