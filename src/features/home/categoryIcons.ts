import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Rocket from 'lucide-react-native/icons/rocket';
import Zap from 'lucide-react-native/icons/zap';

import type { Category } from '../../domain/time-control/category';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  bullet: Rocket,
  blitz: Zap,
  rapid: Rabbit,
  classical: Hourglass,
};
