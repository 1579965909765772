import type {ReactNode} from 'react';

import {Panes} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {CourtThemeChoice} from 'features/extras/CourtThemeChoice';
import {EXTRAS} from 'features/extras/purchases';
import {Shop} from 'features/extras/Shop';
import {t} from 'i18n';

import {BackupPanel} from './BackupPanel';

export function SettingsScene(): ReactNode {
  return (
    <Screen wide title={t('settings.title')}>
      <Panes
        first={<BackupPanel />}
        second={
          <>
            <Panel title={t('settings.extras.title')}>
              <Shop extras={EXTRAS} />
            </Panel>
            <CourtThemeChoice />
            <Panel title={t('settings.privacy.title')}>
              <Text tone="muted">{t('settings.privacy.message')}</Text>
            </Panel>
          </>
        }
      />
    </Screen>
  );
}
