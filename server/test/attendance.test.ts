import { describe, expect, it } from 'vitest';

import { studioWithClasses } from './support/classes';
import { DAY } from './support/clock';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;

const names = (people: { displayName: string }[]) =>
  people.map(({ displayName }) => displayName);

/** Two Mondays of Yoga are over: Zoë came to both, Mia to the first. */
async function afterTwoWeeks() {
  const gym = await studioWithClasses(server);
  const zoe = await gym.join('Zoë');
  const series = await gym.weekly({ capacity: 4 });
  const [first, second, third] = await gym.calendar();
  await gym.mark(first!, zoe);
  await gym.mark(first!, gym.member);
  await gym.mark(second!, zoe);
  await gym.mark(second!, gym.member, false);
  clock.advance(14 * DAY);
  await server.runDueWork();
  return { ...gym, zoe, series, third: third! };
}

describe('the roll call', () => {
  it('puts regulars first, and stays in order while it is ticked', async () => {
    const gym = await afterTwoWeeks();
    await gym.mark(gym.third, gym.admin);
    const { rows } = await gym.call(
      gym.trainer,
      'GET',
      `/sessions/${gym.third.id}/roll-call`
    );
    expect(rows).toMatchObject([
      { displayName: 'Zoë', regular: true, ticked: false },
      { displayName: 'Mia', regular: false, ticked: false },
      { displayName: 'Ada', regular: false, ticked: true },
    ]);
  });

  it('still knows the regulars after the class has moved', async () => {
    const gym = await afterTwoWeeks();
    const later = (await gym.calendar())[1]!;
    const startsAt = '2027-02-02T17:00:00Z';
    const { session } = await gym.call(
      gym.trainer,
      'PATCH',
      `/sessions/${later.id}`,
      { scope: 'following', startsAt }
    );
    expect(session.seriesId).not.toBe(gym.series.id);
    const { rows } = await gym.call(
      gym.trainer,
      'GET',
      `/sessions/${later.id}/roll-call`
    );
    expect(rows[0]).toMatchObject({ displayName: 'Zoë', regular: true });
  });

  it('finds names without case or accents, and takes % as text', async () => {
    const gym = await studioWithClasses(server);
    await gym.join('Özlem');
    const session = await gym.startNow();
    const find = async (search: string) =>
      names(
        (
          await gym.call(
            gym.trainer,
            'GET',
            `/sessions/${session.id}/roll-call?search=${encodeURIComponent(search)}`
          )
        ).rows
      );
    expect(await find(' özl ')).toEqual(['Özlem']);
    expect(await find('OZLEM')).toEqual(['Özlem']);
    expect(await find('%')).toEqual([]);
  });

  it('comes in pages that miss nobody', async () => {
    const gym = await studioWithClasses(server);
    for (let count = 0; count < 99; count += 1) await gym.join();
    const path = `/sessions/${(await gym.startNow()).id}/roll-call`;
    const first = await gym.call(gym.trainer, 'GET', path);
    const second = await gym.call(
      gym.trainer,
      'GET',
      `${path}?cursor=${first.nextCursor}`
    );
    expect(
      new Set([...first.rows, ...second.rows].map((row) => row.membershipId))
        .size
    ).toBe(101);
    expect(second.nextCursor).toBeNull();
  });
});

describe('attendance reports', () => {
  it('show history by session and by member, and how full a series runs', async () => {
    const gym = await afterTwoWeeks();
    const report = (path: string) =>
      gym.call(gym.trainer, 'GET', `/attendance/${path}`);

    expect(
      (await report(`sessions?seriesId=${gym.series.id}`)).sessions
    ).toMatchObject([{ taken: 1 }, { taken: 2 }]);
    expect((await report('members?search=zoe')).members).toMatchObject([
      { sessionsCredited: 2, lastActiveDay: '2027-01-18' },
    ]);
    expect(
      (await report(`members/${gym.member.membershipId}`)).visits
    ).toMatchObject([
      { mark: false, credited: false },
      { mark: true, credited: true },
    ]);
    expect((await report('series')).series).toMatchObject([
      { attendances: [2, 1], average: 1.5, fill: 3 / 8 },
    ]);
    await expect(
      gym.call(gym.member, 'GET', '/attendance/sessions')
    ).rejects.toMatchObject({ status: 403 });
  });

  it('list who has not trained for 14 days, but not newcomers or staff', async () => {
    const gym = await afterTwoWeeks();
    await gym.join('Never');
    const inactive = async () =>
      names(
        (await gym.call(gym.trainer, 'GET', '/attendance/inactive')).members
      );
    expect(await inactive()).toEqual(['Mia']);
    clock.advance(14 * DAY);
    expect(await inactive()).toEqual(['Zoë', 'Mia', 'Never']);
  });
});

describe('the CSV', () => {
  it('keeps names as text, in the form of a German or an English spreadsheet', async () => {
    const gym = await studioWithClasses(server, '2027-01-11T23:30:00Z');
    const session = await gym.startNow({ title: 'Bauch, Beine; "Po"' });
    await gym.act(await gym.join('=SUM(A1)'), 'join', session);
    await gym.mark(session, await gym.join('<b>Zoë</b>'));
    gym.minutesPass(45);
    await gym.act(gym.trainer, 'end', session);
    const exported = (locale: string) =>
      gym.call(
        gym.trainer,
        'GET',
        `/attendance/export?firstDate=2027-01-01&lastDate=2027-01-12&locale=${locale}`
      );

    const german = await exported('de');
    expect(german.fileName).toBe('anwesenheit_2027-01-01_2027-01-12.csv');
    expect(german.csv.split('\r\n').sort()).toEqual([
      '',
      `2027-01-12;00:30;"Bauch, Beine; ""Po""";Tom;'=SUM(A1);45;;ja`,
      `2027-01-12;00:30;"Bauch, Beine; ""Po""";Tom;<b>Zoë</b>;0;ja;ja`,
      '\uFEFFDatum;Uhrzeit;Kurs;Trainer;Mitglied;Minuten;Abgehakt;Angerechnet',
    ]);
    expect((await exported('en')).csv).toContain(",Tom,'=SUM(A1),45,,yes\r\n");
  });
});
