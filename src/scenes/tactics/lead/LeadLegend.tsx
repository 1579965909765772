import type {ReactNode} from 'react';
import Svg from 'react-native-svg';

import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';

import {Mark, MARK_KINDS} from './Mark';

const SIZE = 12;

export function LeadLegend(): ReactNode {
  return (
    <Row wrap aria-hidden>
      {MARK_KINDS.map(kind => (
        <Row key={kind} gap="xs">
          <Svg width={SIZE} height={SIZE}>
            <Mark kind={kind} x={SIZE / 2} y={SIZE / 2} />
          </Svg>
          <Text variant="captionBold">{t(`tactics.lead.mark.${kind}`)}</Text>
        </Row>
      ))}
    </Row>
  );
}
