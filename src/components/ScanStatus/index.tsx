import type {ReactNode} from 'react';

import {Notice} from 'components/Notice';
import {Progress} from 'components/Progress';
import type {MatchScan} from 'data/hooks/useMatchScan';
import {t} from 'i18n';

/** Progress while matches are read, and then a notice if any could not be. */
export function ScanStatus({scan}: {scan: MatchScan<object>}): ReactNode {
  const {digests, done, total, unreadable} = scan;
  if (!digests) {
    return <Progress label={t('tactics.reading')} done={done} total={total} />;
  }
  return (
    unreadable > 0 && (
      <Notice message={t('tactics.unreadable', {count: unreadable})} />
    )
  );
}
