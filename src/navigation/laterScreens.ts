// The screens that the first paint does without.
export { AboutScreen } from '@/screens/AboutScreen';
export { DayScreen } from '@/screens/DayScreen';
export { DiagnosticsScreen } from '@/screens/DiagnosticsScreen';
export { EntryScreen } from '@/screens/EntryScreen';
export { ImportScreen } from '@/screens/ImportScreen';
export { ImportDialog } from '@/screens/ImportScreen/ImportDialog';
export { InsightsScreen } from '@/screens/InsightsScreen';
export { MonthScreen } from '@/screens/MonthScreen';
export { OnThisDayScreen } from '@/screens/OnThisDayScreen';
export { RemindersScreen } from '@/screens/RemindersScreen';
export { SearchScreen } from '@/screens/SearchScreen';
export { SettingsScreen } from '@/screens/SettingsScreen';
export { SupportScreen } from '@/screens/SupportScreen';
export { TagsScreen } from '@/screens/TagsScreen';
export { WheelScreen } from '@/screens/WheelScreen';
