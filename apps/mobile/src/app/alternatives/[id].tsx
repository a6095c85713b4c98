import { useLocalSearchParams } from 'expo-router';
import { AlternativesScreen } from '../../components/alternatives/alternatives-screen';

export default function AlternativesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlternativesScreen id={id} />;
}
