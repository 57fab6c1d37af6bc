import { describe, expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { ask, gymSessions, take } from '../../../../test/schedule';
import { makeSeries } from '../../../../test/series';
import { useServer } from '../../../../test/server';

const server = useServer();
const morning = { startTime: '07:00', endTime: '08:00' };

/** Bo has stepped in for the second week. */
async function withSubstitute() {
  const team = await makeSeries(server);
  await take(team.bo, team.series[1], (await ask(team.anna, team.series[1])).id);
  return team;
}

describe('a week that differs', () => {
  test('keeps its own time, is named beforehand, and can be included', async () => {
    const { series, edit, editFollowing, check, weeks } = await makeSeries(server);
    await edit(2, morning);

    expect(await check(1, { endTime: '19:15', scope: 'following' })).toMatchObject({
      count: 2,
      exceptions: [{ id: series[2].id, differences: ['time'], ...morning }],
      regular: { startTime: '18:00', endTime: '19:15' },
    });
    await editFollowing(1, { endTime: '19:15' });
    expect(await weeks()).toEqual([
      '7 18:00–19:00 Anna',
      '14 18:00–19:15 Anna',
      '21 07:00–08:00 Anna',
      '28 18:00–19:15 Anna',
    ]);

    await editFollowing(1, { endTime: '19:30', includeExceptions: true });
    expect((await weeks())[2]).toBe('21 18:00–19:30 Anna');
  });

  test('follows the series in all else', async () => {
    const team = await makeSeries(server);
    const { edit, editFollowing, yoga } = team;
    await edit(1, { room: 'Roof' });
    await edit(2, morning);

    await editFollowing(0, { room: 'Hall', conceptId: yoga.id });

    expect(await gymSessions(team)).toMatchObject(
      ['Hall', 'Roof', 'Hall', 'Hall'].map((room) => ({ room, conceptId: yoga.id })),
    );
  });

  test('keeps its day when the series moves, and still knows which week it is', async () => {
    const { edit, editFollowing } = await makeSeries(server);
    const datesAfter = async (body: object) =>
      (await editFollowing(0, body)).map(({ date }) => date);
    await edit(1, { date: inDays(19) });

    expect(await datesAfter({ date: inDays(8) })).toEqual([8, 22, 29].map(inDays));
    expect(await datesAfter({ date: inDays(9), includeExceptions: true })).toEqual(
      [9, 16, 23, 30].map(inDays),
    );
  });

  test('keeps its substitute when the series changes coach, while a gap is filled', async () => {
    const team = await withSubstitute();
    const { edit, editFollowing, bo, cia } = team;
    await edit(2, { coachId: null });

    await editFollowing(0, { coachId: cia.id });

    expect((await gymSessions(team)).map(({ coachId }) => coachId)).toEqual([
      cia.id,
      bo.id,
      cia.id,
      cia.id,
    ]);
  });

  test('gives the following weeks its whole time and its day, when they are edited from it', async () => {
    const { edit, editFollowing, weeks } = await makeSeries(server);
    await edit(2, { ...morning, date: inDays(22) });

    await editFollowing(2, { endTime: '08:15', date: inDays(23) });

    expect((await weeks()).slice(1)).toEqual([
      '14 18:00–19:00 Anna',
      '23 07:00–08:15 Anna',
      '30 07:00–08:15 Anna',
    ]);
  });

  test('is regular again once it is put back', async () => {
    const { edit, editFollowing } = await makeSeries(server);
    await edit(1, { ...morning, date: inDays(15) });
    await edit(1, { startTime: '18:00', endTime: '19:00', date: inDays(14) });
    expect(await editFollowing(0, { date: inDays(8), endTime: '19:15' })).toHaveLength(4);
  });
});

test('weeks on either side of an earlier change to the series are all regular', async () => {
  const { editFollowing, check, weeks } = await makeSeries(server);
  await editFollowing(2, { startTime: '17:30' });
  await editFollowing(3, morning);

  expect((await check(0, { endTime: '19:15', scope: 'following' })).exceptions).toEqual([]);
  await editFollowing(0, { endTime: '19:15' });

  expect(await weeks()).toEqual([
    '7 18:00–19:15 Anna',
    '14 18:00–19:15 Anna',
    '21 17:30–19:15 Anna',
    '28 18:00–19:15 Anna',
  ]);
});

describe('extending', () => {
  test.each([
    ['one', true],
    ['one', false],
    ['following', true],
  ])(
    "from a substitute's week leaves it to them (scope %s, regular coach chosen: %s)",
    async (scope, chosen) => {
      const { edit, weeks, anna } = await withSubstitute();
      await edit(1, { ...morning, date: inDays(15) });

      await edit(1, { repeatUntil: inDays(36), scope, ...(chosen && { coachId: anna.id }) });

      expect((await weeks()).slice(1)).toEqual([
        '15 07:00–08:00 Bo',
        '21 18:00–19:00 Anna',
        '28 18:00–19:00 Anna',
        '35 18:00–19:00 Anna',
      ]);
    },
  );

  test('goes on from the latest regular values, wherever the last week has been moved', async () => {
    const { edit, editFollowing, check, weeks, bo } = await makeSeries(server);
    await editFollowing(2, { ...morning, coachId: bo.id });
    await edit(3, { date: inDays(33), coachId: null });

    expect(await check(0, { repeatUntil: inDays(42) })).toMatchObject({
      count: 2,
      regular: { ...morning, date: inDays(35), coachId: bo.id },
    });
    await edit(0, { repeatUntil: inDays(42) });

    expect((await weeks()).slice(4)).toEqual(['35 07:00–08:00 Bo', '42 07:00–08:00 Bo']);
  });

  test('has the chosen coach as regular, though the first week clashed', async () => {
    const { admin, anna, addSessions } = await makeSeries(server, { repeatUntil: null });
    const [first] = await addSessions({
      coachId: anna.id,
      repeatUntil: inDays(14),
      leaveClashesUnstaffed: true,
    });
    expect(
      await admin.patch(`/sessions/${first.id}`, { repeatUntil: inDays(21), coachId: anna.id }),
    ).toMatchObject([{ date: inDays(21), coachId: anna.id }]);
  });

  test('leaves the new weeks unstaffed if the regular coach has left', async () => {
    const { edit, admin, anna } = await makeSeries(server);
    await admin.patch(`/admin/coaches/${anna.id}`, { active: false });
    expect(await edit(0, { repeatUntil: inDays(35) })).toMatchObject([{ status: 'unstaffed' }]);
  });
});
