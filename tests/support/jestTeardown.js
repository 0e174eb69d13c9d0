const {once} = require('node:events');

module.exports = async function tearDown() {
  globalThis.testServer.disconnect();
  await once(globalThis.testServer, 'exit');
};
