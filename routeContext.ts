/** Every file under app/. Metro resolves this call when it bundles. */
export const routeContext = require.context("./app");
