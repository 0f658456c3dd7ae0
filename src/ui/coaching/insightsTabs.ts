import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Swords from 'lucide-react-native/icons/swords';

export const INSIGHTS_TABS = ['timeCoach', 'headToHead', 'openings', 'calendar'] as const;
export type InsightsTab = (typeof INSIGHTS_TABS)[number];

export const TAB_ICONS = {
  timeCoach: Hourglass,
  headToHead: Swords,
  openings: BookOpen,
  calendar: CalendarDays,
};
