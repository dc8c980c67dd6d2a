import { View } from 'react-native';

import { useIsRtl } from '@/theme';

import { AccountChooser } from './AccountChooser';
import { BillingDialog } from './BillingDialog';

/** Renders the dialogs of the fakes. react-native-web mirrors by `dir`, which a phone ignores. */
export function RootWrapper({ children }) {
  return (
    <View dir={useIsRtl() ? 'rtl' : 'ltr'} className="flex-1">
      {children}
      <AccountChooser />
      <BillingDialog />
    </View>
  );
}
