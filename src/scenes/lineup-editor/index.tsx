import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Button, IconButton} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {LineupRecord} from 'components/LineupRecord';
import {Notice} from 'components/Notice';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {emptyZonesInWords} from 'i18n/lineups';
import type {SceneProps} from 'scenes/routes';
import {useTheme} from 'theme';

import {CourtTab} from './CourtTab';
import {ReceiveTab} from './receive';
import {RotationsTab} from './rotations';
import {useStyles} from './styles';
import {Tabs} from './Tabs';
import {useLineupEditor} from './useLineupEditor';

export function LineupEditorScene(
  props: SceneProps<'LineupEditor'>,
): ReactNode {
  const {teamId} = props.route.params;
  const styles = useStyles();
  // Held sideways, a phone needs its height for the court, so tabs and Save join the header.
  const {isShort} = useTheme();
  const editor = useLineupEditor(props);
  const {board, plan, tab, refusal, showTab} = editor;
  const [rotation, setRotation] = useState(1);

  function page(): ReactNode {
    if (tab === 'court') {
      return <CourtTab teamId={teamId} editor={editor} />;
    }
    if (tab === 'record') {
      return (
        <View style={styles.record}>
          <LineupRecord teamId={teamId} lineupId={editor.lineupId} />
        </View>
      );
    }
    if (!plan) {
      return (
        <EmptyState
          icon="layout-grid"
          title={t('lineup.editor.incompleteTitle')}
          message={emptyZonesInWords(board.lineup)}>
          <Button
            label={t('lineup.editor.toCourt')}
            onPress={() => showTab('court')}
          />
        </EmptyState>
      );
    }
    return tab === 'rotations' ? (
      <RotationsTab
        teamId={teamId}
        name={editor.name}
        plan={plan}
        roster={board.roster}
        onOpen={chosen => {
          setRotation(chosen);
          showTab('receive');
        }}
      />
    ) : (
      <ReceiveTab
        plan={plan}
        roster={board.roster}
        rotation={rotation}
        onRotation={setRotation}
        onChange={change => board.onChange({...board.lineup, ...change})}
      />
    );
  }

  const tabs = <Tabs shown={tab} onShow={showTab} />;
  const notice = refusal && <Notice message={refusal} />;
  const save = (
    <Button
      kind="main"
      label={t('common.save')}
      style={isShort && styles.headerSave}
      onPress={editor.save}
    />
  );

  return (
    <Screen
      wide
      scrolls={false}
      title={editor.name}
      actions={
        <>
          {isShort && tabs}
          <IconButton
            icon="undo-2"
            label={t('lineup.editor.undo')}
            disabled={!editor.canUndo}
            onPress={editor.undo}
          />
          {isShort && save}
        </>
      }
      footer={
        isShort ? (
          notice
        ) : (
          <>
            {notice}
            {save}
          </>
        )
      }>
      {!isShort && tabs}
      <ScrollView
        key={tab}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.page}>
        {page()}
      </ScrollView>
      {editor.leaveQuestion}
    </Screen>
  );
}
