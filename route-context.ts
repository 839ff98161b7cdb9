/** The route modules. Both entries share them, so expo-router's own entry is not used. */
export const routeContext = require.context('./app', true, /\.tsx?$/);
