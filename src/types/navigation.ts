import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchFilters } from './search';
import type { DateRange, LocalDate, LocalMonth } from './time';

/** How the feeling of a new entry was chosen. */
export type EntryRoute =
  'wheel' | 'finder' | 'again' | 'insights' | OutsideRoute;

/** What can open the wheel from outside the app. A shortcut is a link. */
export type OutsideRoute = 'reminder' | 'link';

/**
 * Why the screen underneath wants a leaf: to change an entry's feeling, to add
 * one more, or to match another app's mood. With none, the leaf starts an entry.
 */
export type WheelPurpose = 'change' | 'add' | 'match';

/** A leaf, and the user's word if one led the finder to it. */
export interface ChosenFeeling {
  emotionId: string;
  word?: string;
}

export type HomeStackParams = {
  /** Home turns to `year`, or to the year of the `saved` entry, whose cell it fills. */
  Year:
    { year?: number; saved?: { entryId: string; date: LocalDate } } | undefined;
  /** The entries of this date in the years before it. */
  OnThisDay: { date: LocalDate };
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
  Reminders: undefined;
  Tags: undefined;
  Diagnostics: undefined;
  Support: undefined;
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
  /** `date` is the day to log for. `from` is set if it was opened from outside the app. */
  Wheel:
    | { date?: LocalDate; purpose?: WheelPurpose; from?: OutsideRoute }
    | undefined;
  /**
   * With `entryId`, the form opens that draft or else that entry. Without, it
   * starts a new entry of `emotionId`. The wheel answers in `changed` or `added`.
   */
  Entry: Partial<ChosenFeeling> & {
    entryId?: string;
    date?: LocalDate;
    via?: EntryRoute;
    changed?: ChosenFeeling;
    added?: ChosenFeeling;
  };
  YearPicture: { year: number };
  Summary: DateRange;
  /** The wheel answers in `matched`. */
  Import: { matched?: ChosenFeeling } | undefined;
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
