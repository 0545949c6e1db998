import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { applyLanguage } from '../../i18n/language';
import { t } from '../../i18n/translate';
import { setOnline } from '../../services/api/connection';
import { saveUser } from '../../store/accountActions';
import { currentTraining } from '../../store/training';
import { newId } from '../../utils/newId';
import { USER } from '../support/account';
import { openStageWith, pass, tap } from '../support/playing';
import { resetPhone } from '../support/studioStandIn';

const measures = () =>
  currentTraining()!.logs.map(({ measure }) => measure?.value ?? null);

async function typeWeight(text: string) {
  await tap(t('player.value.open'));
  fireEvent.changeText(screen.getByLabelText(t('player.value.units.kg')), text);
  await tap(t('common.save'));
  await pass(400);
}

async function finishSet() {
  await pass(400);
  await tap(t('common.done'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetPhone();
});

test('a value corrected during the rest is one log, paid once, and the timer runs on', async () => {
  await openStageWith({ restSec: 60 });
  await tap('Start');
  await typeWeight('40');
  await finishSet();
  await pass(20_000);

  await tap('Log or correct values');
  fireEvent.changeText(screen.getByLabelText('Weight'), '42.5');
  await pass(5000);
  await tap('Save');

  expect(measures()).toEqual([42.5]);
  expect(currentTraining()!.standing.xp).toBe(10);
  expect(screen.getByRole('timer')).toHaveTextContent(/^Rest35/);
});

test('the last value is offered, recorded only if confirmed, and a new best is cheered', async () => {
  const squat = { movementId: newId(), name: 'Squat' };
  await openStageWith(squat, squat, squat);
  act(() => setOnline(false));
  await tap('Start');
  await typeWeight('40');
  await finishSet();

  expect(screen.getByText('Best 40 kg')).toBeOnTheScreen();
  await tap('Increase');
  await finishSet();

  await tap('Increase');
  await tap('Log 42.5 kg');
  expect(screen.getByText('New best!')).toBeOnTheScreen();
  await finishSet();
  expect(measures()).toEqual([40, null, 42.5]);

  await tap('Log or correct values');
  await tap('Previous exercise');
  fireEvent.changeText(screen.getByLabelText('Weight'), '35');
  await tap('Save');
  expect(measures()).toEqual([40, 35, 42.5]);

  await pass(600);
  await tap('Continue');
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});

test.each([
  ['en', 'de-DE', '65.5 kg'],
  ['de', 'en-US', '65,5 kg'],
] as const)(
  'weights are read with a comma or a point: app in %s, phone in %s',
  async (locale, languageTag, shown) => {
    await openStageWith();
    await tap('Start');
    jest
      .mocked(getLocales)
      .mockReturnValue([
        { languageCode: languageTag.slice(0, 2), languageTag },
      ] as never);
    await act(async () => {
      await saveUser({ ...USER, locale });
      await applyLanguage();
    });

    for (const typed of ['65,5', '65.5', ' 65,5 ']) {
      await typeWeight('1');
      await typeWeight(typed);
      expect(screen.getByText(shown)).toBeOnTheScreen();
    }
    await finishSet();

    await typeWeight('6,5,5');
    expect(
      screen.getByText(t('player.value.problems.notANumber'))
    ).toBeOnTheScreen();
    await typeWeight('');
    await finishSet();
    expect(measures()).toEqual([65.5, null]);
  }
);
