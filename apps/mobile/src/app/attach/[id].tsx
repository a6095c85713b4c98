import { useLocalSearchParams } from 'expo-router';
import { AttachScreen } from '../../components/attach/attach-screen';

export default function AttachRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttachScreen id={id} />;
}
