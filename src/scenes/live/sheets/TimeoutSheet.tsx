import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {Row} from 'components/Layout';
import {UnsavedSheet} from 'components/LeaveGuard';
import {Sheet} from 'components/Sheet';
import {TimeoutBrief} from 'components/TimeoutBrief';
import {typedText} from 'data/schemas/inputs';
import {t} from 'i18n';
import {MAX_TIMEOUT_NOTE_LENGTH} from 'volleyball/match/record';
import {SIDES, type Side} from 'volleyball/scoring';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';

const formSchema = z.object({note: typedText(MAX_TIMEOUT_NOTE_LENGTH)});

export function TimeoutSheet(): ReactNode {
  const recorder = useRecorder();
  const record = useLive(live => live.record);
  const [isLeaving, setIsLeaving] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {note: ''},
  });

  function note(side: Side): void {
    handleSubmit(values =>
      recorder.enter({type: 'timeout', side, ...values}),
    )();
  }

  if (isLeaving) {
    return (
      <UnsavedSheet
        onStay={() => setIsLeaving(false)}
        onLeave={recorder.close}
      />
    );
  }
  return (
    <Sheet
      title={t('live.timeout.title')}
      onClose={formState.isDirty ? () => setIsLeaving(true) : recorder.close}
      footer={
        <Row>
          {SIDES.map(side => (
            <Button
              key={side}
              label={t(`log.entry.timeout.${side}`)}
              onPress={() => note(side)}
              fill
            />
          ))}
        </Row>
      }>
      <TimeoutBrief record={record} />
      <Field
        label={t('live.timeout.note')}
        control={control}
        name="note"
        autoCorrect
      />
    </Sheet>
  );
}
