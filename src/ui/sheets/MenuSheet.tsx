import type { LucideIcon } from 'lucide-react-native';

import { DividedList } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  message?: string;
  items: readonly MenuItem[];
  /** Also called before the `onSelect` of the pressed item. */
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            color={item.isDestructive ? 'error' : undefined}
            accessory={null}
            onPress={() => {
              sheetProps.onClose();
              item.onSelect();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
