import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Choice} from 'components/Choice';
import {Field} from 'components/Field';
import {Labelled} from 'components/Labelled';
import {Panes} from 'components/Layout';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {emptyZonesInWords} from 'i18n/lineups';
import type {SceneProps} from 'scenes/routes';
import {useServices} from 'services';
import type {BestOf} from 'volleyball/scoring';
import {MAX_MATCH_PLAYERS, MIN_MATCH_PLAYERS, type Team} from 'volleyball/team';

import {FirstServeChoice} from './FirstServeChoice';
import {NamedChoice} from './NamedChoice';
import {StartingLineup} from './StartingLineup';
import {useMatchSetup, type MatchSetup} from './useMatchSetup';

const FORMATS: BestOf[] = [5, 3];

/** Start, or what is missing and the way there. */
function Footer({setup}: {setup: MatchSetup}): ReactNode {
  const {problem, lineup} = setup;
  const {board} = setup.draft;
  // A zone emptied for this set only is filled here, not in the saved lineup.
  const hasRemedy =
    problem !== null && (problem !== 'hole' || lineup?.zones.includes(null));
  return (
    <>
      {problem && (
        <Notice
          message={t(`setup.missing.${problem}`, {
            min: MIN_MATCH_PLAYERS,
            max: MAX_MATCH_PLAYERS,
            active: board.roster.size,
            name: lineup?.name ?? '',
            empty: emptyZonesInWords(board.lineup),
          })}
        />
      )}
      {hasRemedy ? (
        <Button
          kind="main"
          label={t(`setup.remedy.${problem}`)}
          onPress={setup.remedy}
        />
      ) : (
        <Button
          kind="main"
          label={t('setup.start')}
          disabled={problem !== null}
          onPress={setup.start}
        />
      )}
    </>
  );
}

interface SetupFormProps {
  team: Team;
  teams: Team[];
  navigation: SceneProps<'MatchSetup'>['navigation'];
}

export function SetupForm({
  team,
  teams,
  navigation,
}: SetupFormProps): ReactNode {
  const {DatePicker} = useServices();
  const setup = useMatchSetup(team, navigation);
  const {choices, choose} = setup;

  const match = (
    <>
      <Field
        label={t('setup.opponent')}
        control={setup.control}
        name="name"
        autoFocus={setup.problem === null}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <NamedChoice
        title={t('setup.team')}
        options={teams.map(({id, name}) => ({value: id, label: name}))}
        value={team.id}
        onChange={teamId => navigation.setParams({teamId})}
      />
      <FirstServeChoice
        value={choices.firstServe}
        onChange={firstServe => choose({firstServe})}
      />
      <Choice
        label={t('setup.format')}
        options={FORMATS.map(sets => ({
          value: sets,
          label: t('setup.bestOf', {sets}),
        }))}
        value={choices.bestOf}
        onChange={bestOf => choose({bestOf})}
      />
      <Labelled label={t('setup.date')}>
        <DatePicker
          label={t('setup.date')}
          value={choices.date}
          onChange={date => choose({date})}
        />
      </Labelled>
    </>
  );

  return (
    <Screen wide title={t('setup.title')} footer={<Footer setup={setup} />}>
      <Panes
        first={match}
        second={
          setup.lineup && <StartingLineup teamId={team.id} setup={setup} />
        }
      />
      {setup.leaveQuestion}
    </Screen>
  );
}
