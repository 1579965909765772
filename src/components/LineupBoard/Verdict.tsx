import type {ReactNode} from 'react';

import {Row} from 'components/Layout';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {systemInWords} from 'i18n/lineups';
import {adviceOn} from 'volleyball/lineup/system';

import {useStyles} from './styles';
import type {LineupEditProps} from './useBoardEdits';

// A second line would push the court down under the finger.
const oneLine = {
  variant: 'captionBold',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;

/** The system, and the most pressing advice. */
export function Verdict({
  lineup,
  roster,
}: Omit<LineupEditProps, 'onChange'>): ReactNode {
  const styles = useStyles();
  const [advice] = adviceOn(lineup, roster);
  return (
    <Row style={styles.verdict}>
      <Text {...oneLine} style={styles.system}>
        {systemInWords(lineup, roster)}
      </Text>
      {(advice || !lineup.zones.includes(null)) && (
        <Text {...oneLine} tone={advice ? 'warning' : 'good'}>
          {advice ? t(`lineup.advice.${advice}`) : t('lineup.sound')}
        </Text>
      )}
    </Row>
  );
}
