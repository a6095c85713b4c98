import { useState } from 'react';
import { WithProduct } from '../product/with-product';
import { AttachForm } from './attach-form';
import { ClashScreen, type Clash } from './clash-screen';
import { NotALabel } from './not-a-label';

export function AttachScreen({ id }: { id: string }) {
  // Held out here, because settling a clash may remove the product itself.
  const [clash, setClash] = useState<Clash>();
  if (clash) {
    return <ClashScreen clash={clash} onCancel={() => setClash(undefined)} />;
  }
  return (
    <WithProduct id={id}>
      {({ product }) =>
        product.source === 'label' ? (
          <AttachForm product={product} onClash={setClash} />
        ) : (
          <NotALabel />
        )
      }
    </WithProduct>
  );
}
