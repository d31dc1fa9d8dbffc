import { useLocalSearchParams } from 'expo-router';
import { CrossingDetail } from '@/components/details/CrossingDetail';

export default function CrossingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CrossingDetail id={id} />;
}
