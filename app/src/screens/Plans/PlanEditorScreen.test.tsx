import 'react-native-gesture-handler/jestSetup';
import { randomUUID } from 'node:crypto';
import type { Plan } from '@inhopp/contract/plans';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { ConfirmHost } from '@/components/features/frame/ConfirmHost';
import { timing } from '@/config/timing';
import { kept } from '@/services/userStorage';
import { draftOf } from '@/store/plans/draft';
import { keepDraft } from '@/store/plans/keptDrafts';
import { fakeServer, refuse, settle } from '../../../test/fakeServer';
import { renderOnPhone } from '../../../test/phone';
import { aPlan, servePlans } from '../../../test/plans';
import { hugo } from '../../../test/records';
import { pasteScript, withoutRules } from './BlockEditor/NotesField/NotesInput/asTyped';
import { BankScreen } from './BankScreen';
import { PlanEditorScreen } from './PlanEditorScreen';

const mockToPage = jest.fn();

// tentap's own bridge runs. The test plays the page in its web view.
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: any) {
      useImperativeHandle(
        ref,
        () => ({
          postMessage: (json: string) => mockToPage(JSON.parse(json).payload),
          injectJavaScript() {},
        }),
        [],
      );
      return createElement('WebView', props);
    },
  };
});

const { Navigator, Screen } = createNativeStackNavigator();
const server = fakeServer();
let plan: Plan;

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const sent = () => server.calls('PUT /plans/:id');

async function fromPage(type: string, payload?: object) {
  fireEvent(screen.getByLabelText('Notes'), 'message', {
    nativeEvent: { data: JSON.stringify({ type, payload }) },
  });
  await settle();
}

async function writeNotes(content: string) {
  await fromPage('content-update');
  const [{ payload }] = mockToPage.mock.calls.findLast(([{ type }]) => type === 'get-html');
  await fromPage('send-html-back', { ...payload, content });
}

async function openEditor(card: string | RegExp = /Hill intervals/) {
  await renderOnPhone(
    <NavigationContainer>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Bank" component={BankScreen} initialParams={{ view: 'mine' }} />
        <Screen name="PlanEditor" component={PlanEditorScreen} />
      </Navigator>
      <ConfirmHost />
    </NavigationContainer>,
  );
  await press(card);
}

const editElsewhere = (fields?: Partial<Plan>) =>
  server.emit({
    type: 'plan_changed',
    plan: { ...plan, title: 'From the tablet', updatedAt: '2027-01-11T08:00:00.000Z', ...fields },
  });

beforeEach(async () => {
  plan = aPlan();
  servePlans(server, plan);
  await server.signIn();
});

test('notes are written in one web view at a time, which knows only the allowed formats', async () => {
  await openEditor();
  await press('Notes and options for block 1');
  const setup = screen.getByLabelText('Notes').props.injectedJavaScriptBeforeContentLoaded;
  expect(setup).toContain('<p>Easy spin</p>');
  expect(setup).not.toMatch(/image|heading|underline/);
  const [, injected] = /whiteListBridgeExtensions = (.*?\])/.exec(setup)!;
  const [pageStart] = screen.getByLabelText('Notes').props.source.html.split('</script>');
  expect(pageStart).toContain(injected.replaceAll("'", '"'));
  const bridges = JSON.parse(/ConfigMap = '(.*?)';/.exec(setup)![1]);
  for (const format of ['bold', 'italic', 'bulletList', 'orderedList', 'link'])
    expect(bridges[format].extendConfig).toEqual(withoutRules);
  expect(pageStart).toContain(pasteScript);
  await writeNotes('<p></p>');

  await press('Notes and options for block 2');
  await press('Bold', 'checkbox');
  expect(mockToPage).toHaveBeenCalledWith({ type: 'toggle-bold' });
  await fromPage('stateUpdate', { isBoldActive: true, canSetLink: true });
  expect(screen.getByRole('checkbox', { name: 'Bold' })).toBeChecked();
  await press('Link');
  type('Web address', 'example.com');
  await press('Save link');
  expect(mockToPage).toHaveBeenCalledWith({ type: 'set-link', payload: 'https://example.com' });
  await writeNotes('<p><strong>Stand</strong></p>');
  await press('Save plan');

  expect(sent()[0].body.blocks).toMatchObject([
    { notesHtml: '' },
    { notesHtml: '<p><strong>Stand</strong></p>' },
  ]);
});

test('a drag reorders the blocks, and the total follows the minutes', async () => {
  await openEditor();
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 0, to: 1 });
  type('Minutes of block 1', '20');
  expect(screen.getByLabelText('Total: 30 min')).toBeTruthy();
  await press('Save plan');

  expect(sent()[0].body.blocks).toMatchObject([
    { title: 'Climbs', minutes: 20 },
    { title: 'Warm-up' },
  ]);
});

test.each(['2.5', '3,5', '3:20', '1e1'])(
  '%s minutes stay as typed, and are refused',
  async (typed) => {
    await openEditor();
    type('Minutes of block 1', typed);
    expect(screen.getByText('Minutes: Use whole minutes, such as 3')).toBeTruthy();
    await press('Save plan');

    expect(screen.getByLabelText('Minutes of block 1')).toHaveDisplayValue(typed);
    expect(sent()).toEqual([]);
  },
);

