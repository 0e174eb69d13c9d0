const {fork} = require('node:child_process');

/** The server is a process of its own, because its ES modules don't load in Jest. */
module.exports = async function setUp() {
  const server = fork(`${__dirname}/serverProcess.mts`, {execArgv: ['--import', 'tsx']});
  const env = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error("The test server didn't start.")));
  });
  Object.assign(process.env, env);
  globalThis.testServer = server;
};
