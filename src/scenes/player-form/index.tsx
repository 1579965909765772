import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';

import {Button} from 'components/Button';
import {Choice} from 'components/Choice';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Field} from 'components/Field';
import {Row} from 'components/Layout';
import {Notice} from 'components/Notice';
import {PositionBadge} from 'components/PositionBadge';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import type {SceneProps} from 'scenes/routes';
import {POSITIONS} from 'volleyball/team';

import {usePlayerForm} from './usePlayerForm';

export function PlayerFormScene(props: SceneProps<'PlayerForm'>): ReactNode {
  const form = usePlayerForm(props);
  const {control, player, lastAdded} = form;
  const position = useController({control, name: 'position'});
  const active = useController({control, name: 'active'}).field;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      title={t(player ? 'team.player.editTitle' : 'team.player.newTitle')}
      footer={
        <Row>
          {!player && (
            <Button
              label={t('team.player.saveAndAdd')}
              onPress={form.saveAndAddAnother}
              fill
            />
          )}
          <Button
            kind="main"
            label={t('common.save')}
            onPress={form.save}
            fill
          />
        </Row>
      }>
      <Field
        label={t('team.player.name')}
        control={control}
        name="name"
        autoFocus={!player}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusNumber}
      />
      <Field
        label={t('team.player.number')}
        control={control}
        name="number"
        inputMode="numeric"
      />
      <Choice
        label={t('team.player.position')}
        options={POSITIONS.map(value => ({
          value,
          label: t(`common.position.${value}`),
          leading: <PositionBadge position={value} />,
        }))}
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      {lastAdded && (
        <Notice
          tone="good"
          message={t('team.player.added', {player: playerLabel(lastAdded)})}
        />
      )}
      {player && (
        <>
          <Choice
            label={t('team.player.status')}
            options={[
              {value: true, label: t('team.player.active')},
              {value: false, label: t('team.inactive')},
            ]}
            value={active.value}
            onChange={active.onChange}
          />
          <Text variant="caption" tone="muted">
            {t('team.player.inactiveHint')}
          </Text>
          <Button
            kind="danger"
            icon="trash-2"
            label={t('team.player.delete')}
            onPress={() => setIsDeleting(true)}
          />
        </>
      )}
      {player && isDeleting && (
        <ConfirmSheet
          title={t('team.deleteTitle', {name: playerLabel(player)})}
          message={t('team.player.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIsDeleting(false)}
          onConfirm={form.deletePlayer}
        />
      )}
      {form.leaveQuestion}
    </Screen>
  );
}
