import { isUnderWay } from '@/components/drive/modes';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TabBar } from '@/components/ui/TabBar';
import { useDrive } from '@/lib/drive/driveStore';

export default function TabsLayout() {
  const underWay = useDrive(isUnderWay);
  return (
    <>
      <TabBar hidden={underWay} />
      <ConfirmDialog />
    </>
  );
}
