import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { MONDAY, weatherWith } from '../../../test/weather';

test('the Weather tab answers both questions, and “I watered” enters the sum', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(MONDAY);
  await renderApp({ path: '/forecast', replies: { '/weather': () => weatherWith() } });
  expect(await screen.findByTestId('spray-answer', {}, { timeout: 30_000 })).toHaveTextContent(
    /Best: /,
  );
  fireEvent.press(screen.getByTestId('water-answer'));
  fireEvent.press(await screen.findByText('I watered'));
  expect(await screen.findByText(/Recorded 0.5 in on the lawn/)).toBeOnTheScreen();
  expect(screen.getByTestId('water-sum')).toHaveTextContent(/Still needed0.5 in/);
});
