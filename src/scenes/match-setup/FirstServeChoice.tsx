import type {ReactNode} from 'react';

import {SideChoice} from 'components/SideChoice';
import {t} from 'i18n';
import type {Side} from 'volleyball/scoring';

interface FirstServeChoiceProps {
  value: Side | undefined;
  onChange(side: Side): void;
}

export function FirstServeChoice(props: FirstServeChoiceProps): ReactNode {
  return <SideChoice ofServe label={t('setup.firstServe')} {...props} />;
}
