import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDrive } from '@/lib/drive/driveStore';

/** Holds a screen back until the vehicle stands. Once it is open, only the lock closes it. */
export function StandstillGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const standing = useDrive((drive) => drive.guidance.standing);
  const focused = useIsFocused();
  const [wasOpen, setWasOpen] = useState(standing);
  const open = standing || (wasOpen && focused);
  if (open !== wasOpen) setWasOpen(open);
  return open ? children : <EmptyState icon="car-brake-parking" words={t('drive.stopToRead')} />;
}
