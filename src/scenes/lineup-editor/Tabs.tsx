import type {ReactNode} from 'react';

import {Options} from 'components/Choice';
import {t} from 'i18n';

import {useStyles} from './styles';

const TABS = ['court', 'rotations', 'receive', 'record'] as const;

export type Tab = (typeof TABS)[number];

interface TabsProps {
  shown: Tab;
  onShow(tab: Tab): void;
}

/** Set tight, so that all of them share one row on a small phone. */
export function Tabs({shown, onShow}: TabsProps): ReactNode {
  const styles = useStyles();
  return (
    <Options
      role="tab"
      label={t('lineup.editor.views')}
      options={TABS.map(value => ({
        value,
        label: t(`lineup.editor.tab.${value}`),
      }))}
      value={shown}
      onChange={onShow}
      gap="xs"
      style={styles.tabs}
      chipStyle={styles.tab}
    />
  );
}
