import { router } from 'expo-router';
import { useEffect } from 'react';
import { useLocked, useOnList } from './modes';

/** Closes any list or form to the map once the lock is on. */
export function DistractionLock() {
  const locked = useLocked();
  const onList = useOnList();

  useEffect(() => {
    if (locked && onList) router.navigate('/');
  }, [locked, onList]);

  return null;
}
