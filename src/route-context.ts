/** Metro expands this call into the modules of every route. */
export const routeContext = require.context('./app');
