import {useState, type ReactNode} from 'react';

import {Footnote} from 'components/ExplainedPanel';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Layout';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';

import {Advice, type AdviceProps} from './Advice';
import {useStyles} from './styles';

/** Which turn of a lineup to start from. It reads no match until it is opened. */
export function StartAdvice(props: AdviceProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Panel style={styles.panel}>
      <Touchable
        aria-label={t('tactics.start.title')}
        aria-expanded={isOpen}
        style={styles.opener}
        onPress={() => setIsOpen(!isOpen)}>
        <Icon name="compass" tone="muted" />
        <Stack gap="none" fill>
          <Text variant="label">{t('tactics.start.title')}</Text>
          <Footnote>{t('tactics.start.teaser')}</Footnote>
        </Stack>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {isOpen && (
        <Stack style={styles.advice}>
          <Advice {...props} />
        </Stack>
      )}
    </Panel>
  );
}