test.each([
  ['of this release', randomUUID()],
  ['of the first release', 'new'],
])('a left-over draft %s waits in the list while another plan is written', async (_, id) => {
  const draft = { ...draftOf(plan), title: 'Left over' };
  await act(() => keepDraft({ id, draft }));
  await openEditor('New plan');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  type('Title', 'Fresh');
  type('Title of block 1', 'Warm-up');
  await press('Save plan');

  await press(/Left over/);
  await press('Save plan');
  expect(sent()).toMatchObject([
    { body: { title: 'Fresh' } },
    { body: { title: 'Left over' }, params: { id: expect.stringMatching(/^[\da-f-]{36}$/) } },
  ]);
  expect(kept.keys('')).toEqual([]);
});

test('deleting names the substitute who would lose the plan', async () => {
  server.on('GET /plans/:id/substitutes', () => [{ coachId: hugo.id, sessions: 2 }]);
  await openEditor();
  await press('Delete plan');
  expect(screen.getByText(new RegExp(`^${hugo.name} leads 2 upcoming sessions`))).toBeTruthy();
  await press('Cancel');
});

test('a plan that is changed back, saved or closed, queues nothing', async () => {
  await openEditor();
  type('Title', 'Other');
  await settle(timing.draftWrite);
  type('Title', plan.title);
  await press('Save plan');
  await press(/Hill intervals/);
  await press('Back');

  expect([sent(), kept.keys('')]).toEqual([[], []]);
});

test("a new plan's draft is on the device while typing, and is gone once saved", async () => {
  await openEditor('New plan');
  type('Title', 'Half a thought');
  await settle(timing.draftWrite);
  expect(kept.keys('')).toHaveLength(1);

  await server.restartApp();
  await openEditor(/Unsaved draft/);
  type('Title of block 1', 'Warm-up');
  await press('Save plan');

  expect(sent()).toMatchObject([{ body: { title: 'Half a thought' } }]);
  expect(kept.keys('')).toEqual([]);
});

test("an untouched editor takes in another device's edit, and builds on it", async () => {
  await openEditor();
  await editElsewhere();
  type('Format', 'Seated');
  await press('Save plan');

  expect(sent()[0].body).toMatchObject({
    title: 'From the tablet',
    baseUpdatedAt: '2027-01-11T08:00:00.000Z',
  });
});

test("open notes stay open through another device's edits, and show its text", async () => {
  const [warmUp, climbs] = plan.blocks;
  const openBlocks = () =>
    screen
      .queryAllByRole('button', { expanded: true })
      .map(({ props }) => props.accessibilityLabel);
  const notes = () => screen.getByLabelText('Notes').props.injectedJavaScriptBeforeContentLoaded;
  await openEditor();
  await press('Notes and options for block 1');

  await editElsewhere({ blocks: [climbs, warmUp] });
  expect(openBlocks()).toEqual(['Notes and options for block 2']);

  const rewritten = { ...warmUp, title: 'Roll out', notesHtml: '<p>No hands</p>' };
  await editElsewhere({ blocks: [climbs, rewritten], updatedAt: '2027-01-11T09:00:00.000Z' });
  expect(notes()).toContain('<p>No hands</p>');

  const blocks = [{ ...climbs, title: 'Sprints' }, climbs];
  await editElsewhere({ blocks, updatedAt: '2027-01-11T10:00:00.000Z' });
  expect(openBlocks()).toEqual([]);
});

test('typed text stays, and keeps its base, so that the server sees the conflict', async () => {
  await openEditor();
  type('Format', 'Seated');
  await editElsewhere();
  await press('Save plan');

  expect(sent()[0].body).toMatchObject({
    title: plan.title,
    format: 'Seated',
    baseUpdatedAt: plan.updatedAt,
  });
});

test.each(['open', 'left'])('a draft that is %s takes a concept changed elsewhere', async (how) => {
  const yoga = { id: randomUUID() };
  await openEditor();
  type('Format', 'Seated');
  await settle(timing.draftWrite);
  if (how === 'open') await editElsewhere({ conceptId: yoga.id });
  else {
    servePlans(server, { ...plan, conceptId: yoga.id, updatedAt: '2027-01-11T08:00:00.000Z' });
    await server.restartApp();
    await openEditor(/Unsaved draft/);
  }
  await press('Save plan');

  const concepts = { conceptId: yoga.id, baseConceptId: yoga.id };
  expect(sent()).toMatchObject([{ body: { format: 'Seated', ...concepts } }]);
});

test('a plan that is deleted elsewhere while open is saved as a new one', async () => {
  await openEditor();
  await server.emit({ type: 'plan_deleted', id: plan.id });
  await press('Save as new plan');

  expect(sent()[0].params.id).not.toBe(plan.id);
  expect(sent()[0].body).not.toHaveProperty('baseUpdatedAt');
});

test('a refused save stays in the editor, until its changes are discarded', async () => {
  server.on('PUT /plans/:id', () => refuse('invalid_input'));
  await openEditor();
  type('Title', 'Refused');
  await press('Save plan');
  expect(screen.getByText('Could not be synced')).toBeTruthy();

  await press('Discard changes');
  await press('Discard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(plan.title);
  expect(kept.keys('')).toEqual([]);
});

test('deleting asks first, and takes the draft along', async () => {
  await openEditor();
  type('Title', 'Never mind');
  await press('Delete plan');
  await press('Cancel');
  expect(server.calls('DELETE /plans/:id')).toEqual([]);

  await press('Delete plan');
  await press('Delete');

  expect(screen.getByText('No plans yet')).toBeTruthy();
});
