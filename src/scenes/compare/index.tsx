import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Dropdown} from 'components/Dropdown';
import {Panes, Row} from 'components/Layout';
import {Panel} from 'components/Panel';
import {ScanStatus} from 'components/ScanStatus';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {teamOption} from 'i18n/teams';
import type {SceneProps} from 'scenes/routes';
import {MIN_COMPARED} from 'volleyball/stats/comparison';

import {Charts} from './Charts';
import {MatchPicker} from './MatchPicker';
import {PlayerRates} from './PlayerRates';
import {Totals} from './Totals';
import {useCompare} from './useCompare';

export function CompareScene({route}: SceneProps<'Compare'>): ReactNode {
  const {teams, teamId, matches, chosenIds, scan, chooseTeam, toggle, clear} =
    useCompare(route.params.teamId);

  if (teamId === undefined) {
    return (
      <Screen title={t('compare.title')}>
        <EmptyState
          icon="columns-2"
          title={t('compare.tooFew.title')}
          message={t('compare.tooFew.message')}
        />
      </Screen>
    );
  }

  const compared = scan.digests ?? [];
  const lacking = MIN_COMPARED - compared.length;
  return (
    <Screen wide title={t('compare.title')}>
      <Row wrap>
        <Dropdown
          title={t('history.team')}
          options={teams.map(teamOption)}
          value={teamId}
          onChange={chooseTeam}
        />
        {chosenIds.length > 0 && (
          <Button kind="quiet" label={t('compare.clear')} onPress={clear} />
        )}
      </Row>
      <Panes
        first={
          <>
            <MatchPicker
              key={teamId}
              matches={matches}
              chosenIds={chosenIds}
              onToggle={toggle}
            />
            <ScanStatus scan={scan} />
            {lacking <= 0 && <Totals matches={compared} />}
          </>
        }
        second={
          lacking <= 0 ? (
            <>
              <Charts matches={compared} />
              <PlayerRates matches={compared} />
            </>
          ) : (
            scan.digests && (
              <Panel>
                <Text tone="muted">
                  {t('compare.chooseMore', {count: lacking})}
                </Text>
              </Panel>
            )
          )
        }
      />
    </Screen>
  );
}
