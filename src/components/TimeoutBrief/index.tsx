import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Footnote} from 'components/ExplainedPanel';
import {Row, Stack} from 'components/Layout';
import {t} from 'i18n';
import type {MatchRecord} from 'volleyball/match/record';
import {replay} from 'volleyball/match/replay';
import {timeoutFacts} from 'volleyball/tactics/timeout';

import {BriefCard} from './BriefCard';

const styles = StyleSheet.create({cards: {alignItems: 'stretch'}});

/** How the rotation on court and the one after it have done in this match. */
export const TimeoutBrief = memo(
  ({record}: {record: MatchRecord}): ReactNode => {
    const facts = timeoutFacts(record);
    const {roster} = replay(record);
    return (
      <Stack>
        <Row style={styles.cards}>
          <BriefCard when="now" brief={facts.now} roster={roster} />
          <BriefCard when="next" brief={facts.next} roster={roster} />
        </Row>
        <Footnote>
          {t(
            facts.isRenumbered
              ? 'tactics.brief.renumbered'
              : 'tactics.brief.wholeMatch',
          )}
        </Footnote>
      </Stack>
    );
  },
);
