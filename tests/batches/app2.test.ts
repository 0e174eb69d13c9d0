import {runBatch} from './batch';

runBatch('app', 2, 2);
