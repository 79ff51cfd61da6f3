import { expose } from 'comlink';
import { xlsx } from '../xlsx';

expose(xlsx);
