import { AppRegistry } from 'react-native';

import { COLORS } from '@/constants/theme';
import { EXPECTED_WIDGETS, WIDGET_CONTENTS } from '@/test/support/widget-contents';

const WIDTHS = { FleetSmall: 150, FleetMedium: 320 };

const nativeModule = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: WIDTHS[widgetName] }],
  drawWidgetById: jest.fn(),
};

// The library reads its native module on import.
jest.requireActual('react-native').NativeModules.AndroidWidget = nativeModule;
const { nativeWidgets } = jest.requireActual('@/widgets/native-widgets');

function listViews(view) {
  return [view, ...view.children.flatMap(listViews)];
}

function listDrawnViews(widgetName) {
  const [{ light }] = nativeModule.drawWidgetById.mock.calls.findLast(
    ([, name]) => name === widgetName,
  );
  return listViews(light);
}

beforeEach(() => nativeModule.drawWidgetById.mockClear());
afterEach(() => jest.restoreAllMocks());

describe.each(Object.keys(WIDTHS))('the %s widget', (widgetName) => {
  it.each(EXPECTED_WIDGETS)('renders the $state state', async ({ state, texts, isGreen }) => {
    await nativeWidgets.publishContent(WIDGET_CONTENTS[state]);

    const views = listDrawnViews(widgetName);
    expect(views.map((view) => view.props.text)).toEqual(expect.arrayContaining(texts));
    expect(JSON.stringify(views[0]).toUpperCase().includes(COLORS.success.slice(1))).toBe(isGreen);
  });

  it('opens the link of the snapshot and has a spoken summary', async () => {
    await nativeWidgets.publishContent(WIDGET_CONTENTS.failing);

    expect(listDrawnViews(widgetName)[0].props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'nightjar:///' },
      accessibilityLabel: expect.stringContaining('Production: Degraded. 2 failed'),
    });
  });
});

it('links each row of the medium widget to its job', async () => {
  await nativeWidgets.publishContent(WIDGET_CONTENTS.failing);

  const [, ...views] = listDrawnViews('FleetMedium');
  expect(views.flatMap((view) => view.props.clickActionData?.uri ?? [])).toEqual(
    WIDGET_CONTENTS.failing.snapshot.rows.map((row) => row.url),
  );
});

it('draws expired content as out of date in the periodic headless update', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  nativeWidgets.registerContentLoader(async () => WIDGET_CONTENTS.healthy);
  const runTask = registerTask.mock.lastCall[1]();
  jest.spyOn(Date, 'now').mockReturnValue(WIDGET_CONTENTS.healthy.expiry.at);

  await runTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'FleetSmall',
    widgetId: 1,
    width: 150,
  });

  expect(listDrawnViews('FleetSmall').map((view) => view.props.text)).toContain('Out of date');
});
