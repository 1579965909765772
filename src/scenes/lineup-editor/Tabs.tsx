import type {ReactNode} from 'react';

import {Chip} from 'components/Chip';
import {Row} from 'components/Layout';
import {t} from 'i18n';

import {useStyles} from './styles';

const TABS = ['court', 'rotations', 'receive', 'record'] as const;

export type Tab = (typeof TABS)[number];

interface TabsProps {
  shown: Tab;
  onShow(tab: Tab): void;
}

/** Tighter than `Options`, so that all of them share one row on a small phone. */
export function Tabs({shown, onShow}: TabsProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      wrap
      gap="xs"
      role="tablist"
      aria-label={t('lineup.editor.views')}
      style={styles.tabs}>
      {TABS.map(tab => (
        <Chip
          key={tab}
          role="tab"
          label={t(`lineup.editor.tab.${tab}`)}
          selected={tab === shown}
          style={styles.tab}
          onPress={() => onShow(tab)}
        />
      ))}
    </Row>
  );
}
