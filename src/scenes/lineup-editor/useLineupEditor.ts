import {useState, type ReactNode} from 'react';

import {useLeaveGuard} from 'components/LeaveGuard';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {useIdFor} from 'data/hooks/useIdFor';
import {lineupSaved} from 'data/redux/club';
import {selectActiveRoster, selectLineups} from 'data/redux/selectors';
import {t} from 'i18n';
import {emptyZonesInWords, numberedName} from 'i18n/lineups';
import {useLineupDraft, type Draft} from 'scenes/lineups/useLineupDraft';
import {useNameForm, type NameForm} from 'scenes/lineups/useNameForm';
import type {SceneProps} from 'scenes/routes';
import type {LineupDraft} from 'volleyball/lineup/plan';

import type {Tab} from './Tabs';

export interface LineupEditor extends Draft {
  lineupId: string;
  name: string;
  control: NameForm['control'];
  hasBadName: boolean;
  tab: Tab;
  /** Why the last Save was refused, until the next edit. */
  refusal: string | null;
  leaveQuestion: ReactNode;
  showTab(tab: Tab): void;
  save(): void;
}

export function useLineupEditor({
  navigation,
  route,
}: SceneProps<'LineupEditor'>): LineupEditor {
  const {teamId} = route.params;
  const dispatch = useAppDispatch();
  const [id] = useIdFor(route.params.lineupId);
  const roster = useAppSelector(state => selectActiveRoster(state, teamId));
  const lineups = useAppSelector(state => selectLineups(state, teamId));
  const saved = lineups.find(lineup => lineup.id === id);
  const draft = useLineupDraft(saved, roster);
  const {control, formState, handleSubmit, watch} = useNameForm(
    saved?.name ??
      numberedName(t('lineup.defaultName'), lineups.length + 1, lineups),
  );
  const [tab, showTab] = useState<Tab>('court');
  const [refused, setRefused] = useState<LineupDraft | null>(null);
  const hasChanges = formState.isDirty || draft.isChanged;
  const guard = useLeaveGuard(hasChanges);
  const {board, plan} = draft;

  function refuse(): void {
    showTab('court');
    setRefused(plan ? null : board.lineup);
  }

  const submit = handleSubmit(({name}) => {
    if (!plan) {
      refuse();
    } else if (navigation.isFocused()) {
      // Left as it is, a stored lineup keeps its plans for players who are inactive today.
      if (hasChanges) {
        dispatch(lineupSaved({...plan, id, teamId, name}));
      }
      guard.release();
      navigation.goBack();
    }
  }, refuse);

  return {
    ...draft,
    lineupId: id,
    name: watch('name').trim() || t('lineup.defaultName'),
    control,
    hasBadName: formState.errors.name !== undefined,
    tab,
    refusal:
      refused === board.lineup
        ? t('lineup.editor.fillToSave', {
            empty: emptyZonesInWords(board.lineup),
          })
        : null,
    leaveQuestion: guard.question,
    showTab,
    save: () => submit(),
  };
}
