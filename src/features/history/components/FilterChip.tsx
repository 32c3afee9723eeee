import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { Sheet } from '@/components/Sheet';
import { TintedIcon } from '@/components/TintedIcon';

interface FilterChipProps<Value> {
  title: string;
  unfilteredLabel: string;
  options: { value: Value; title: string; subtitle?: string; leading: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that names the selected option and opens a sheet of all of them. */
export function FilterChip<Value extends string>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  function selectValue(nextValue: Value | undefined) {
    setIsOpen(false);
    onChange(nextValue);
  }
  return (
    <>
      <Chip
        label={selectedOption?.title ?? unfilteredLabel}
        trailingIcon={ChevronDown}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListSection>
            <RadioItem
              leading={<TintedIcon size={32} icon={List} tone="neutral" />}
              title={unfilteredLabel}
              isSelected={selectedOption === undefined}
              onSelect={() => selectValue(undefined)}
            />
            {options.map(({ value: optionValue, ...itemProps }) => (
              <RadioItem
                key={optionValue}
                {...itemProps}
                isSelected={optionValue === value}
                onSelect={() => selectValue(optionValue)}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
