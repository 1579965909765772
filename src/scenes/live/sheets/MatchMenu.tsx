import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {MenuSheet} from 'components/MenuSheet';
import {t} from 'i18n';
import {liberosOf} from 'volleyball/match/libero';
import {isInPlay} from 'volleyball/match/recording';

import {useWholeLive} from '../feed';
import {useRecorder} from '../recorder';

export function MatchMenu(): ReactNode {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const {record, roster} = useWholeLive();
  const {matchId} = recorder;
  const inPlay = isInPlay(record);
  return (
    <MenuSheet
      title={t('live.menu.title')}
      onClose={recorder.close}
      items={[
        inPlay && {
          label: t('live.correction.title'),
          icon: 'rotate-cw',
          onPress: () => recorder.open({name: 'rotation'}),
        },
        inPlay &&
          liberosOf(roster).length > 0 && {
            label: t('live.libero.title'),
            icon: 'arrow-left-right',
            onPress: () => recorder.open({name: 'libero'}),
          },
        {
          label: t('live.menu.correct'),
          icon: 'list-ordered',
          onPress: () => navigation.navigate('RallyLog', {matchId}),
        },
        {
          label: t('live.menu.report'),
          icon: 'chart-column',
          onPress: () => navigation.navigate('Report', {matchId}, {pop: true}),
        },
        {
          label: t('live.menu.abandon'),
          icon: 'flag',
          isDestructive: true,
          onPress: () => recorder.open({name: 'abandon'}),
        },
      ]}
    />
  );
}
