import type {ReactNode} from 'react';

import {Labelled} from 'components/Labelled';
import {Sheet} from 'components/Sheet';
import {TagChips} from 'components/TagChips';
import {TagPicker} from 'components/TagPicker';
import {t} from 'i18n';
import {isBenched} from 'volleyball/match/doubts';
import {addPendingTag, removePendingTag} from 'volleyball/match/recording';
import type {Tag} from 'volleyball/match/tags';
import type {PlayerId} from 'volleyball/team';

import {useWholeLive} from '../feed';
import {useRecorder} from '../recorder';

export function TagSheet({playerId}: {playerId?: PlayerId}): ReactNode {
  const recorder = useRecorder();
  const {record, set, roster} = useWholeLive();

  function add(tag: Tag): void {
    recorder.change(match => addPendingTag(match, tag));
    if (isBenched(tag.by, set.court.zones, roster)) {
      recorder.open({name: 'substitution', missedId: tag.by});
    }
  }

  function remove(index: number): void {
    recorder.change(match => removePendingTag(match, index));
    recorder.open({name: 'tag', playerId});
  }

  return (
    <Sheet title={t('live.tag.title')} onClose={recorder.close}>
      <TagPicker
        court={set.court}
        roster={roster}
        playerId={playerId}
        onTag={add}
      />
      {record.pendingTags.length > 0 && (
        <Labelled label={t('live.tag.pending')}>
          <TagChips
            tags={record.pendingTags}
            roster={roster}
            onRemove={remove}
          />
        </Labelled>
      )}
    </Sheet>
  );
}
