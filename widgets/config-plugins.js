const widgetNames = require('../constants/widget-names.json');

const DESCRIPTION = 'What has failed, what is late and what waits for you.';

/** Android's shortest update period. Each update lets old data turn grey without the app open. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidDefaults = {
  description: DESCRIPTION,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
};

module.exports = [
  [
    // The plugin derives the extension's identifier and the app group from the app's identifier.
    'expo-widgets',
    {
      widgets: [
        {
          name: widgetNames.ios,
          displayName: 'Fleet health',
          description: DESCRIPTION,
          supportedFamilies: ['systemSmall', 'systemMedium'],
          contentMarginsDisabled: true,
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...androidDefaults,
          name: widgetNames.androidSmall,
          label: 'Fleet health',
          minWidth: '110dp',
          targetCellWidth: 2,
          previewImage: './assets/widget-preview-small.png',
        },
        {
          ...androidDefaults,
          name: widgetNames.androidMedium,
          label: 'Fleet health and jobs',
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: './assets/widget-preview-medium.png',
        },
      ],
    },
  ],
];
