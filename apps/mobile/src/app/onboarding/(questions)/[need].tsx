import { useLocalSearchParams } from 'expo-router';
import { DetailsStep } from '../../../components/onboarding/details-step';

export default function DetailsRoute() {
  const { need } = useLocalSearchParams<{ need: string }>();
  return <DetailsStep step={need} />;
}
