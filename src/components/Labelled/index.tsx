import type {ReactNode} from 'react';

import {Stack} from 'components/Layout';
import {Text} from 'components/Text';

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Labelled({label, error, children}: LabelledProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="captionBold" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="captionBold" tone="warning" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}
