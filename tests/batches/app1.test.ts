import {runBatch} from './batch';

runBatch('app', 1, 2);
