import * as Haptics from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { openProfile } from '@/features/network/openProfile';
import { useOfflineScanStore } from '@/features/network/useOfflineScanStore';
import { useProfileOutcome } from '@/features/network/useProfileOutcome';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { buildProfileCode, parseProfileCode } from '@/utils/parseShortId';

const REPEAT_TIMEOUT_MS = 3000;

/**
 * Turns the camera's detections, several a second, into one result per code.
 * `notice` is `{ kind: 'invalid' }`, `{ kind: 'saved', shortId }` or null.
 */
export function useProfileScanner() {
  const getProfileOutcome = useProfileOutcome();
  const isOffline = useIsOffline();
  const ownShortId = useCurrentUser().shortId;
  const saveScan = useOfflineScanStore((state) => state.saveScan);
  const [notice, setNotice] = useState(null);
  const openedShortIdRef = useRef(null);
  const repeatRef = useRef(null);

  const ignoreRepeats = useCallback((content, { extendsOnRepeat }) => {
    clearTimeout(repeatRef.current?.timer);
    const timer = setTimeout(() => {
      repeatRef.current = null;
      setNotice(null);
    }, REPEAT_TIMEOUT_MS);
    repeatRef.current = { content, extendsOnRepeat, timer };
  }, []);

  const saveForLater = useCallback(
    (shortId) => {
      saveScan({ shortId, source: 'scan' });
      setNotice({ kind: 'saved', shortId });
    },
    [saveScan],
  );

  useFocusEffect(
    useCallback(() => {
      const shortId = openedShortIdRef.current;
      openedShortIdRef.current = null;
      if (shortId) {
        // The code can still be in view on return, and would reopen the profile at once.
        ignoreRepeats(buildProfileCode(shortId), { extendsOnRepeat: false });
        // With a weak signal the device reports a connection, but no response arrives.
        if (!getProfileOutcome(shortId) && shortId !== ownShortId) saveForLater(shortId);
      }
      return () => {
        clearTimeout(repeatRef.current?.timer);
        repeatRef.current = null;
        setNotice(null);
      };
    }, [getProfileOutcome, ignoreRepeats, ownShortId, saveForLater]),
  );

  function handleScan({ data: content }) {
    if (openedShortIdRef.current) return;
    if (content === repeatRef.current?.content) {
      if (repeatRef.current.extendsOnRepeat) ignoreRepeats(content, { extendsOnRepeat: true });
      return;
    }

    const shortId = parseProfileCode(content);
    const { Success, Warning } = Haptics.NotificationFeedbackType;
    Haptics.notificationAsync(shortId ? Success : Warning);

    if (shortId && (!isOffline || shortId === ownShortId)) {
      openedShortIdRef.current = shortId;
      openProfile(shortId, 'scan');
      return;
    }
    if (shortId) saveForLater(shortId);
    else setNotice({ kind: 'invalid' });
    ignoreRepeats(content, { extendsOnRepeat: true });
  }

  return { notice, handleScan };
}
