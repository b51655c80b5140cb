import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchFilters } from './search';
import type { LocalDate, LocalMonth } from './time';

/** How the feeling of a new entry was chosen. */
export type EntryRoute = 'wheel' | 'finder' | 'again' | 'insights';

export type HomeStackParams = {
  /** `saved` is the entry whose year to show and whose cell to fill. */
  Year: { saved?: { entryId: string; date: LocalDate } } | undefined;
  Month: { month: LocalMonth };
  Day: { date: LocalDate };
};

export type SearchStackParams = {
  /** `filters` replaces whatever was being searched for. */
  Search: { filters?: Partial<SearchFilters> } | undefined;
  Day: HomeStackParams['Day'];
};

export type SettingsStackParams = {
  Settings: undefined;
  Tags: undefined;
  Diagnostics: undefined;
  About: undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  SearchTab: NavigatorScreenParams<SearchStackParams> | undefined;
  Insights: undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /**
   * `date` is the day to log for. With `changing`, the chosen leaf goes back to
   * the form underneath.
   */
  Wheel: { date?: LocalDate; changing?: boolean } | undefined;
  /**
   * With `entryId`, the form opens that draft or else that entry. Without, it
   * starts a new entry of `emotionId`. A later `emotionId` changes the feeling.
   */
  Entry: {
    entryId?: string;
    emotionId?: string;
    date?: LocalDate;
    via?: EntryRoute;
  };
};

/** Every route, since an action bubbles up to the navigator that knows it. */
export type AllParams = RootStackParams &
  TabParams &
  HomeStackParams &
  SearchStackParams &
  SettingsStackParams;

export type ScreenName = Exclude<keyof AllParams, 'Tabs' | `${string}Tab`>;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  AllParams,
  Name
>;
