import type {ReactNode} from 'react';

import {ExplainedPanel} from 'components/ExplainedPanel';
import {
  ForecastBasis,
  ForecastVerdict,
} from 'components/StartAdvice/ForecastNotes';
import {Table} from 'components/Table';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatChance, groupNames} from 'i18n/tactics';
import {SET_TARGET, SIDES} from 'volleyball/scoring';
import {isRecommended, startOutlook} from 'volleyball/tactics/decisions';
import {unmixed, pointsOf} from 'volleyball/tactics/groups';

import type {AnalysisProps} from './useBreakdown';

function Starts({breakdown, grouping}: AnalysisProps): ReactNode {
  const outlook = startOutlook(pointsOf(breakdown), SET_TARGET);
  if (!outlook) {
    return <Text tone="muted">{t('tactics.start.tooFew')}</Text>;
  }
  const {chances, choices, toss} = outlook;
  const names = groupNames(grouping);
  const mattering = SIDES.filter(side => choices[side].matters);
  const isOneAnswer =
    mattering.length === SIDES.length && choices.us.best === choices.them.best;
  const advice = isOneAnswer
    ? [t('tactics.start.inGroup.either', names[choices.us.best])]
    : mattering.map(side =>
        t(`tactics.start.inGroup.${side}`, names[choices[side].best]),
      );
  return (
    <>
      <ForecastVerdict
        headline={advice.join('\n') || t('tactics.start.any')}
        outlook={outlook}
        firstServe={mattering.length === 1 ? mattering[0] : (toss ?? 'us')}
      />
      <Table
        label={t('tactics.start.table')}
        nameWidth={1}
        headings={[
          t('tactics.start.heading'),
          ...SIDES.map(side => t(`tactics.start.first.${side}`)),
        ]}
        rows={names.map(({name}, index) => ({
          key: name,
          cells: [
            name,
            ...SIDES.map(side => ({
              text: formatChance(chances[side][index]),
              detail: isRecommended(outlook, side, index)
                ? t('tactics.start.best')
                : '',
            })),
          ],
        }))}
      />
      <ForecastBasis basis={breakdown} target={SET_TARGET} />
    </>
  );
}

export function StartPanel({breakdown, grouping}: AnalysisProps): ReactNode {
  const formations = unmixed(breakdown, grouping);
  return (
    <ExplainedPanel
      title={t('tactics.start.title')}
      terms={['chance', 'toss', 'cautious']}>
      {formations ? (
        <Starts {...formations} />
      ) : (
        <Text tone="muted">{t('tactics.start.mixed')}</Text>
      )}
    </ExplainedPanel>
  );
}
