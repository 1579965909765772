import type {ReactNode} from 'react';

import {RotationSheet} from 'components/RotationSheet';
import {Sheet} from 'components/Sheet';
import {SubstitutionPicker} from 'components/SubstitutionPicker';
import {t} from 'i18n';
import {formatScore} from 'i18n/figures';
import {rallyInWords} from 'i18n/rallies';
import {setBefore} from 'volleyball/match/edits';
import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import {currentSet, replay} from 'volleyball/match/replay';

import {EditsAround} from './EditsAround';
import {RallySheet} from './RallySheet';
import type {OpenRally, RallyLog} from './useRallyLog';

interface RallyEditingProps {
  record: MatchRecord;
  open: OpenRally;
  log: RallyLog;
}

/** The sheets that edit one rally, or insert an entry before it. */
export function RallyEditing({
  record,
  open,
  log,
}: RallyEditingProps): ReactNode {
  const {at, step, missedId} = open;
  const match = replay(record);
  const {roster} = match;
  const rally = match.rallies.find(({eventIndex}) => eventIndex === at);
  const isReviewing = Boolean(log.review);
  const close = (): void => log.setOpen(null);
  const insert = (event: MatchEvent): void =>
    log.propose({kind: 'insert', at, event});

  if (step === 'rally' && rally) {
    const canChangeScore = rally.setId === currentSet(match).id;
    return (
      <RallySheet
        rally={rally}
        roster={roster}
        canChangeScore={canChangeScore}
        isHidden={isReviewing}
        onSave={event => log.propose({kind: 'replace', at, event})}
        onClose={close}
        otherEdits={
          <EditsAround
            canChangeScore={canChangeScore}
            onInsertPoint={winner => insert({type: 'rally', winner, tags: []})}
            onInsertSubstitution={() => log.setOpen({at, step: 'substitution'})}
            onInsertRotation={() => log.setOpen({at, step: 'rotation'})}
            onDelete={() =>
              log.propose(
                {kind: 'remove', at},
                t('log.rally.deleteMessage', {
                  rally: rallyInWords(rally, roster),
                }),
              )
            }
          />
        }
      />
    );
  }

  if (isReviewing) {
    return null;
  }
  const {court, scoreUs, scoreThem} = setBefore(record, at);
  return step === 'rotation' ? (
    <RotationSheet
      court={court}
      roster={roster}
      onCorrect={insert}
      onClose={close}
    />
  ) : (
    <Sheet
      title={t('log.substitutionAt', {score: formatScore(scoreUs, scoreThem)})}
      onClose={close}>
      <SubstitutionPicker
        court={court}
        roster={roster}
        missedId={missedId}
        onSubstitute={insert}
      />
    </Sheet>
  );
}
