import type {ReactNode} from 'react';

import {Chip} from 'components/Chip';
import {Deferred} from 'components/Deferred';
import {EmptyState} from 'components/EmptyState';
import {Panes, Row} from 'components/Layout';
import {ScanStatus} from 'components/ScanStatus';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {groupNames} from 'i18n/tactics';
import type {SceneProps} from 'scenes/routes';
import {SIDES} from 'volleyball/scoring';

import {CloserLook} from './CloserLook';
import {Endings} from './Endings';
import {Overview} from './Overview';
import {Players} from './Players';
import {Rallies} from './Rallies';
import {Rates} from './Rates';
import {useStyles} from './styles';
import {TrendPanel} from './TrendPanel';
import {useRotation} from './useRotation';

export function RotationScene({
  navigation,
  route: {params},
}: SceneProps<'Rotation'>): ReactNode {
  const styles = useStyles();
  const {scan, rotation} = useRotation(params);
  const names = groupNames(params.grouping);
  return (
    <Screen wide title={names[params.index].name}>
      <Row gap="xs" role="tablist" aria-label={t('tactics.rotation.choose')}>
        {names.map(({short, name}, index) => (
          <Chip
            key={short}
            role="tab"
            label={short}
            aria-label={name}
            selected={index === params.index}
            style={styles.tab}
            onPress={() => navigation.setParams({index})}
          />
        ))}
      </Row>
      <ScanStatus scan={scan} />
      {rotation && (
        <Panes
          first={
            <>
              <Overview {...rotation} />
              <Rates {...rotation} />
              {SIDES.map(side => (
                <Endings key={side} counts={rotation.group} winner={side} />
              ))}
              <Deferred>
                <CloserLook {...rotation} />
              </Deferred>
            </>
          }
          second={
            <Deferred>
              <Players {...rotation} />
              <TrendPanel {...rotation} />
              <Rallies {...rotation} />
            </Deferred>
          }
        />
      )}
      {scan.digests && !rotation && (
        <EmptyState
          icon="search-x"
          title={t('tactics.rotation.unplayed')}
          message={t('tactics.rotation.unplayedHint')}
        />
      )}
    </Screen>
  );
}
