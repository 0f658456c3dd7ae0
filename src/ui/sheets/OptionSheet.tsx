import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSearchWords, matchesSearch } from '../../domain/diary/searchText';
import { AppText } from '../primitives/AppText';
import { DividedList } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { TextField } from '../primitives/TextField';
import { Sheet } from './Sheet';

/** An imported archive can have thousands of players. Longer lists are reached by search. */
const MAX_VISIBLE_OPTION_COUNT = 40;

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A single choice among `options`. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchWords = getSearchWords(searchText);
  const matches = options.filter(({ label }) => matchesSearch(label, searchWords));
  return (
    <Sheet {...sheetProps}>
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <TextField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      )}
      <DividedList>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ value, label, description }) => (
          <ListRow
            key={JSON.stringify(value)}
            role="radio"
            aria-checked={value === selectedValue}
            title={label}
            subtitle={description}
            accessory={value === selectedValue ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </DividedList>
      {matches.length === 0 && <AppText color="textMuted">{t('common.noMatches')}</AppText>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText variant="caption" color="textMuted">
          {t('common.searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
}
