import type {ReactNode} from 'react';

import {ExplainedPanel, Footnote} from 'components/ExplainedPanel';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Statement} from 'components/Statement';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {
  canCompare,
  findingsOf,
  type Finding,
} from 'volleyball/tactics/findings';
import {pointsOf} from 'volleyball/tactics/groups';

import {findingInWords} from './findingInWords';
import {contrastTone, useStyles} from './styles';
import type {OpenableProps} from './useBreakdown';

export function Findings({
  breakdown,
  grouping,
  onOpen,
}: OpenableProps): ReactNode {
  const styles = useStyles();
  const findings = findingsOf(breakdown.groups);
  const whyNone = canCompare(pointsOf(breakdown)) ? 'level' : 'tooFew';

  function renderFinding(finding: Finding): ReactNode {
    const {claim, counts, cause, certainty} = findingInWords(finding, grouping);
    const {index, isWeak, isClear} = finding;
    const tone = contrastTone(finding);
    return (
      <Touchable
        key={claim}
        style={[styles.card, isClear && (isWeak ? styles.weak : styles.strong)]}
        onPress={() => onOpen(index)}>
        <Row gap="xs">
          <Text variant="label" fill>
            {claim}
          </Text>
          <Icon name="chevron-right" size={16} tone="muted" />
        </Row>
        <Footnote>{counts}</Footnote>
        {cause !== null && <Footnote>{cause}</Footnote>}
        <Row gap="xs">
          <Icon
            name={isClear ? 'badge-check' : 'hourglass'}
            size={14}
            tone={tone}
          />
          <Text variant="captionBold" tone={tone} fill>
            {certainty}
          </Text>
        </Row>
      </Touchable>
    );
  }

  return (
    <ExplainedPanel
      title={t('tactics.findings.title')}
      terms={[
        grouping,
        'sideOut',
        'breakPoint',
        'elsewhere',
        'cause',
        'clear',
        'early',
      ]}>
      {findings.map(renderFinding)}
      {findings.length === 0 && (
        <Statement
          claim={t(`tactics.findings.${whyNone}`)}
          grounds={t(`tactics.findings.${whyNone}Hint`)}
        />
      )}
    </ExplainedPanel>
  );
}
