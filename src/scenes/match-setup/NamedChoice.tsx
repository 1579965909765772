import sumBy from 'lodash/sumBy';
import type {ComponentProps, ReactNode} from 'react';

import {Choice} from 'components/Choice';
import {Dropdown} from 'components/Dropdown';
import {Labelled} from 'components/Labelled';
import {Row} from 'components/Layout';

/** Two rows of chips on a phone, in characters. A chip's padding is worth four. */
const ROOM = 64;

/** A choice among teams or lineups: chips while they are few, and a sheet once they would fill the screen. */
export function NamedChoice<Value>({
  title,
  ...choice
}: Omit<
  ComponentProps<typeof Dropdown<Value>>,
  'more' | 'children'
>): ReactNode {
  return sumBy(choice.options, ({label}) => label.length + 4) <= ROOM ? (
    <Choice label={title} {...choice} />
  ) : (
    <Labelled label={title}>
      <Row>
        <Dropdown title={title} {...choice} />
      </Row>
    </Labelled>
  );
}
