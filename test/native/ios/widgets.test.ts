import { runInNewContext } from 'node:vm';

import { pick } from 'es-toolkit';

import { COLORS } from '@/constants/theme';
import { EXPECTED_WIDGETS, WIDGET_CONTENTS } from '@/test/support/widget-contents';
import { nativeWidgets } from '@/widgets/native-widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

// expo-widgets builds its extension's script with these substitutions.
jest.mock('expo', () => jest.requireActual('expo-widgets/bundle/expo-module-stub'));
jest.mock('react', () => jest.requireActual('expo-widgets/bundle/react-stub'));
jest.mock('react-native', () => ({}));
jest.mock('react-native-css-interop', () => ({}));
jest.mock('react-native-css-interop/jsx-runtime', () =>
  jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'),
);

const { createWidget } = jest.requireMock('expo-widgets');
const [, layoutSource] = createWidget.mock.calls[0];
const { updateTimeline } = createWidget.mock.results[0].value;

/** Evaluates the layout's source text with only the globals that the extension's script defines. */
function loadExtension() {
  const existingNames = new Set(Object.keys(globalThis));
  jest.requireActual('expo-widgets/bundle');
  const addedNames = Object.keys(globalThis).filter((name) => !existingNames.has(name));
  globalThis.__expoWidgetLayout = runInNewContext(
    `(${layoutSource})`,
    pick(globalThis, addedNames),
  );
  return globalThis.__expoWidgetRender;
}

const renderInExtension = loadExtension();

/** Like the extension, it drops a child that is not a view, such as a nested array. */
function listViews(view) {
  const children = [view.props.children].flat().filter((child) => child?.type);
  return [view, ...children.flatMap(listViews)];
}

async function publishTimeline(content) {
  await nativeWidgets.publishContent(content);
  return updateTimeline.mock.lastCall[0];
}

async function renderWidget(content, widgetFamily) {
  const [{ props }] = await publishTimeline(content);
  return listViews(renderInExtension(props, { widgetFamily }));
}

describe.each(['systemSmall', 'systemMedium'])('the %s widget', (family) => {
  it.each(EXPECTED_WIDGETS)('renders the $state state', async ({ state, texts, isGreen }) => {
    const views = await renderWidget(WIDGET_CONTENTS[state], family);

    expect(views.map((view) => view.props.text)).toEqual(expect.arrayContaining(texts));
    expect(JSON.stringify(views[0]).includes(COLORS.success)).toBe(isGreen);
  });

  it('opens the link of the snapshot', async () => {
    const [root] = await renderWidget(WIDGET_CONTENTS.failing, family);

    expect(root.props.modifiers.find(({ $type }) => $type === 'widgetURL').url).toBe(
      'nightjar:///',
    );
  });
});

it('links each row of the medium widget to its job', async () => {
  const views = await renderWidget(WIDGET_CONTENTS.failing, 'systemMedium');

  expect(views.flatMap((view) => view.props.destination ?? [])).toEqual(
    WIDGET_CONTENTS.failing.snapshot.rows.map((row) => row.url),
  );
});

it('renders the placeholder, which has no props', () => {
  expect(renderInExtension({}, { widgetFamily: 'systemSmall' }).props.text).toBe('Nightjar');
});

it('schedules the out-of-date entry for the expiry', async () => {
  const timeline = await publishTimeline(WIDGET_CONTENTS.healthy);

  expect(timeline.map(({ props }) => props.snapshot.headline)).toEqual([
    'OK',
    'Out of date',
    'Out of date',
  ]);
  expect(timeline[1].date.getTime()).toBe(WIDGET_CONTENTS.healthy.expiry.at);
});

it.each(Object.keys(WIDGET_CONTENTS))('stores no null in the %s timeline', async (state) => {
  expect(JSON.stringify(await publishTimeline(WIDGET_CONTENTS[state]))).not.toContain('null');
});
