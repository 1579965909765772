import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks/redux';
import {t} from 'i18n';

import {selectIsUnlocked, type Extra} from './purchases';

interface OfferProps {
  extra: Extra;
  /** Without one, nothing is offered for sale. */
  price: string | undefined;
  isBusy: boolean;
  onBuy(): void;
}

export function Offer({extra, price, isBusy, onBuy}: OfferProps): ReactNode {
  const isUnlocked = useAppSelector(state => selectIsUnlocked(state, extra));
  const name = t(`settings.extras.${extra}.name`);
  return (
    <Row gap="md">
      <Stack gap="none" fill>
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {t(`settings.extras.${extra}.about`)}
        </Text>
      </Stack>
      {isUnlocked || price === undefined ? (
        <Text variant="captionBold" tone={isUnlocked ? 'good' : 'muted'}>
          {t(`settings.extras.${isUnlocked ? 'unlocked' : 'locked'}`)}
        </Text>
      ) : (
        <Button
          label={t('settings.extras.buy', {price})}
          aria-label={t('settings.extras.buyNamed', {name, price})}
          disabled={isBusy}
          onPress={onBuy}
        />
      )}
    </Row>
  );
}
