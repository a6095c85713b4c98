import { useLocalSearchParams } from 'expo-router';
import { MemberScreen } from '../../components/household/member-screen';

export default function MemberRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemberScreen key={id} id={id} />;
}
