const { join } = require('node:path');

module.exports = {
  dependencies: {
    'plan-pages': { root: join(__dirname, 'modules/plan-pages') },
  },
};
