import {memo, type ReactNode} from 'react';

import {FittedText} from 'components/Text';
import type {Side} from 'volleyball/scoring';

import {Pad} from './Pad';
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

// Apart from the key, so that dimming a key does not render its words again.
const Legend = memo(function KeyLegend({
  label,
  note,
  side,
  selected,
}: Omit<KeyProps, 'disabled' | 'onPress'>): ReactNode {
  const styles = useStyles();
  const noteTone = side ? (`${side}Text` as const) : 'muted';
  return (
    <>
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
    </>
  );
});

export function Key({disabled, onPress, ...legend}: KeyProps): ReactNode {
  const styles = useStyles();
  const {label, note, side, selected} = legend;
  return (
    <Pad
      aria-label={label}
      accessibilityHint={note}
      selected={selected}
      disabled={disabled}
      style={[styles.key, side && styles[side], selected && styles.selected]}
      onPress={onPress}>
      <Legend {...legend} />
    </Pad>
  );
}
