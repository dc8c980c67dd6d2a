import { useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { useGoBack } from '../layout/useGoBack';
import { OfflineBanner } from '../states/OfflineBanner';
import { SheetPanel } from './SheetPanel';

/** A sheet that is the root of a `transparentModal` route, so other routes can open above it. */
export function SheetScreen({ title, onClose, scroll = true, children, ...panelProps }) {
  const isFocused = useIsFocused();
  const goBack = useGoBack();

  return (
    <View role="dialog" aria-label={title} className="flex-1">
      <SheetPanel
        title={title}
        scroll={scroll}
        isFocused={isFocused}
        onClose={onClose ?? goBack}
        {...panelProps}
      >
        <OfflineBanner className={scroll ? undefined : 'mx-4 mb-3'} />
        {children}
      </SheetPanel>
    </View>
  );
}
