import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/hooks/redux';
import {selectSummaries, selectTeams} from 'data/redux/selectors';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {usualTeam} from 'volleyball/lineup/matchDay';

import {SetupForm} from './SetupForm';

export function MatchSetupScene({
  navigation,
  route,
}: SceneProps<'MatchSetup'>): ReactNode {
  const teams = useAppSelector(selectTeams);
  const matches = useAppSelector(selectSummaries);
  const team =
    teams.find(({id}) => id === route.params.teamId) ??
    usualTeam(teams, matches);

  return team ? (
    <SetupForm team={team} teams={teams} navigation={navigation} />
  ) : (
    <Screen title={t('setup.title')}>
      <EmptyState
        icon="users"
        title={t('setup.noTeam.title')}
        message={t('setup.noTeam.message')}>
        <Button
          kind="main"
          label={t('setup.noTeam.action')}
          onPress={() => navigation.navigate('Team', {})}
        />
      </EmptyState>
    </Screen>
  );
}
