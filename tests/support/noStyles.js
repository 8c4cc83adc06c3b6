// Layout is checked in the browser tests, so stylesheets are empty here.
module.exports = {};
