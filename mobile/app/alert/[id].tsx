import { useLocalSearchParams } from 'expo-router';
import { AlertDetail } from '@/components/details/AlertDetail';

export default function AlertRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertDetail id={id} />;
}
