import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

let mountedModalCount = 0;

/**
 * iOS refuses to present a modal until the one that it replaces is dismissed, and a commit can
 * mount the new one first. So a modal that mounts while another exists waits for the next frame.
 */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(() => Platform.OS !== 'ios' || mountedModalCount === 0);

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (canPresent) return;
    const frameId = requestAnimationFrame(() => setCanPresent(true));
    return () => cancelAnimationFrame(frameId);
  }, [canPresent]);

  return canPresent;
}
