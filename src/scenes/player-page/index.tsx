import type {ReactNode} from 'react';

import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/hooks/redux';
import {selectPlayer} from 'data/redux/selectors';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {Statistics} from './Statistics';

export function PlayerPageScene({route}: SceneProps<'PlayerPage'>): ReactNode {
  const player = useAppSelector(state =>
    selectPlayer(state, route.params.playerId),
  );
  return (
    <Screen title={t('playerPage.title')} scrolls={false}>
      {player && <Statistics player={player} />}
    </Screen>
  );
}
