import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {tagInWords} from 'i18n/rallies';
import {awardPoint} from 'volleyball/match/recording';
import {winnerByTag} from 'volleyball/match/tags';

import {useLive} from '../feed';
import {useRecorder, type OpenSheet} from '../recorder';

export function ConflictSheet({
  tagged,
  winner,
  tag,
}: Extract<OpenSheet, {name: 'conflict'}>): ReactNode {
  const recorder = useRecorder();
  const roster = useLive(live => live.roster);
  const taggedWinner = winnerByTag(tagged) ?? winner;
  const point = t(`log.point.${taggedWinner}`);
  const ending = tag ? tagInWords(tag, roster) : t(`log.point.${winner}`);
  return (
    <Sheet guarded title={t('live.conflict.title')} onClose={recorder.close}>
      <Text tone="muted">
        {t('live.conflict.message', {tag: tagInWords(tagged, roster), point})}
      </Text>
      <Button
        label={t('live.conflict.keep', {point})}
        onPress={() =>
          recorder.change(record => awardPoint(record, taggedWinner))
        }
      />
      <Button
        label={t('live.conflict.replace', {ending})}
        onPress={() =>
          recorder.change(record => awardPoint(record, winner, tag))
        }
      />
    </Sheet>
  );
}
