import { type Billing, useProduct } from '@midwatch/state';
import { Button, Notice } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { t } from '../strings';
import { useCheckout } from '../useCheckout';
import { SetbackNotice } from './SetbackNotice';

export function CheckoutButtons({ billing }: { billing: Billing }): ReactNode {
  const { data: product, isError, isFetching, refetch } = useProduct(billing);
  const { run, running, setback } = useCheckout(billing);
  // In large text a notice scrolls, or it would push the buttons off a small screen.
  const maxHeight = useWindowDimensions().height / 4;
  return (
    <>
      {(setback || (isError && !product)) && (
        <ScrollView style={{ maxHeight }} alwaysBounceVertical={false}>
          {setback ? (
            <SetbackNotice setback={setback} />
          ) : (
            <Notice title={t('noPrice')} detail={t('noPriceDetail')} />
          )}
        </ScrollView>
      )}
      {product ? (
        <Button
          label={t('buy', { price: product.price })}
          busy={running === 'purchase'}
          disabled={running === 'restore'}
          onPress={() => run('purchase')}
        />
      ) : (
        <Button
          label={t(isFetching ? 'askingPrice' : 'tryAgain')}
          busy={isFetching}
          onPress={refetch}
        />
      )}
      <Button
        label={t('restore')}
        look="quiet"
        busy={running === 'restore'}
        disabled={running === 'purchase'}
        onPress={() => run('restore')}
      />
    </>
  );
}
