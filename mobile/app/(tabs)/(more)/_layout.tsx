import { TabStack } from '@/components/ui/TabStack';

/** A screen opened by its link still has More behind it. */
export const unstable_settings = { anchor: 'more' };

export default function MoreStack() {
  return <TabStack screens={['more', 'saved-places', 'trips', 'settings', 'sources']} />;
}
