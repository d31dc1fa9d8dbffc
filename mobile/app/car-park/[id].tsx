import { useLocalSearchParams } from 'expo-router';
import { CarParkDetail } from '@/components/details/CarParkDetail';

export default function CarParkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CarParkDetail id={id} />;
}
