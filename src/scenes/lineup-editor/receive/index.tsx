import type {ReactNode} from 'react';

import {Button, IconButton} from 'components/Button';
import {Options} from 'components/Choice';
import {CourtPanes} from 'components/CourtPanes';
import {Faults} from 'components/FormationView/Faults';
import {Row} from 'components/Layout';
import {Notice} from 'components/Notice';
import {Panel} from 'components/Panel';
import {PlayerChoices, playerOptions} from 'components/PlayerChoices';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {shortLabelIn} from 'i18n/players';
import {ROTATIONS} from 'volleyball/zones';

import {FormationCourt} from './FormationCourt';
import {useStyles} from './styles';
import {
  useFormationEditor,
  type FormationEditorProps,
} from './useFormationEditor';

const STEP = 0.04;
const STEPS = [
  {way: 'left', x: -STEP, y: 0},
  {way: 'up', x: 0, y: -STEP},
  {way: 'down', x: 0, y: STEP},
  {way: 'right', x: STEP, y: 0},
] as const;

interface ReceiveTabProps extends FormationEditorProps {
  onRotation(rotation: number): void;
}

export function ReceiveTab(props: ReceiveTabProps): ReactNode {
  const {plan, roster, rotation, onRotation, onChange} = props;
  const styles = useStyles();
  const editor = useFormationEditor(props);
  const {scene, selectedZone} = editor;
  const {onCourt, passingZones} = scene.reception;

  const rotations = (
    <Options
      label={t('lineup.formation.rotation')}
      options={ROTATIONS.map(number => ({
        value: number,
        label: t('common.rotationShort', {number}),
        name: t('common.rotation', {number}),
      }))}
      value={rotation}
      onChange={number => {
        editor.select(null);
        onRotation(number);
      }}
      gap="xs"
      style={styles.rotations}
      chipStyle={styles.rotation}
    />
  );

  return (
    <CourtPanes picker={rotations} court={<FormationCourt editor={editor} />}>
      <Faults {...scene} />
      {scene.faults.length === 0 && (
        <Notice
          tone="good"
          message={t(
            `lineup.formation.${editor.isOwn ? 'legal' : 'suggested'}`,
          )}
        />
      )}
      {selectedZone === null ? (
        <Text variant="caption" tone="muted">
          {t('lineup.formation.hint')} {t('lineup.formation.key')}
        </Text>
      ) : (
        <Row gap="none">
          <Text variant="captionBold" tone="muted" fill>
            {t('lineup.formation.limits', {
              player: shortLabelIn(roster, onCourt[selectedZone - 1]),
            })}
          </Text>
          {STEPS.map(({way, ...by}) => (
            <IconButton
              key={way}
              icon={`arrow-${way}`}
              label={t(`lineup.formation.step.${way}`)}
              onPress={() => editor.step(selectedZone, by)}
            />
          ))}
        </Row>
      )}
      {editor.isOwn && (
        <Button
          icon="wand-sparkles"
          label={t('lineup.formation.reset')}
          onPress={() => editor.place(null)}
        />
      )}
      <Panel>
        <PlayerChoices
          label={t('lineup.formation.passers')}
          options={playerOptions(onCourt, roster, player =>
            t('lineup.formation.passerOption', {player}),
          )}
          chosen={passingZones.map(zone => onCourt[zone - 1])}
          onToggle={editor.togglePasser}
        />
        {plan.passers && (
          <Button
            label={t('lineup.formation.byPosition')}
            onPress={() => onChange({passers: null})}
          />
        )}
      </Panel>
    </CourtPanes>
  );
}
