import { TabStack } from '@/components/ui/TabStack';

export default function ParkingStack() {
  return <TabStack screens={['parking']} />;
}
