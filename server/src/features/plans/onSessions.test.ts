import { expect, test } from 'vitest';
import { inDays } from '../../../test/chain';
import { addPlan, block, editPlan } from '../../../test/plans';
import { ask, cardsIn, makeTeam, placeInTime, reread } from '../../../test/schedule';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const server = useServer();

test('coming sessions and their cards follow a plan, while a started one keeps it as it was', async () => {
  const { anna, bo, spinning, addSession } = await makeTeam(server);
  const plan = await addPlan(anna);
  const started = await addSession({ coachId: anna.id, date: inDays(3) });
  const coming = await addSession({ coachId: anna.id });
  for (const { id } of [started, coming])
    await anna.put(`/sessions/${id}/plan`, { planId: plan.id });
  await ask(anna, coming);
  await placeInTime(server, [started], -0.25);
  const storedTitles = () =>
    server.db.column(
      sql`select title from plan_contents where owner_id = ${anna.id} order by title`,
    );

  const between = await editPlan(anna, plan, { title: 'In between' });
  await editPlan(anna, between, { title: 'Flat out', blocks: [block('Sprint', 30)] });

  expect((await reread(bo, coming)).plan).toMatchObject({ title: 'Flat out', totalMinutes: 30 });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ plan: { title: 'Flat out' } }]);
  expect(await storedTitles()).toEqual(['Flat out', 'Hill intervals']);

  await anna.delete(`/plans/${plan.id}`);

  expect(await reread(bo, coming)).toMatchObject({ planId: null, plan: null });
  expect(await cardsIn(bo, spinning)).toMatchObject([{ plan: null }]);
  expect((await reread(bo, started)).plan).toMatchObject({
    title: plan.title,
    blocks: plan.blocks,
  });
  expect(await storedTitles()).toEqual(['Hill intervals']);
});
