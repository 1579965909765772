import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {CourtPanes} from 'components/CourtPanes';
import {Field} from 'components/Field';
import {LineupBoard} from 'components/LineupBoard';
import {LineupPlans} from 'components/LineupPlans';
import {Notice} from 'components/Notice';
import {t} from 'i18n';
import {squadProblem} from 'volleyball/lineup/matchDay';

import type {LineupEditor} from './useLineupEditor';

interface CourtTabProps {
  teamId: string;
  editor: LineupEditor;
}

export function CourtTab({teamId, editor}: CourtTabProps): ReactNode {
  const navigation = useNavigation();
  const problem = squadProblem(editor.board.roster);
  return (
    <>
      {problem && problem !== 'tooMany' && (
        <Notice
          message={t('lineup.editor.shortSquad')}
          action={
            <Button
              label={t('team.addPlayer')}
              onPress={() => navigation.navigate('PlayerForm', {teamId})}
            />
          }
        />
      )}
      <CourtPanes court={<LineupBoard {...editor.board} />}>
        <Field
          label={t('lineup.name')}
          control={editor.control}
          name="name"
          // Save from another tab comes back here, and must show the error.
          autoFocus={editor.hasBadName}
          selectTextOnFocus
          returnKeyType="done"
        />
        <LineupPlans {...editor.board} />
      </CourtPanes>
    </>
  );
}
