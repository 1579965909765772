import {useState, type ReactNode} from 'react';

import {Icon} from 'components/Icon';
import {Stack} from 'components/Layout';
import {Heading, Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import type {tactics} from 'i18n/en/tactics';
import {makeStyles} from 'theme';

const useStyles = makeStyles(({colors, radius, space}) => ({
  // The button keeps its full size by reaching into the panel's padding.
  heading: {
    marginTop: -space.md,
    marginRight: -space.md,
    marginBottom: -space.sm,
  },
  button: {alignItems: 'center', justifyContent: 'center'},
  terms: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));

export type Term = keyof typeof tactics.term;

function Terms({terms}: {terms: readonly Term[]}): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={styles.terms}>
      {terms.map(term => (
        <Stack key={term} gap="none" accessible>
          <Text variant="captionBold">{t(`tactics.term.${term}.name`)}</Text>
          <Text variant="caption" tone="muted">
            {t(`tactics.term.${term}.meaning`)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

/** Small print under a figure. */
export function Footnote({children}: {children: ReactNode}): ReactNode {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

interface ExplainedPanelProps {
  title: string;
  terms: readonly Term[];
  children: ReactNode;
}

/** A panel whose terms are explained in place, a tap away. */
export function ExplainedPanel({
  title,
  terms,
  children,
}: ExplainedPanelProps): ReactNode {
  const styles = useStyles();
  const [isExplaining, setIsExplaining] = useState(false);
  const button = (
    <Touchable
      aria-label={t('tactics.explain', {title})}
      aria-expanded={isExplaining}
      style={styles.button}
      onPress={() => setIsExplaining(!isExplaining)}>
      <Icon name={isExplaining ? 'circle-x' : 'info'} tone="muted" />
    </Touchable>
  );
  return (
    <Panel>
      <Stack style={styles.heading}>
        <Heading title={title} aside={button} />
      </Stack>
      {isExplaining && <Terms terms={terms} />}
      {children}
    </Panel>
  );
}
