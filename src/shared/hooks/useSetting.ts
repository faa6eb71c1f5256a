import { useCallback } from 'react';
import { getSettingTopic, readSetting, writeSetting } from '../../database/settings';
import { useLocalQuery } from './useLocalQuery';
import { useSave } from './useSave';

/** Returns a stable function that stores a value on this device, without subscribing to it. */
export function useSettingWriter<Value>(productionId: string, key: string): (value: Value) => void {
  const save = useSave();
  return useCallback(
    (value) =>
      void save((store) =>
        store.runTransaction((transaction) => writeSetting(transaction, productionId, key, value)),
      ),
    [save, productionId, key],
  );
}

/** A value stored on this device: undefined while it loads, and null if it was never set. */
export function useSetting<Value>(productionId: string, key: string): Value | null | undefined {
  return useLocalQuery({
    key: ['setting', key],
    productionId,
    topics: [getSettingTopic(key)],
    // A screen writes its position as it closes, and can reopen before that write commits.
    isUncached: true,
    read: (store) => readSetting<Value>(store, productionId, key),
  });
}
