import { useMemo, useState } from 'react';
import {
  addRecentLookup,
  readRecentLookups,
  writeRecentLookups,
  type RecentLookup,
} from '../../../api/dictionaryStorage';
import { downloadOfflineEntries } from '../../../api/offlineEntries';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useAppDispatch } from '../../../store/hooks';

export type RecentLookups = ReturnType<typeof useRecentLookups>;

export function useRecentLookups() {
  const { storage } = useDeviceServices();
  const dispatch = useAppDispatch();
  const [lookups, setLookups] = useState(() => readRecentLookups(storage));

  const actions = useMemo(() => {
    function reloadLookups() {
      setLookups(readRecentLookups(storage));
      void dispatch(downloadOfflineEntries());
    }
    return {
      recordLookup: (lookup: RecentLookup) => {
        if (lookup.items.length === 0) return;
        addRecentLookup(storage, lookup);
        reloadLookups();
      },
      replaceLookups: (nextLookups: RecentLookup[]) => {
        writeRecentLookups(storage, nextLookups);
        reloadLookups();
      },
    };
  }, [storage, dispatch]);

  return useMemo(() => ({ lookups, ...actions }), [lookups, actions]);
}
