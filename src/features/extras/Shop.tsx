import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Stack} from 'components/Layout';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {t} from 'i18n';

import {Offer} from './Offer';
import type {Extra} from './purchases';
import {useShop} from './useShop';

export function Shop({extras}: {extras: readonly Extra[]}): ReactNode {
  const {status, outcome, isBusy, priceOf, buy, restore, reload} = useShop();
  const news = outcome ?? (status === 'offline' ? 'noPrices' : null);
  const isGoodNews = news === 'purchased' || news === 'restored';
  return (
    <Stack gap="md">
      {extras.map(extra => (
        <Offer
          key={extra}
          extra={extra}
          price={priceOf(extra)}
          isBusy={isBusy}
          onBuy={() => buy(extra)}
        />
      ))}
      {(status === 'unavailable' || status === 'loading') && (
        <Text tone="muted">{t(`settings.extras.${status}`)}</Text>
      )}
      {news && (
        <Notice
          tone={isGoodNews ? 'good' : 'warning'}
          message={t(`settings.extras.${news}`)}
          action={
            status === 'offline' && (
              <Button label={t('common.retry')} onPress={reload} />
            )
          }
        />
      )}
      {status !== 'unavailable' && (
        <Button
          label={t('settings.extras.restore')}
          disabled={isBusy}
          onPress={restore}
        />
      )}
    </Stack>
  );
}
