import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from 'components/Chip';
import {Options, type Option} from 'components/Choice';
import {Sheet} from 'components/Sheet';

const styles = StyleSheet.create({chip: {flexShrink: 1}});

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the chosen option, and opens a sheet with the others. */
export function FilterChip<Value>({
  onChange,
  ...choice
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const {label, options, value} = choice;
  return (
    <>
      <Chip
        label={options.find(option => option.value === value)?.label ?? label}
        accessibilityHint={label}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Options
            {...choice}
            onChange={chosen => {
              setIsOpen(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
