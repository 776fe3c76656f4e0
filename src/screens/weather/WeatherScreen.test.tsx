import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { MONDAY, weatherWith } from '../../../test/weather';

test('the Weather tab answers both questions, and “I watered” enters the sum', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(MONDAY);
  const weather = weatherWith({ every: { et0In: 0.15 } });
  await renderApp({ path: '/forecast', replies: { '/weather': () => weather } });
  expect(await screen.findByTestId('spray-answer')).toHaveTextContent(/Best: /);
  fireEvent.press(screen.getByText('Water ½ inch this morning'));
  fireEvent.press(await screen.findByText('I watered'));
  expect(await screen.findByText('Recorded ½ inch.')).toBeOnTheScreen();
  expect(screen.getByTestId('water-sum')).toHaveTextContent(/Still needed0.5 in/);
  expect(screen.getByRole('img', { name: /^The soil is 85% full now/ })).toBeOnTheScreen();
});
