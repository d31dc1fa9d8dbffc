import { StandstillGate } from '@/components/drive/StandstillGate';
import { TabStack } from '@/components/ui/TabStack';

export default function InfoStack() {
  return (
    <TabStack
      screens={['info']}
      screenLayout={({ children }) => <StandstillGate>{children}</StandstillGate>}
    />
  );
}
