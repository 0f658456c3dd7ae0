import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/primitives/Chip';

interface FilterChipProps {
  label: string;
  /** Null while the filter is unset. */
  valueLabel: string | null;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({ label, valueLabel, onOpen, onClear }: FilterChipProps) {
  const { t } = useTranslation();
  if (valueLabel === null) {
    return <Chip label={label} trailingIcon={ChevronDown} onPress={onOpen} />;
  }
  return (
    <Chip
      label={valueLabel}
      accessibilityLabel={t('diary.removeFilter', { filter: valueLabel })}
      isSelected
      trailingIcon={X}
      onPress={onClear}
    />
  );
}
