export const routeFiles = require.context('../app');
