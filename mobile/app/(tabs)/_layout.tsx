import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TabBar } from '@/components/ui/TabBar';
import { useDrive } from '@/lib/drive/driveStore';

export default function TabsLayout() {
  const driving = useDrive(({ guidance }) => guidance.locked || guidance.session === 'driving');
  return (
    <>
      <TabBar hidden={driving} />
      <ConfirmDialog />
    </>
  );
}
