import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../primitives/Chip';
import { OptionSheet } from '../sheets/OptionSheet';

interface PickerChipProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A chip that shows the selected option and opens a sheet with the others. */
export function PickerChip<Value extends string | null>(props: PickerChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.selectedValue)?.label ?? '';
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('insights.labeledValue', { field: props.title, value: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
