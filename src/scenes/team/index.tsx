import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Field} from 'components/Field';
import {Row} from 'components/Layout';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {MAX_TEAMS} from 'data/schemas/club';
import type {SceneProps} from 'scenes/routes';

import {Roster} from './Roster';
import {useTeamEditor} from './useTeamEditor';

export function TeamScene(props: SceneProps<'Team'>): ReactNode {
  const {navigation} = props;
  const editor = useTeamEditor(props);
  const {team} = editor;

  if (editor.isClubFull) {
    return (
      <Screen title={t('team.newTeam')}>
        <EmptyState
          icon="users"
          title={t('team.limit.title')}
          message={t('team.limit.message', {max: MAX_TEAMS})}
        />
      </Screen>
    );
  }

  const nameField = (
    <Field
      label={t('team.name')}
      control={editor.control}
      name="name"
      autoFocus={!team}
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={editor.saveName}
    />
  );

  const footer =
    team && !editor.hasChanges ? (
      <Row>
        <Button
          label={t('team.newMatch')}
          onPress={() =>
            navigation.navigate('MatchSetup', {teamId: team.id}, {pop: true})
          }
          fill
        />
        <Button
          kind="main"
          label={t('team.addPlayer')}
          onPress={() => navigation.navigate('PlayerForm', {teamId: team.id})}
          fill
        />
      </Row>
    ) : (
      <Button kind="main" label={t('common.save')} onPress={editor.saveName} />
    );

  return (
    <Screen
      title={team?.name ?? t('team.newTeam')}
      scrolls={!team}
      footer={footer}>
      {team ? (
        <Roster
          team={team}
          nameField={nameField}
          onDeleteTeam={editor.deleteTeam}
        />
      ) : (
        nameField
      )}
      {editor.leaveQuestion}
    </Screen>
  );
}
