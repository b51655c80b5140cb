import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useCells } from '@/hooks/useCells';
import { useSettingValue } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { darkPalette, lightPalette } from '@/theme/palettes';
import type { ScreenProps } from '@/types/navigation';
import { layOutPicture, type PictureShape } from '@/utils/grid/yearPicture';
import { yearRange } from '@/utils/time/calendar';
import { Preview } from './components/Preview';

const SHAPES = [
  { value: 'portrait', label: 'Portrait' },
  { value: 'story', label: 'Story' },
] as const;

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PALETTES = {
  // As on Home, the cells lie on a card, where an empty day's grey shows.
  light: { ...lightPalette, background: lightPalette.card },
  dark: darkPalette,
};

/** A year's grid as a picture to share or to keep. */
export function YearPictureScreen({
  navigation,
  route,
}: ScreenProps<'YearPicture'>): ReactNode {
  const { year } = route.params;
  const { pictures } = useServices();
  const today = useToday();
  const isSplit = useSettingValue('splitCells');
  const { query, byDate: cells } = useCells(yearRange(year));
  const [shape, setShape] = useState<PictureShape>('portrait');
  const [theme, setTheme] = useState<keyof typeof PALETTES>(
    useTheme().dark ? 'dark' : 'light',
  );

  const picture = useMemo(() => {
    const view = { isSplit, isolated: null };
    return layOutPicture({ year, today, cells, view }, shape);
  }, [cells, isSplit, shape, today, year]);
  const preview = useRef<object>(null);
  const sharing = useAction((view: object) =>
    pictures.share(view, `huefelt-${year}.png`),
  );

  return (
    <Screen>
      <Header
        title="Share your year"
        subtitle="No notes, tags or words"
        onBack={navigation.goBack}
      />
      <ScreenBody>
        {query.isError && <LoadFailed query={query} />}
        {query.isSuccess && (
          <>
            <Segments
              label="Shape"
              options={SHAPES}
              value={shape}
              onChange={setShape}
            />
            <Preview ref={preview} picture={picture} colors={PALETTES[theme]} />
            <Segments
              label="Background"
              options={THEMES}
              value={theme}
              onChange={setTheme}
            />
            <Button
              label="Share picture"
              busy={sharing.isPending}
              onPress={() => preview.current && sharing.mutate(preview.current)}
            />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
