import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Row} from 'components/Layout';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {dotted} from 'i18n/figures';

import type {IncompleteBackup} from './useBackup';

const MOST_NAMED = 5;

/** Names the matches that an export could not read, and asks whether to go on. */
export function LeftOut({
  leftOut,
  share,
  discard,
}: IncompleteBackup): ReactNode {
  const unnamed = leftOut.length - MOST_NAMED;
  return (
    <>
      <Notice message={t('settings.leftOut', {count: leftOut.length})} />
      {leftOut.slice(0, MOST_NAMED).map(({id, opponent, date}) => (
        <Text key={id} variant="label">
          {dotted(opponent, formatDay(date))}
        </Text>
      ))}
      {unnamed > 0 && (
        <Text tone="muted">{t('settings.andMore', {unnamed})}</Text>
      )}
      <Row>
        <Button label={t('common.cancel')} onPress={discard} fill />
        <Button label={t('settings.exportRest')} onPress={share} fill />
      </Row>
    </>
  );
}
