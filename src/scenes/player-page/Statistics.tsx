import {FlashList} from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import {useState, type ReactNode} from 'react';

import {EmptyState} from 'components/EmptyState';
import {Dropdown} from 'components/Dropdown';
import {Row, RowGap, Stack} from 'components/Layout';
import {Heading, Panel} from 'components/Panel';
import {PositionBadge} from 'components/PositionBadge';
import {ScanStatus} from 'components/ScanStatus';
import {SkillTable, type SkillRow} from 'components/SkillTable';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDay} from 'i18n/days';
import {playerLabel} from 'i18n/players';
import type {Appearance} from 'volleyball/stats/comparison';
import {SKILLS, type Skill} from 'volleyball/stats/playerFigures';
import type {Player, Position} from 'volleyball/team';

import {useStyles} from './styles';
import {Totals} from './Totals';
import {useAppearances} from './useAppearances';

// Each piece repeats the headings, so they are never far out of sight.
const MATCHES_PER_TABLE = 10;

const MAIN_SKILLS: Record<Position, Skill> = {
  outside: 'attack',
  opposite: 'attack',
  middle: 'attack',
  setter: 'blockAndSet',
  libero: 'reception',
};

function rowOf({summary, totals}: Appearance): SkillRow {
  const name = {text: summary.opponent, detail: formatDay(summary.date)};
  return {key: summary.id, name, totals};
}

export function Statistics({player}: {player: Player}): ReactNode {
  const styles = useStyles();
  const scan = useAppearances(player);
  const played = scan.digests?.flat() ?? [];
  const [skill, setSkill] = useState(MAIN_SKILLS[player.position]);

  const header = (
    <Stack gap="md" style={styles.header}>
      <Row gap="md">
        <PositionBadge position={player.position} />
        <Stack gap="none" fill>
          <Text variant="title">{playerLabel(player)}</Text>
          <Text variant="caption" tone="muted">
            {t(`common.position.${player.position}`)}
          </Text>
        </Stack>
      </Row>
      <ScanStatus scan={scan} />
      {played.length > 0 && (
        <>
          <Totals played={played} />
          <Heading
            title={t('playerPage.byMatch')}
            aside={
              <Dropdown
                title={t('playerPage.skill')}
                options={SKILLS.map(value => ({
                  value,
                  label: t(`report.skill.${value}`),
                }))}
                value={skill}
                onChange={setSkill}
              />
            }
          />
        </>
      )}
    </Stack>
  );

  return (
    <FlashList
      data={chunk(played, MATCHES_PER_TABLE)}
      keyExtractor={([first]) => first.summary.id}
      renderItem={({item}) => (
        <Panel>
          <SkillTable
            skill={skill}
            nameHeading={t('playerPage.match')}
            rows={item.map(rowOf)}
          />
        </Panel>
      )}
      maintainVisibleContentPosition={{disabled: true}}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        scan.digests && (
          <EmptyState
            icon="chart-no-axes-column"
            title={t('playerPage.empty.title')}
            message={t('playerPage.empty.message')}
          />
        )
      }
    />
  );
}
