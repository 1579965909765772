import type {ReactNode} from 'react';

import {Choice} from 'components/Choice';
import {t} from 'i18n';
import {SIDES, type Side} from 'volleyball/scoring';

interface SideChoiceProps {
  label: string;
  /** "We serve" and "They serve", in place of "Us" and "Them". */
  ofServe?: boolean;
  value: Side | undefined;
  error?: string;
  onChange(side: Side): void;
}

export function SideChoice({ofServe, ...props}: SideChoiceProps): ReactNode {
  const options = SIDES.map(value => ({
    value,
    label: t(ofServe ? `setup.serves.${value}` : `common.side.${value}`),
  }));
  return <Choice options={options} {...props} />;
}
