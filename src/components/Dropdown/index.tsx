import isEqual from 'lodash/isEqual';
import {useState, type ReactNode} from 'react';

import {Chip} from 'components/Chip';
import {Options, type Option} from 'components/Choice';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';

interface DropdownProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A chip that shows one choice, and opens a sheet with the others. */
export function Dropdown<Value>({
  title,
  options,
  value,
  onChange,
  children,
}: DropdownProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosenAt = options.findIndex(option => isEqual(option.value, value));
  const label = options[chosenAt]?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={t('tactics.named', {name: title, value: label})}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Options
            label={title}
            options={options.map((option, at) => ({...option, value: at}))}
            value={chosenAt}
            onChange={at => {
              setIsOpen(false);
              onChange(options[at].value);
            }}
          />
          {children}
        </Sheet>
      )}
    </>
  );
}
