const fs = require('node:fs');
const path = require('node:path');
const { dependencies, devDependencies } = require('../server/package.json');

const missingPackageName = Object.keys({
  ...dependencies,
  ...devDependencies,
}).find(
  name => !fs.existsSync(path.join(__dirname, '../server/node_modules', name)),
);

if (missingPackageName) {
  console.error(
    `The server's packages are not installed (${missingPackageName} is missing). Run:\n\n  npm ci --prefix server\n`,
  );
  process.exitCode = 1;
}
