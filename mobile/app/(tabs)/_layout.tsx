import { useLocked } from '@/components/drive/modes';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TabBar } from '@/components/ui/TabBar';
import { usePrefetchTravelTimes } from '@/lib/queries';

export default function TabsLayout() {
  usePrefetchTravelTimes();
  return (
    <>
      <TabBar hidden={useLocked()} />
      <ConfirmDialog />
    </>
  );
}
