import type {ReactNode} from 'react';

import {Footnote} from 'components/ExplainedPanel';
import {Stack} from 'components/Layout';
import {Statement} from 'components/Statement';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {extentOf, spreadInWords, tossInWords} from 'i18n/tactics';
import type {Side} from 'volleyball/scoring';
import type {StartOutlook} from 'volleyball/tactics/decisions';
import type {Breakdown} from 'volleyball/tactics/groups';

export function RoughGuess({
  reason = 'thin',
}: {
  reason?: 'thin' | 'mayBeLuck';
}): ReactNode {
  return (
    <Text variant="captionBold" tone="warning">
      {t(`tactics.start.${reason}`)}
    </Text>
  );
}

interface ForecastVerdictProps {
  headline: string;
  outlook: StartOutlook;
  firstServe: Side;
}

export function ForecastVerdict({
  headline,
  outlook,
  firstServe,
}: ForecastVerdictProps): ReactNode {
  return (
    <Stack gap="xs">
      <Statement
        claim={headline}
        grounds={`${spreadInWords(outlook, firstServe)} ${tossInWords(outlook)}`}
      />
      {(outlook.isThin || outlook.mayBeLuck) && (
        <RoughGuess reason={outlook.isThin ? 'thin' : 'mayBeLuck'} />
      )}
    </Stack>
  );
}

interface ForecastBasisProps {
  basis: Breakdown;
  target: number;
}

export function ForecastBasis({basis, target}: ForecastBasisProps): ReactNode {
  return (
    <Footnote>
      {t('tactics.start.basis', {...extentOf(basis), target})}
    </Footnote>
  );
}
