import { allowLoopbackOnly } from '../jest/loopbackOnly';

allowLoopbackOnly();
