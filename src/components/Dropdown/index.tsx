import isEqual from 'lodash/isEqual';
import {useState, type ComponentProps, type ReactNode} from 'react';

import {Chip} from 'components/Chip';
import {Choice, Options, type Option} from 'components/Choice';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';

interface DropdownProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Further options, under a label of their own. */
  more?: {label: string; options: readonly Option<Value>[]};
  value: Value;
  onChange(value: Value): void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A chip that shows one choice, and opens a sheet with the others. */
export function Dropdown<Value>({
  title,
  options,
  more,
  value,
  onChange,
  children,
}: DropdownProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options
    .concat(more?.options ?? [])
    .find(option => isEqual(option.value, value));
  const label = chosen?.label ?? title;

  // Values may be objects, so the chips go by their place in the list.
  const listing = (
    listed: readonly Option<Value>[],
  ): Omit<ComponentProps<typeof Options<number>>, 'label'> => ({
    options: listed.map((option, at) => ({...option, value: at})),
    value: chosen && listed.indexOf(chosen),
    onChange(at) {
      setIsOpen(false);
      onChange(listed[at].value);
    },
  });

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
          {options.length > 0 && (
            <Options label={title} {...listing(options)} />
          )}
          {more && <Choice label={more.label} {...listing(more.options)} />}
          {children}
        </Sheet>
      )}
    </>
  );
}
