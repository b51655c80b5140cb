import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useJournal } from '@/hooks/useJournal';
import { createServices } from '@/services/createServices';
import { QueryProvider } from '@/shell/QueryProvider';
import { createStandIns } from '../adapters';
import { checkIn } from '../support/launch';

test.each(['drafts', 'tags'])(
  'a screen that was hidden during an erase never shows the old %s again',
  async read => {
    jest.useFakeTimers();
    const services = createServices(createStandIns());
    await services.journal.save(checkIn('a', { newTagNames: ['work'] }));
    await services.journal.saveDraft(checkIn('b'));
    const { result, rerender } = renderHook(
      subscribed => useJournal(read, [], { subscribed }).data,
      {
        initialProps: true,
        wrapper: ({ children }) => (
          <ServicesContext value={services}>
            <QueryProvider>{children}</QueryProvider>
          </ServicesContext>
        ),
      },
    );
    await waitFor(() => expect(result.current).toHaveLength(1));

    rerender(false);
    await act(services.erase);
    rerender(true);
    expect(result.current).toBeUndefined();
    await waitFor(() => expect(result.current).toEqual([]));
  },
);
