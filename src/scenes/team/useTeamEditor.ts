import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {useLeaveGuard} from 'components/LeaveGuard';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {useIdFor} from 'data/hooks/useIdFor';
import {teamDeleted, teamSaved} from 'data/redux/club';
import {selectTeam, selectTeams} from 'data/redux/selectors';
import {MAX_TEAMS} from 'data/schemas/club';
import {nameInput} from 'data/schemas/inputs';
import type {SceneProps} from 'scenes/routes';
import type {Team} from 'volleyball/team';

const formSchema = z.object({name: nameInput});

interface TeamEditor {
  /** Undefined until a new team's name is saved. */
  team: Team | undefined;
  isClubFull: boolean;
  control: Control<z.infer<typeof formSchema>>;
  hasChanges: boolean;
  leaveQuestion: ReactNode;
  saveName(): void;
  deleteTeam(): void;
}

export function useTeamEditor({
  navigation,
  route,
}: SceneProps<'Team'>): TeamEditor {
  const dispatch = useAppDispatch();
  const [id] = useIdFor(route.params.teamId);
  const team = useAppSelector(state => selectTeam(state, id));
  const teamCount = useAppSelector(selectTeams).length;
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: team?.name ?? ''},
  });
  const guard = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(({name}) => {
    const createdAt = team?.createdAt ?? new Date().toISOString();
    dispatch(teamSaved({id, name, createdAt}));
    reset({name});
    Keyboard.dismiss();
  });

  return {
    team,
    isClubFull: !team && teamCount >= MAX_TEAMS,
    control,
    hasChanges: formState.isDirty,
    leaveQuestion: guard.question,
    saveName: () => submit(),
    deleteTeam() {
      guard.release();
      navigation.popToTop();
      dispatch(teamDeleted(id));
    },
  };
}
