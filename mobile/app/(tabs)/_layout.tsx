import { useLocked } from '@/components/drive/modes';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TabBar } from '@/components/ui/TabBar';

export default function TabsLayout() {
  return (
    <>
      <TabBar hidden={useLocked()} />
      <ConfirmDialog />
    </>
  );
}
