export const routes = require.context('./app', true, /\.js$/);
