import { useLocalSearchParams } from 'expo-router';
import { WithProduct } from '../../components/product/with-product';
import { ResultScreen } from '../../components/result/result-screen';
import { checkScopeIn } from '../../lib/check-scope';

export default function ResultRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  return (
    <WithProduct id={params.id}>
      {(found) => (
        <ResultScreen
          key={params.id}
          found={found}
          scope={checkScopeIn(params)}
        />
      )}
    </WithProduct>
  );
}
