import type {ReactNode} from 'react';

import {Notice} from 'components/Notice';
import {t} from 'i18n';
import {labelIn} from 'i18n/players';

import type {MarkerProps} from './Marker';

/** Each overlap in words, naming both players. */
export function Faults({
  faults,
  reception: {onCourt},
  roster,
}: Omit<MarkerProps, 'zone'>): ReactNode {
  const sentences = faults.map(({axis, first, second}) =>
    t(`lineup.formation.fault.${axis}`, {
      first: labelIn(roster, onCourt[first - 1]),
      firstZone: first,
      second: labelIn(roster, onCourt[second - 1]),
      secondZone: second,
    }),
  );
  return faults.length > 0 && <Notice message={sentences.join('\n')} />;
}
