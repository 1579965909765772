import type {ReactNode} from 'react';

import {SmallCourt} from 'components/Court/SmallCourt';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {usePanelStyles} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {changesByNumber, rotationFacts, serverInWords} from 'i18n/lineups';
import {useTheme} from 'theme';
import type {PlannedRotation} from 'volleyball/lineup/rotations';
import type {Roster} from 'volleyball/team';

import {gridIn, useStyles} from './styles';

interface RotationCardProps {
  rotation: PlannedRotation;
  roster: Roster;
  hasOverlap: boolean;
  onPress(): void;
}

export function RotationCard({
  rotation,
  roster,
  hasOverlap,
  onPress,
}: RotationCardProps): ReactNode {
  const styles = useStyles();
  const {panel} = usePanelStyles();
  const theme = useTheme();
  const {court, changes} = rotation;
  const facts = rotationFacts(rotation);
  const news = [
    changesByNumber(changes, roster),
    court.serving === 'us' && serverInWords(court.onCourt[0], roster),
  ].filter(Boolean);
  const {columns, courtWidth} = gridIn(theme);
  const link = columns > 2 && !theme.isTablet ? 'formationShort' : 'formation';
  const tone = hasOverlap ? 'warning' : 'text';
  return (
    <Touchable style={[panel, styles.card]} onPress={onPress}>
      <Text variant="label" align="center">
        {t('common.rotation', {number: court.rotation})}
      </Text>
      <SmallCourt zones={court.onCourt} roster={roster} width={courtWidth} />
      {news.length > 0 && (
        <Text variant="captionBold" tone="usText" align="center">
          {news.join('\n')}
        </Text>
      )}
      <Text variant="caption" tone="muted" align="center">
        {theme.isTablet ? dotted(...facts) : facts.join('\n')}
      </Text>
      {court.serving === 'them' && (
        <Row gap="none" style={styles.link}>
          <Text
            variant="captionBold"
            tone={tone}
            align="center"
            style={styles.linkText}>
            {t(`lineup.rotations.${hasOverlap ? 'overlap' : link}`)}
          </Text>
          <Icon name="chevron-right" size={14} tone={tone} />
        </Row>
      )}
    </Touchable>
  );
}
