import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Row, Stack} from 'components/Layout';
import {figureCell} from 'components/SkillTable/figures';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {FIGURES_BY_SKILL, type Skill} from 'volleyball/stats/playerFigures';
import type {PlayerTotals} from 'volleyball/stats/playerTotals';

import {useStyles} from './styles';

interface SkillTotalsProps {
  skill: Skill;
  totals: PlayerTotals;
}

/** Not a table, because the counts of several seasons outgrow its columns. */
export function SkillTotals({skill, totals}: SkillTotalsProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.skill}>
      <Text variant="label">{t(`report.skill.${skill}`)}</Text>
      <Row gap="none" wrap style={styles.figures}>
        {FIGURES_BY_SKILL[skill].map(name => {
          const {text, detail} = figureCell(totals, name);
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={dotted(t(`report.figure.${name}`), text, detail)}
              style={styles.figure}>
              <Text variant="caption" tone="muted">
                {t(`report.column.${name}`)}
              </Text>
              <Text variant="title">{text}</Text>
              {detail !== '' && (
                <Text variant="caption" tone="muted">
                  {detail}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
    </Stack>
  );
}
