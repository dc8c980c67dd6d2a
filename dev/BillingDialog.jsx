import { Card, ListRow, Sheet, Text } from '@/components';

import { createFakeBilling } from './billing.fake';
import { createPrompt } from './createPrompt';

const OUTCOMES = [
  { outcome: 'succeed', icon: 'checkmark', title: 'Succeed', subtitle: 'Issues a receipt' },
  { outcome: 'cancel', icon: 'arrow-undo', title: 'Cancel', subtitle: 'The user backs out' },
  { outcome: 'fail', icon: 'alert', title: 'Fail', subtitle: 'The payment is declined' },
];

const prompt = createPrompt();

export const billing = createFakeBilling({ selectOutcome: () => prompt.requestChoice() });

/** Replaces the store's payment sheet, and selects the outcome of the fake purchase. */
export function BillingDialog() {
  const { isOpen, resolveChoice } = prompt.usePrompt();

  return (
    <Sheet visible={isOpen} title="Test purchase" onClose={() => resolveChoice('cancel')}>
      <Text tone="secondary">Nothing is charged. Select the response of the store.</Text>
      <Card divided className="bg-surface-muted">
        {OUTCOMES.map(({ outcome, ...rowProps }) => (
          <ListRow key={outcome} onPress={() => resolveChoice(outcome)} {...rowProps} />
        ))}
      </Card>
    </Sheet>
  );
}
