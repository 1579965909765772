import type {ReactNode} from 'react';

import {Stack} from 'components/Layout';
import {Text} from 'components/Text';

interface StatementProps {
  claim: string;
  /** The figures or the reason behind it. */
  grounds: string;
}

export function Statement({claim, grounds}: StatementProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{claim}</Text>
      <Text tone="muted">{grounds}</Text>
    </Stack>
  );
}
