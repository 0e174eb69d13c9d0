import {runBatch} from './batch';

runBatch('acceptance');
