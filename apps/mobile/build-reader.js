const { execSync } = require('node:child_process');

/** The reader's page is a generated file that the app imports, so Metro and Jest both build it first. */
module.exports = () => {
  execSync('npm run -s build -w @bookstore/reader', { cwd: `${__dirname}/../..`, stdio: 'inherit' });
};
