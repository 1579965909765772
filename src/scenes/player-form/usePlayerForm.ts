import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm, type Control} from 'react-hook-form';

import {useLeaveGuard} from 'components/LeaveGuard';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {useIdFor} from 'data/hooks/useIdFor';
import {playerDeleted, playerSaved} from 'data/redux/club';
import {selectPlayer, selectPlayers} from 'data/redux/selectors';
import type {SceneProps} from 'scenes/routes';
import type {Player} from 'volleyball/team';

import {
  playerInput,
  typedPlayer,
  type ParsedPlayer,
  type TypedPlayer,
} from './playerInput';

interface PlayerForm {
  /** Undefined for a new player. */
  player: Player | undefined;
  lastAdded: Player | null;
  control: Control<TypedPlayer, unknown, ParsedPlayer>;
  leaveQuestion: ReactNode;
  focusNumber(): void;
  save(): void;
  saveAndAddAnother(): void;
  deletePlayer(): void;
}

export function usePlayerForm({
  navigation,
  route,
}: SceneProps<'PlayerForm'>): PlayerForm {
  const {teamId, playerId} = route.params;
  const dispatch = useAppDispatch();
  const [id, renewId] = useIdFor(playerId);
  const player = useAppSelector(state => selectPlayer(state, playerId));
  const players = useAppSelector(state => selectPlayers(state, teamId));
  const [lastAdded, setLastAdded] = useState<Player | null>(null);
  const form = useForm<TypedPlayer, unknown, ParsedPlayer>({
    resolver: zodResolver(playerInput(players.filter(mate => mate.id !== id))),
    defaultValues: typedPlayer(player),
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  function store(values: ParsedPlayer): Player {
    return dispatch(playerSaved({...values, id, teamId})).payload;
  }

  function leave(): void {
    // A second tap must not close the screen below as well.
    if (navigation.isFocused()) {
      guard.release();
      navigation.goBack();
    }
  }

  return {
    player,
    lastAdded,
    control: form.control,
    leaveQuestion: guard.question,
    focusNumber: () => form.setFocus('number'),
    save: () =>
      form.handleSubmit(values => {
        store(values);
        leave();
      })(),
    saveAndAddAnother: () =>
      form.handleSubmit(values => {
        setLastAdded(store(values));
        renewId();
        form.setFocus('name');
        form.reset();
      })(),
    deletePlayer() {
      leave();
      dispatch(playerDeleted(id));
    },
  };
}
