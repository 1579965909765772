import type {ReactNode} from 'react';

import {FittedText} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Side} from 'volleyball/scoring';

import {useStyles} from './styles';

interface KeyProps {
  label: string;
  note?: string;
  /** The side that this key gives a point to. */
  side?: Side | null;
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Key({
  label,
  note,
  side,
  selected = false,
  ...props
}: KeyProps): ReactNode {
  const styles = useStyles();
  const noteTone = side ? (`${side}Text` as const) : 'muted';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={note}
      accessibilityState={{selected}}
      style={[styles.key, side && styles[side], selected && styles.selected]}
      {...props}>
      <FittedText
        variant="label"
        tone={selected ? 'ink' : 'text'}
        style={styles.keyLabel}>
        {label}
      </FittedText>
      {note !== undefined && (
        <FittedText
          variant={side ? 'tiny' : 'caption'}
          tone={selected ? 'ink' : noteTone}>
          {note}
        </FittedText>
      )}
    </Touchable>
  );
}
