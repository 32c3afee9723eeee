import { runExpo } from './expoCli';

runExpo(process.argv.slice(2));
