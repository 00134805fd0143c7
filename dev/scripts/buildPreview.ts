import { runExpo } from './expo';
import { previewDir } from './paths';

console.log('Building the browser preview. The first build takes about a minute.');
runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', previewDir], { standIns: true });
