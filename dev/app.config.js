const { expo } = require('../app.json');

/** Paths in app.json are relative to the repository root, one level above this project root. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
};
