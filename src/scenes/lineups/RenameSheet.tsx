import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';

import {useNameForm} from './useNameForm';

interface RenameSheetProps {
  name: string;
  onRename(name: string): void;
  onClose(): void;
}

export function RenameSheet({
  name,
  onRename,
  onClose,
}: RenameSheetProps): ReactNode {
  const {control, handleSubmit} = useNameForm(name);
  const submit = handleSubmit(typed => onRename(typed.name));
  return (
    <Sheet
      title={t('lineup.list.renameTitle')}
      onClose={onClose}
      footer={
        <Button kind="main" label={t('common.save')} onPress={() => submit()} />
      }>
      <Field
        label={t('lineup.name')}
        control={control}
        name="name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
