import { runExpo } from './runNodeCli';

runExpo(process.argv.slice(2));
