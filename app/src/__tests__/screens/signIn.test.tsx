import { fireEvent, screen } from '@testing-library/react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { readToken } from '../../services/token/token';
import { NO_ACCOUNT, useAccount } from '../../store/account';
import { TOKEN, USER } from '../support/account';
import { renderInApp } from '../support/render';
import { standInForSignIn } from '../support/signInStandIn';

async function askForCode(email: string) {
  useAccount.setState(NO_ACCOUNT);
  await renderInApp(<RootNavigator />);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('a mistyped address gets its error at the field', async () => {
  standInForSignIn();
  await askForCode('mia@example');
  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
});

test('an unreachable server leaves the person on Sign-in, able to retry', async () => {
  await askForCode('mia@example.com');
  const retry = await screen.findByRole('button', { name: 'Try again' });
  standInForSignIn();
  fireEvent.press(retry);
  expect(await screen.findByLabelText('6-digit code')).toBeVisible();
});

test('a wrong code is explained, and the right one leads on to the name', async () => {
  standInForSignIn({ ...USER, displayName: null });
  await askForCode('mia@example.com');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '111111');
  expect(await screen.findByText(/wrong or has expired/)).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');
  expect(await screen.findByLabelText('Display name')).toBeVisible();
  expect(await readToken()).toBe(TOKEN);
});
