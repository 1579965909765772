import type {ReactNode} from 'react';

import {Choice} from 'components/Choice';
import {t} from 'i18n';
import {SIDES, type Side} from 'volleyball/scoring';

interface FirstServeChoiceProps {
  value: Side | undefined;
  onChange(side: Side): void;
}

export function FirstServeChoice(props: FirstServeChoiceProps): ReactNode {
  return (
    <Choice
      label={t('setup.firstServe')}
      options={SIDES.map(value => ({value, label: t(`setup.serves.${value}`)}))}
      {...props}
    />
  );
}
