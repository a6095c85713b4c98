import { useLocalSearchParams } from 'expo-router';
import { CaptureScreen } from '../components/capture/capture-screen';
import { WithProduct } from '../components/product/with-product';
import { captureTargetIn } from '../lib/label-capture';

export default function CaptureRoute() {
  const target = captureTargetIn(useLocalSearchParams());
  if (target.productId === undefined) return <CaptureScreen target={target} />;
  return (
    <WithProduct id={target.productId}>
      {({ product }) => (
        <CaptureScreen key={product.id} target={target} product={product} />
      )}
    </WithProduct>
  );
}
