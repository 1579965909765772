import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';

import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {makeStyles} from 'theme';

export const usePanelStyles = makeStyles(({colors, radius, space}) => ({
  panel: {
    padding: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
}));

interface HeadingProps {
  title: string;
  /** Sits at the far end of the title's line. */
  aside?: ReactNode;
}

export function Heading({title, aside}: HeadingProps): ReactNode {
  return (
    <Row>
      <Text variant="heading" role="heading" fill>
        {title}
      </Text>
      {aside}
    </Row>
  );
}

export function Panel({
  title,
  aside,
  style,
  children,
  ...props
}: ViewProps & Partial<HeadingProps>): ReactNode {
  const styles = usePanelStyles();
  return (
    <Stack style={[styles.panel, style]} {...props}>
      {title !== undefined && <Heading title={title} aside={aside} />}
      {children}
    </Stack>
  );
}
