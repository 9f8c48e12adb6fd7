import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  'Ana Kovač',
  'Đuro Šimić',
  'Jörg Weiß',
  'Lena Vogt',
  'Ivo Perić',
  'Nora Lund',
  'Jan Weber',
  'Mia Jurić',
  'Marko Babić',
].map((label, value) => ({ label, value }));

function renderSheet({ options = OPTIONS, isMultiple = false } = {}) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  renderWithProviders(
    <OptionSheet
      isVisible
      title="Rider"
      options={options}
      selectedValues={[0]}
      isMultiple={isMultiple}
      {...handlers}
    />,
  );
  return handlers;
}

// The list's batching timer would otherwise update it outside act.
beforeEach(() => jest.useFakeTimers());

test('a short list has no search field', async () => {
  renderSheet({ options: OPTIONS.slice(0, 8) });

  await screen.findByText('Ana Kovač');

  expect(screen.queryByLabelText('Search')).toBeNull();
});

test.each([
  ['duro simic', 'Đuro Šimić'],
  ['WEISS jorg', 'Jörg Weiß'],
  [' kovač ', 'Ana Kovač'],
])('the query "%s" leaves only %s', async (query, expectedLabel) => {
  renderSheet();

  fireEvent.changeText(await screen.findByLabelText('Search'), query);

  expect(screen.getByRole('radio')).toHaveAccessibleName(expectedLabel);
});

test('a query without matches shows the empty state', async () => {
  renderSheet();

  fireEvent.changeText(await screen.findByLabelText('Search'), 'xyz');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('only the selected option is checked', async () => {
  renderSheet();

  expect(
    await screen.findByRole('radio', { checked: true }),
  ).toHaveAccessibleName('Ana Kovač');
});

test('a single choice closes the sheet', async () => {
  const { onSelect, onClose } = renderSheet();

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Lena Vogt' }),
  );

  expect(onSelect).toHaveBeenCalledWith(3);
  expect(onClose).toHaveBeenCalled();
});

test('a multiple choice keeps the sheet open', async () => {
  const { onSelect, onClose } = renderSheet({ isMultiple: true });

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Lena Vogt' }),
  );

  expect(onSelect).toHaveBeenCalledWith(3);
  expect(onClose).not.toHaveBeenCalled();
});
