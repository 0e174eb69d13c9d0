import {runBatch} from './batch';

runBatch('app', 3, 4);
