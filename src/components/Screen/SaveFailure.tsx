import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {useAppDispatch, useAppSelector} from 'data/hooks/redux';
import {saveRetried} from 'data/redux/saving';
import {selectSaveHasFailed} from 'data/redux/selectors';
import {t} from 'i18n';

import {useStyles} from './styles';

export function SaveFailure(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectSaveHasFailed)) {
    return null;
  }
  return (
    <View style={styles.column}>
      <Notice
        message={t('common.saveFailed')}
        action={
          <Button
            label={t('common.retry')}
            onPress={() => dispatch(saveRetried())}
          />
        }
      />
    </View>
  );
}
