import {dropDatabase} from './database';
import {runCommand} from './runCommand';
import {databaseUrl} from './settings';

runCommand(async () => {
  await dropDatabase(databaseUrl);
  console.log('The dev database is dropped. The next start seeds a fresh demo.');
});
