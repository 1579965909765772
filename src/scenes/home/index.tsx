import type {ReactNode} from 'react';

import {Button, IconButton} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Panes} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {Logo} from 'components/Logo';
import {MatchRow} from 'components/MatchRow';
import {Heading, Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {ResumeCard} from './ResumeCard';
import {useHome} from './useHome';

export function HomeScene({navigation}: SceneProps<'Home'>): ReactNode {
  const {teams, liveMatches, recentMatches} = useHome();
  const hasTeams = teams.length > 0;
  const createTeam = (): void => navigation.navigate('Team', {});

  const welcome = (
    <EmptyState
      picture={<Logo size={104} />}
      title={t('home.welcome')}
      message={t('home.promise')}>
      <Button
        kind="main"
        label={t('home.createFirstTeam')}
        onPress={createTeam}
      />
    </EmptyState>
  );

  const teamList = (
    <>
      <Heading
        title={t('home.teams')}
        aside={
          <Button icon="plus" label={t('home.newTeam')} onPress={createTeam} />
        }
      />
      {teams.map(({id, name, playerCount}) => (
        <ListRow
          key={id}
          title={name}
          detail={t('home.playerCount', {count: playerCount})}
          onPress={() => navigation.navigate('Team', {teamId: id})}
        />
      ))}
    </>
  );

  const matchList = (
    <>
      <Heading
        title={t('home.recentMatches')}
        aside={
          <Button
            icon="history"
            label={t('home.history')}
            onPress={() => navigation.navigate('History')}
          />
        }
      />
      {recentMatches.map(summary => (
        <MatchRow
          key={summary.id}
          summary={summary}
          onPress={() => navigation.navigate('Report', {matchId: summary.id})}
        />
      ))}
      {recentMatches.length === 0 && (
        <Panel>
          <Text tone="muted">{t('home.noMatches')}</Text>
        </Panel>
      )}
    </>
  );

  return (
    <Screen
      wide
      title={t('common.appName')}
      leading={<Logo size={30} />}
      actions={
        <IconButton
          icon="settings"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        hasTeams && (
          <Button
            kind={liveMatches.length > 0 ? 'plain' : 'main'}
            label={t('home.newMatch')}
            onPress={() => navigation.navigate('MatchSetup', {})}
          />
        )
      }>
      {hasTeams || recentMatches.length > 0 ? (
        <Panes
          first={
            <>
              {liveMatches.map(summary => (
                <ResumeCard key={summary.id} summary={summary} />
              ))}
              {hasTeams ? teamList : welcome}
            </>
          }
          second={matchList}
        />
      ) : (
        welcome
      )}
    </Screen>
  );
}
