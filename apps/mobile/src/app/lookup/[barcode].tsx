import { useLocalSearchParams } from 'expo-router';
import { LookupScreen } from '../../components/lookup/lookup-screen';
import { checkScopeIn } from '../../lib/check-scope';

export default function LookupRoute() {
  const params = useLocalSearchParams<{ barcode: string }>();
  return (
    <LookupScreen
      key={params.barcode}
      code={params.barcode}
      scope={checkScopeIn(params)}
    />
  );
}
