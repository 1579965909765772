import type {ReactNode} from 'react';

import {GradientFill} from 'components/GradientFill';
import {FittedText} from 'components/Text';
import {t} from 'i18n';
import {sideGradients} from 'theme/colors';
import {isInPlay} from 'volleyball/match/recording';
import type {Side} from 'volleyball/scoring';

import {useLive} from '../feed';
import {useRecorder} from '../recorder';
import {Pad} from './Pad';
import {useStyles} from './styles';

export function PointButton({side}: {side: Side}): ReactNode {
  const styles = useStyles();
  const recorder = useRecorder();
  const disabled = useLive(({record}) => !isInPlay(record));
  return (
    <Pad
      disabled={disabled}
      style={styles.point}
      onPress={() => recorder.point(side)}>
      <GradientFill colors={sideGradients[side]} direction="diagonal" />
      <FittedText variant="title" style={styles.pointLabel}>
        {t(`live.point.${side}`)}
      </FittedText>
    </Pad>
  );
}
