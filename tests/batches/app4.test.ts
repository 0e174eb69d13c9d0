import {runBatch} from './batch';

runBatch('app', 4, 4);
