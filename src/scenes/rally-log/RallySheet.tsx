import isEqual from 'lodash/isEqual';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {SmallCourt} from 'components/Court/SmallCourt';
import {Labelled} from 'components/Labelled';
import {Row, Stack} from 'components/Layout';
import {UnsavedSheet} from 'components/LeaveGuard';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {SideChoice} from 'components/SideChoice';
import {TagChips} from 'components/TagChips';
import {TagPicker} from 'components/TagPicker';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatScore} from 'i18n/figures';
import {tagInWords} from 'i18n/rallies';
import type {RallyEvent} from 'volleyball/match/record';
import type {Rally} from 'volleyball/match/replayed';
import {
  endingTag,
  MAX_TAGS_PER_RALLY,
  winnerByTag,
  withTag,
} from 'volleyball/match/tags';
import type {Roster} from 'volleyball/team';

interface RallySheetProps {
  rally: Rally;
  roster: Roster;
  canChangeScore: boolean;
  /** Keeps the draft while another sheet is in front. */
  isHidden: boolean;
  /** Other edits round this rally, offered while the draft is untouched. */
  otherEdits: ReactNode;
  onSave(event: RallyEvent): void;
  onClose(): void;
}

export function RallySheet({
  rally,
  roster,
  canChangeScore,
  isHidden,
  otherEdits,
  onSave,
  onClose,
}: RallySheetProps): ReactNode {
  const [winner, setWinner] = useState(rally.winner);
  const [tags, setTags] = useState(rally.tags);
  const [step, setStep] = useState<'edit' | 'addTag' | 'leave'>('edit');
  const isChanged = winner !== rally.winner || !isEqual(tags, rally.tags);
  const ending = endingTag(tags);
  const contradiction =
    ending && winnerByTag(ending) !== winner ? ending : null;

  if (isHidden) {
    return null;
  }
  if (step === 'leave') {
    return <UnsavedSheet onStay={() => setStep('edit')} onLeave={onClose} />;
  }
  if (step === 'addTag') {
    return (
      <Sheet title={t('log.rally.addTag')} onClose={() => setStep('edit')}>
        <TagPicker
          court={{zones: rally.zonesBefore, onCourt: rally.onCourt}}
          roster={roster}
          onTag={tag => {
            setTags(withTag(tags, tag));
            setStep('edit');
          }}
        />
      </Sheet>
    );
  }

  const footer = contradiction ? (
    <Notice
      message={t(
        canChangeScore
          ? 'log.rally.contradiction'
          : 'log.rally.contradictionInPastSet',
        {
          tag: tagInWords(contradiction, roster),
        },
      )}
    />
  ) : (
    <Button
      kind="main"
      label={t('common.save')}
      onPress={() => onSave({type: 'rally', winner, tags})}
    />
  );

  return (
    <Sheet
      title={t('log.rally.title', {
        seq: rally.seq,
        score: formatScore(rally.scoreUs, rally.scoreThem),
      })}
      onClose={isChanged ? () => setStep('leave') : onClose}
      footer={isChanged && footer}>
      <Row gap="lg">
        <SmallCourt zones={rally.onCourt} roster={roster} width={132} />
        <Stack fill>
          {canChangeScore ? (
            <SideChoice
              label={t('log.rally.winner')}
              value={winner}
              onChange={setWinner}
            />
          ) : (
            <Text tone="muted">{t('log.rally.pastSet')}</Text>
          )}
        </Stack>
      </Row>
      <Labelled label={t('log.rally.tags')}>
        <Stack>
          <TagChips
            tags={tags}
            roster={roster}
            onRemove={index => setTags(tags.filter((_, at) => at !== index))}
          />
          <Button
            icon="plus"
            label={t('log.rally.addTag')}
            disabled={tags.length >= MAX_TAGS_PER_RALLY}
            onPress={() => setStep('addTag')}
          />
        </Stack>
      </Labelled>
      {!isChanged && otherEdits}
    </Sheet>
  );
}
