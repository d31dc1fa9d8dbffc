import { CarScreen } from '@/components/drive/CarScreen';
import { FirstLaunch } from '@/components/drive/FirstLaunch';
import { useSettings } from '@/lib/stores';

export default function CarRoute() {
  // Shown in place, so that a dashboard set to this address stays on it.
  return useSettings((settings) => settings.onboarded) ? <CarScreen /> : <FirstLaunch />;
}
