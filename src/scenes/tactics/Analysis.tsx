import {memo, type ReactNode} from 'react';

import {Deferred} from 'components/Deferred';
import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Panes} from 'components/Layout';
import {Panel} from 'components/Panel';
import {RotationChart, WonLostLegend} from 'components/RotationChart';
import {RotationTable} from 'components/RotationTable';
import {t} from 'i18n';
import {groupNames} from 'i18n/tactics';
import {useTheme} from 'theme';
import {matchesOf} from 'volleyball/tactics/digest';
import {pointsOf} from 'volleyball/tactics/groups';

import {Findings} from './Findings';
import {LeadPanel} from './lead/LeadPanel';
import {PracticePanel} from './PracticePanel';
import {StartPanel} from './StartPanel';
import type {OpenableProps} from './useBreakdown';

const TABLET_CHART_HEIGHT = 240;

export const Analysis = memo(
  ({onOpen, ...analysis}: OpenableProps): ReactNode => {
    const {breakdown, grouping} = analysis;
    const {isTablet} = useTheme();
    const matches = matchesOf(breakdown.sets);
    return (
      <>
        <Panes
          first={
            <>
              <Findings {...analysis} onOpen={onOpen} />
              <Panel
                title={t(`tactics.chart.${grouping}`)}
                aside={<WonLostLegend />}>
                <RotationChart
                  totals={pointsOf(breakdown)}
                  groups={groupNames(grouping)}
                  height={isTablet ? TABLET_CHART_HEIGHT : undefined}
                />
              </Panel>
            </>
          }
          second={
            <ExplainedPanel
              title={t('tactics.table.title')}
              terms={[grouping, 'sideOut', 'breakPoint', 'points', 'court']}>
              <RotationTable
                rows={breakdown.groups}
                team={breakdown.team.points}
                roster={breakdown.roster}
                grouping={grouping}
                onOpen={onOpen}
              />
              <Footnote>{t(`tactics.table.hint.${grouping}`)}</Footnote>
            </ExplainedPanel>
          }
        />
        <Deferred>
          {matches.length === 1 && (
            <LeadPanel {...analysis} match={matches[0]} />
          )}
          <Panes
            first={<PracticePanel {...analysis} />}
            second={<StartPanel {...analysis} />}
          />
        </Deferred>
      </>
    );
  },
);
