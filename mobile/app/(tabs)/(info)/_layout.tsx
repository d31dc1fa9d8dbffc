import { TabStack } from '@/components/ui/TabStack';

export default function InfoStack() {
  return <TabStack screens={['info']} />;
}
