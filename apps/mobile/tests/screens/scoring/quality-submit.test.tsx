import { screen } from '@testing-library/react-native';

import { score, withChecklist } from './forms';
import { press, renderApp } from '../../support/app';

test('the form says how to score, and a second tap on Submit cannot close it', async () => {
  const { backend, principal, template, path } = await withChecklist();
  await principal.api.updateQualityTemplate({ id: template.id, description: 'Score 0 if absent.' });
  await renderApp(principal, { path });
  await screen.findByText('Score 0 if absent.');
  await score('Exits', 9);
  await score('Floor', 3);
  await press('N/A, not applicable: Toys');

  backend.addFault({ on: 'submitQualityRecord', delayMs: 1500 });
  await press('Submit');
  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  expect(await screen.findByText('First visit')).toBeOnTheScreen();
});
