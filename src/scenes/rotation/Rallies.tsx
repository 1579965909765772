import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';

import {Button} from 'components/Button';
import {Options} from 'components/Choice';
import {Dropdown} from 'components/Dropdown';
import {Footnote} from 'components/ExplainedPanel';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Loading} from 'components/Progress';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useReplayedSets} from 'data/hooks/useReplayedSets';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {rallyInWords} from 'i18n/rallies';
import {matchName} from 'i18n/tactics';
import type {Rally} from 'volleyball/match/replayed';
import type {Side} from 'volleyball/scoring';
import {phaseOf} from 'volleyball/tactics/counts';
import {matchesOf} from 'volleyball/tactics/digest';
import {ralliesOfGroup} from 'volleyball/tactics/timeline';

import {useStyles} from './styles';
import type {RotationProps} from './useRotation';

const FIRST_RALLIES = 5;
const MATCHES_OFFERED = 40;
const WINNERS = ['them', 'us'] as const;

interface ListedRally {
  rally: Rally;
  setNumber: number;
}

/** The rallies behind the numbers, a match at a time. Each opens in the rally log. */
export function Rallies({
  breakdown,
  grouping,
  index,
}: RotationProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const [winner, setWinner] = useState<Side>('them');
  const [showsAll, setShowsAll] = useState(false);
  const matches = matchesOf(breakdown.sets);
  const {id: matchId, roster} =
    matches.find(({id}) => id === chosenId) ?? matches[0];
  const listed = useReplayedSets(matchId, breakdown.sets)?.flatMap(set =>
    ralliesOfGroup(set, grouping, index)
      .filter(rally => rally.winner === winner)
      .map(rally => ({rally, setNumber: set.number})),
  );

  function renderRally({rally, setNumber}: ListedRally): ReactNode {
    return (
      <Touchable
        key={rally.id}
        style={[styles.rally, styles.ruled]}
        onPress={() =>
          navigation.navigate('RallyLog', {
            matchId,
            setNumber,
            rallySeq: rally.seq,
          })
        }>
        <Stack gap="none" fill>
          <Text variant="label">{rallyInWords(rally, roster)}</Text>
          <Footnote>
            {dotted(
              t('common.set', {number: setNumber}),
              t(`tactics.phaseHint.${phaseOf(rally)}`),
            )}
          </Footnote>
        </Stack>
        <Icon name="chevron-right" size={16} tone="muted" />
      </Touchable>
    );
  }

  return (
    <Panel title={t('tactics.rotation.rallies')}>
      <Row wrap>
        <Options
          label={t('tactics.rotation.rallyFilter')}
          options={WINNERS.map(value => ({
            value,
            label: t(`common.result.${value}`),
          }))}
          value={winner}
          onChange={setWinner}
        />
        {matches.length > 1 && (
          <Dropdown
            title={t('tactics.rotation.rallyMatch')}
            options={matches
              .slice(0, MATCHES_OFFERED)
              .map(match => ({value: match.id, label: matchName(match)}))}
            value={matchId}
            onChange={setChosenId}>
            {matches.length > MATCHES_OFFERED && (
              <Footnote>{t('tactics.rotation.olderMatches')}</Footnote>
            )}
          </Dropdown>
        )}
      </Row>
      {listed ? (
        <Stack gap="none">
          {(showsAll ? listed : listed.slice(0, FIRST_RALLIES)).map(
            renderRally,
          )}
          {listed.length === 0 && (
            <Footnote>{t('tactics.rotation.noSuchRallies')}</Footnote>
          )}
          {!showsAll && listed.length > FIRST_RALLIES && (
            <Button
              label={t('tactics.rotation.showMore', {count: listed.length})}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Stack>
      ) : (
        <Loading />
      )}
    </Panel>
  );
}
