import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDrive } from '@/lib/drive/driveStore';
import { isUnderWay, useOnList } from './modes';

/** Closes any list or form to the map once the vehicle is under way. */
export function DistractionLock() {
  const underWay = useDrive(isUnderWay);
  const onList = useOnList();

  useEffect(() => {
    if (underWay && onList) router.navigate('/');
  }, [underWay, onList]);

  return null;
}
