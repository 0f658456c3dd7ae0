import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { ListRow } from '../../ui/primitives/ListRow';
import { OptionSheet } from '../../ui/sheets/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: LucideIcon;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  /** Replaces the label of the selected option in the row. */
  valueLabel?: string;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens the list of options. */
export function ChoiceRow<Value extends string | null>({
  icon,
  valueLabel,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={valueLabel ?? selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
